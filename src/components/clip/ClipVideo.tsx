import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView, type VideoPlayer } from 'expo-video';
import { useEffectEvent, useLayoutEffect, useState } from 'react';
import { AppState, Platform } from 'react-native';

import type { Clip } from '@/data/media-types';

export interface Seek {
  toSec: number;
  id: string | number;
}

interface ClipVideoProps {
  clip: Clip;
  playing: boolean;
  rate: number;
  loop?: boolean;
  seek?: Seek;
  onTime?: (seconds: number) => void;
  onEnd?: () => void;
  onError?: () => void;
}

type Settings = Partial<Pick<VideoPlayer, 'currentTime' | 'loop' | 'playbackRate' | 'timeUpdateEventInterval'>>;

const TIME_INTERVAL_SEC = 0.1;
const FRAME_SEC = 1 / 30;

function adjust(player: VideoPlayer, settings: Settings) {
  Object.assign(player, settings);
}

/** One live player for one clip. It draws nothing if the clip fails. */
export function ClipVideo({ clip, playing, rate, loop = false, seek, onTime, onEnd, onError }: ClipVideoProps) {
  const [state, setState] = useState<'loading' | 'ready' | 'failed'>('loading');
  const ready = state === 'ready';
  const running = ready && playing;
  const player = useVideoPlayer(clip.video, (created) => {
    created.muted = true;
    // On iOS the default stops the user's music, even for a silent clip.
    created.audioMixingMode = 'mixWithOthers';
    created.keepScreenOnWhilePlaying = false;
    // External playback sends the source to an AirPlay receiver without the transform that mirrors the right side.
    created.allowsExternalPlayback = false;
  });

  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'readyToPlay') setState('ready');
    if (status === 'error') {
      setState('failed');
      onError?.();
    }
  });
  useEventListener(player, 'timeUpdate', ({ currentTime }) => onTime?.(currentTime));
  useEventListener(player, 'playToEnd', () => {
    // iOS and Android also report the end of each loop.
    if (!loop) onEnd?.();
  });

  // Setting the rate starts an iOS player, so it waits until the clip should play.
  useLayoutEffect(() => {
    if (running) adjust(player, { playbackRate: rate });
  }, [player, running, rate]);

  useLayoutEffect(() => {
    if (!running) {
      player.pause();
      return;
    }
    adjust(player, { loop });
    player.play();
    // Phones pause every player in the background and do not start it again.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active' && (loop || player.currentTime < player.duration)) player.play();
    });
    return () => subscription.remove();
  }, [player, running, loop, seek?.id]);

  // The seek follows play(): a browser leaves a play() made during a seek pending, and a pause then rejects it.
  const jump = useEffectEvent(() => {
    if (!seek) return;
    const currentTime = loop ? seek.toSec % clip.durationSec : Math.min(seek.toSec, clip.durationSec - FRAME_SEC);
    if (Math.abs(player.currentTime - currentTime) > FRAME_SEC) adjust(player, { currentTime });
  });
  useLayoutEffect(() => {
    if (ready) jump();
  }, [ready, seek?.id]);

  // A layout effect is cleaned up before the player is released; in a browser the interval would outlive it.
  const timed = running && onTime !== undefined;
  useLayoutEffect(() => {
    if (!timed) return;
    adjust(player, { timeUpdateEventInterval: TIME_INTERVAL_SEC });
    return () => adjust(player, { timeUpdateEventInterval: 0 });
  }, [player, timed]);

  if (state === 'failed') return null;
  return (
    <VideoView
      player={player}
      style={{ position: 'absolute', width: '100%', height: '100%', pointerEvents: 'none' }}
      contentFit="contain"
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      playsInline
      // Android's default surface cannot be stacked, mirrored or rounded.
      surfaceType="textureView"
      // A phone's player can be ready before it is listened to. A browser has a frame before it can play.
      onFirstFrameRender={Platform.select({ native: () => setState('ready') })}
    />
  );
}
