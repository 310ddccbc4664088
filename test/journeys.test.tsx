import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { content } from '@/db/content';

import { card, launch, launchPastNotice, press, start, wait } from './support/journey';

const [first, second] = content.routines.all;

async function relaunch() {
  screen.unmount();
  await launch();
}

async function skipToLibrary() {
  while (screen.queryByLabelText('Skip')) await press('Skip');
  await press('Back to library');
}

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
});

afterEach(() => jest.useRealTimers());

test('the notice comes first, and only once', async () => {
  await launch();
  expect(screen.getByText(/not medical advice/)).toBeOnTheScreen();
  expect(screen.queryByRole('tab')).toBeNull();
  await press('I understand');
  await relaunch();
  expect(screen.getByRole('tab', { name: 'Body' })).toBeSelected();
});

test('screen readers cannot reach the tabs that load behind the notice', async () => {
  await launch();
  await wait(1000);
  expect(screen.getAllByRole('tab', { includeHiddenElements: true })).toHaveLength(5);
  expect(screen.queryByRole('tab')).toBeNull();
});

test('a muscle leads through its filtered exercises to a video that leaves the music playing', async () => {
  await launchPastNotice();
  await press('Upper chest');
  await wait(1500);
  await press('Dumbbell', 'checkbox');
  expect(screen.queryByLabelText(/, Barbell, /)).toBeNull();
  await press(/, Dumbbell, Primary/);

  const { player } = screen.getAllByTestId('video', { includeHiddenElements: true })[0].props;
  act(() => player.emit('statusChange', { status: 'readyToPlay' }));
  expect(player).toMatchObject({ playing: true, loop: true, audioMixingMode: 'mixWithOthers' });
});

test('search finds a pose by its Sanskrit name', async () => {
  await launchPastNotice();
  await press('Search');
  fireEvent.changeText(screen.getByRole('searchbox'), 'sirsasana');
  await wait(300);
  await press(/^Headstand/);
  expect(screen.getByText('Safety note')).toBeOnTheScreen();
});

test.each(['Bench press', 'Headstand'])('the page of %s gains its off-screen sections after opening', async (name) => {
  await launchPastNotice();
  await press('Search');
  fireEvent.changeText(screen.getByRole('searchbox'), name);
  await press(card({ title: name }));
  await wait(500);
  expect(screen.getByRole('heading', { name: 'Muscles worked' })).toBeOnTheScreen();
});

test('a routine runs to Done, and is under Recent after a restart', async () => {
  await launchPastNotice();
  await start(first);
  expect(screen.getByRole('timer')).toBeOnTheScreen();
  await wait((first.items[0].seconds * 2 + 6) * 1000);
  await skipToLibrary();
  expect(screen.getByLabelText(card(second))).toHaveTextContent(/Locked/);

  await relaunch();
  await press('Favourites', 'tab');
  expect(screen.getByLabelText(card(first))).toHaveTextContent(/today.*Open today/);
});

test('a second routine starts only after an ad gives its reward', async () => {
  const ads = {
    requestConsentIfRequired: async () => {},
    isRewardedAvailable: async () => true,
    showRewarded: jest.fn().mockResolvedValueOnce('closed').mockResolvedValueOnce('rewarded'),
    renderBanner: () => <Text>Banner</Text>,
  };
  await launchPastNotice({ ads });
  await start(first);
  await skipToLibrary();
  expect(screen.getByText('Banner')).toBeOnTheScreen();

  await start(second);
  await press('Watch ad to unlock');
  expect(screen.queryByRole('timer')).toBeNull();
  await press('Watch ad to unlock');
  expect(screen.getByRole('timer')).toBeOnTheScreen();
  expect(screen.queryByText('Banner', { includeHiddenElements: true })).toBeNull();
});

test('with no ad network, a second routine stays locked', async () => {
  await launchPastNotice();
  await start(first);
  await skipToLibrary();
  await start(second);
  await press('Watch ad to unlock');
  expect(screen.getByText('No video available right now – try later')).toBeOnTheScreen();
});

test('a screen that throws offers a way back, and the hearts are kept', async () => {
  await launchPastNotice();
  await press('Stretch', 'tab');
  await press(`Save ${first.title} to Favourites`);

  const reactReport = jest.spyOn(console, 'error').mockImplementation(() => {});
  const fault = jest.spyOn(content.routines, 'find').mockImplementation(() => {
    throw new Error('A fault in a screen');
  });
  await press('Favourites', 'tab');
  fault.mockRestore();
  reactReport.mockRestore();

  await press('Back to the start');
  await press('Favourites', 'tab');
  expect(screen.getByLabelText(card(first))).toBeOnTheScreen();
});
