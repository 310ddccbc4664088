import { useIsFocused } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { AppState } from 'react-native';

import { ClipView } from './ClipView';

jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn() }));

const [entry, hold, other] = [1, 2, 3].map((n) => ({ video: n, poster: 10 + n, durationSec: 4 }));

const players = () =>
  screen.queryAllByTestId('video', { includeHiddenElements: true }).map(({ props }) => props.player);
const playerOf = (clip) => players().find(({ source }) => source === clip.video);
const posters = () => screen.UNSAFE_getAllByType(Image);
const emit = (clip, name, event) => act(() => playerOf(clip).emit(name, event));

function load(clip) {
  act(() =>
    posters()
      .find(({ props }) => props.source === clip.poster)
      .props.onDisplay(),
  );
  emit(clip, 'statusChange', { status: 'readyToPlay' });
}

beforeEach(() => {
  useIsFocused.mockReturnValue(true);
  AppState.addEventListener.mockClear();
});

test("it mixes with the user's music before it plays", () => {
  render(<ClipView clip={hold} label="Clip" />);
  expect(playerOf(hold)).toMatchObject({ audioMixingMode: 'mixWithOthers', muted: true, playing: false });
  load(hold);
  expect(playerOf(hold)).toMatchObject({ playing: true, loop: true });
});

test('external playback is disabled', () => {
  render(<ClipView clip={hold} label="Clip" />);
  expect(playerOf(hold).allowsExternalPlayback).toBe(false);
});

test('the hold waits, loaded, until the entry ends', () => {
  render(<ClipView entry={entry} clip={hold} label="Clip" />);
  load(entry);
  load(hold);
  expect(playerOf(entry)).toMatchObject({ playing: true, loop: false });
  expect(playerOf(hold).playing).toBe(false);

  emit(entry, 'playToEnd');
  expect(players()).toMatchObject([{ source: hold.video, playing: true }]);
});

test('the old picture stays until the new one is drawn, with two players at most', () => {
  render(<ClipView clip={hold} label="Clip" />);
  load(hold);
  screen.rerender(<ClipView clip={entry} label="Clip" />);
  screen.rerender(<ClipView clip={other} label="Clip" />);
  expect(players().map(({ source }) => source)).toEqual([hold.video, other.video]);

  load(other);
  expect(players().map(({ source }) => source)).toEqual([other.video]);
});

test('the next clip is loaded beforehand and plays at once', () => {
  render(<ClipView clip={hold} next={{ clip: other, mirrored: false }} label="Clip" />);
  load(hold);
  load(other);
  expect(playerOf(other).playing).toBe(false);
  screen.rerender(<ClipView clip={other} label="Clip" />);
  expect(players()).toMatchObject([{ source: other.video, playing: true }]);
});

test('when both videos fail, the poster of the hold stays', () => {
  render(<ClipView entry={entry} clip={hold} label="Clip" />);
  load(entry);
  load(hold);
  emit(entry, 'statusChange', { status: 'error' });
  emit(hold, 'statusChange', { status: 'error' });
  expect(players()).toEqual([]);
  expect(posters().map(({ props }) => props.source)).toEqual([hold.poster]);
});

test('a paused clip is given its rate only on playing, since on iOS that starts it', () => {
  render(<ClipView clip={hold} rate={0.5} paused label="Clip" />);
  load(hold);
  expect(playerOf(hold).playbackRate).toBeUndefined();
  screen.rerender(<ClipView clip={hold} rate={0.5} label="Clip" />);
  expect(playerOf(hold)).toMatchObject({ playbackRate: 0.5, playing: true });
});

test('a seek past the entry lands within the looping hold', () => {
  render(<ClipView entry={entry} clip={hold} seek={{ id: 1, toSec: 9 }} paused label="Clip" />);
  load(hold);
  expect(players()).toMatchObject([{ source: hold.video, currentTime: 1 }]);
});

test('it plays again after the background', () => {
  render(<ClipView clip={hold} label="Clip" />);
  load(hold);
  playerOf(hold).pause();
  act(() => AppState.addEventListener.mock.lastCall[1]('active'));
  expect(playerOf(hold).playing).toBe(true);
});

test('a screen out of focus has a poster and no player', () => {
  useIsFocused.mockReturnValue(false);
  render(<ClipView clip={hold} label="Clip" />);
  expect(players()).toEqual([]);
  expect(posters()).toHaveLength(1);
});
