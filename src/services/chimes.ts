import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';

import type { BundledFile } from '@/data/media-types';

export type ChimeName = 'tick' | 'begin' | 'side' | 'item' | 'inhale' | 'exhale' | 'end';

export interface ChimeService {
  play(name: ChimeName): Promise<void>;
}

const SOUNDS: Record<ChimeName, BundledFile> = {
  tick: require('../assets/sounds/tick.mp3'),
  begin: require('../assets/sounds/begin.mp3'),
  side: require('../assets/sounds/side.mp3'),
  item: require('../assets/sounds/item.mp3'),
  inhale: require('../assets/sounds/inhale.mp3'),
  exhale: require('../assets/sounds/exhale.mp3'),
  end: require('../assets/sounds/end.mp3'),
};

/** Chimes that play over the user's music. Nothing is loaded until the first one. */
export function createChimeService(): ChimeService {
  const players: Partial<Record<ChimeName, AudioPlayer>> = {};
  let mixing: Promise<void> | undefined;

  return {
    async play(name) {
      await (mixing ??= setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' }));
      // On iOS, letting the audio session go after a chime would stop the video.
      const player = (players[name] ??= createAudioPlayer(SOUNDS[name], { keepAudioSessionActive: true }));
      if (player.currentTime > 0) await player.seekTo(0);
      player.play();
    },
  };
}
