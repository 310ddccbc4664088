import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { AccessibilityInfo, AppState, BackHandler, Platform } from 'react-native';

import { content } from '@/db/content';
import { readTable, updatePrefs, updateTable } from '@/db/user-store';
import { withCustomTime } from '@/features/routines/custom-times';

import { launchPastNotice, press, start, wait } from './support/journey';

const mockAwakeTags = new Set();
jest.mock('expo-keep-awake', () => ({
  useKeepAwake: (tag) =>
    jest.requireActual('react').useEffect(() => {
      mockAwakeTags.add(tag);
      return () => void mockAwakeTags.delete(tag);
    }, [tag]),
}));

const neck = content.routines.get('neck');
const SIDED = 'Neck side stretch';

const outputs = (answer = async () => {}) => ({
  chimes: { play: jest.fn(answer) },
  speech: { say: jest.fn(answer), stop: jest.fn(answer) },
  haptics: { tap: jest.fn(answer) },
});

/** Collects what the app subscribes to a system event, so that a test can be the system. */
function listenersOf(emitter) {
  const listeners = new Set();
  jest.spyOn(emitter, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return listeners;
}

let skippedMs;

/** Lets seconds pass as one late tick. */
async function pass(seconds) {
  skippedMs += seconds * 1000 - 100;
  await wait(100);
}

async function playToRightSide(services, secondsLeft) {
  await launchPastNotice(services);
  const index = neck.items.findIndex(({ refId }) => refId === 'neck-side-stretch');
  act(() => updateTable('customTimes', () => withCustomTime([], neck, index, 30)));
  await start(neck);
  while (!screen.queryByRole('heading', { name: SIDED })) await press('Skip');
  await pass(65 - secondsLeft + 0.2);
}

function expectRightSide(secondsLeft) {
  expect(screen.getByRole('heading', { name: SIDED })).toBeOnTheScreen();
  expect(screen.getByText('Right')).toBeOnTheScreen();
  expect(screen.getByRole('timer')).toHaveAccessibleName(`${secondsLeft} seconds left`);
}

beforeEach(async () => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  skippedMs = 0;
  const now = performance.now.bind(performance);
  jest.spyOn(performance, 'now').mockImplementation(() => now() + skippedMs);
  await AsyncStorage.clear();
});

afterEach(() => jest.useRealTimers());

test('Scenario 2: after ten minutes away there is a resume prompt, 17 s are left and no cue has sounded', async () => {
  const appState = listenersOf(AppState);
  const services = outputs();
  await playToRightSide(services, 17);
  jest.clearAllMocks();

  act(() => appState.forEach((listener) => listener('background')));
  await pass(600);
  act(() => appState.forEach((listener) => listener('active')));
  await pass(5);
  expect(screen.getByText('Ready to resume?')).toBeOnTheScreen();
  await press('Resume');

  expectRightSide(17);
  expect(services.chimes.play).not.toHaveBeenCalled();
  expect(services.speech.say).not.toHaveBeenCalled();
});

test('Scenario 3: the screen stays awake from Start to Done, where the run is recorded', async () => {
  await launchPastNotice(outputs());
  await start(neck);
  while (screen.queryByRole('timer')) {
    expect(mockAwakeTags.size).toBe(1);
    await pass(13);
  }
  expect(mockAwakeTags.size).toBe(0);
  expect(readTable('recentRuns')).toMatchObject([{ routineId: 'neck', completed: true }]);
  await press('Back to library');
  expect(screen.getByRole('heading', { name: 'Stretch' })).toBeOnTheScreen();
});

test('Scenario 3: the screen stays awake through breathing, and is released on quitting', async () => {
  await launchPastNotice(outputs());
  await press('Yoga', 'tab');
  await press('Breathing', 'radio');
  await press(/^Deep belly breathing,/);
  await press('Start');
  await pass(10);
  expect(screen.getByText('Breathe out')).toBeOnTheScreen();
  expect(mockAwakeTags.size).toBe(1);
  await press('Close');
  await press('Leave routine');
  expect(mockAwakeTags.size).toBe(0);
  expect(readTable('recentRuns')).toEqual([]);
});

test('Scenario 4: sound is set to mix with music before the first chime or video', async () => {
  await launchPastNotice({ speech: outputs().speech });
  await start(neck);
  expect(setAudioModeAsync).toHaveBeenCalledWith({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
  expect(setAudioModeAsync.mock.invocationCallOrder[0]).toBeLessThan(createAudioPlayer.mock.invocationCallOrder[0]);
  expect(createAudioPlayer.mock.results[0].value.play).toHaveBeenCalledTimes(1);
  const [video] = screen.getAllByTestId('video', { includeHiddenElements: true });
  expect(video.props.player.audioMixingMode).toBe('mixWithOthers');
});

test.each([
  [
    'throws',
    () => {
      throw new Error('No audio');
    },
  ],
  ['never answers', () => new Promise(() => {})],
])('Scenario 5: the routine keeps time and ends when sound %s', async (_, answer) => {
  await playToRightSide(outputs(answer), 2);
  expectRightSide(2);
  await pass(900);
  expect(screen.getByRole('heading', { name: 'Done' })).toBeOnTheScreen();
});

test('Scenario 6: going back pauses and asks, and Continue keeps the item, side and second', async () => {
  const backButton = listenersOf(BackHandler);
  await playToRightSide(outputs(), 12);
  act(() => void [...backButton].reverse().some((listener) => listener()));
  await pass(60);
  expect(screen.getByText('Leave this routine?')).toBeOnTheScreen();
  await press('Continue');
  expectRightSide(12);
});

test('Scenario 13: a screen reader hears of the side change, and not of the seconds', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions');
  await playToRightSide(outputs(), 12);
  const isLive = (node) => node !== null && (node.props['aria-live'] === 'polite' || isLive(node.parent));
  const isHeard = (words) =>
    Platform.OS === 'ios'
      ? announce.mock.calls.some(([said]) => said.includes(words))
      : isLive(screen.getByText(words));
  expect([isHeard('Right'), isHeard('12')]).toEqual([true, false]);
});

test.each([
  ['voice', 1, 1],
  ['chimes', 1, 0],
  ['silent', 0, 0],
])(
  'with sound set to %s a cue has %i chime and %i speech, and mute leaves only the tap',
  async (sound, chimed, said) => {
    const { chimes, speech, haptics } = outputs();
    await launchPastNotice({ chimes, speech, haptics });
    act(() => updatePrefs({ sound }));
    await start(neck);
    if (sound !== 'silent') await press('Mute');
    await press('Skip');
    expect([chimes.play, speech.say, haptics.tap].map(({ mock }) => mock.calls.length)).toEqual([chimed, said, 2]);
  },
);
