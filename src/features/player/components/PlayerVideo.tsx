import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { ClipView } from '@/components/clip/ClipView';
import { toMs } from '@/features/routines/movement';

import { useRun } from '../hooks/useRun';
import { pictureOf } from '../picture';
import { currentStep } from '../run';
import { isPacedByVideo } from '../session';
import type { SessionStore } from '../session-store';

export function PlayerVideo({ store }: { store: SessionStore }) {
  const { width } = useWindowDimensions();
  const { exit, ...picture } = useStore(store, useShallow(pictureOf));
  const { name, setsPace } = useRun(store, (run) => ({
    name: currentStep(run).item.movement.name,
    setsPace: isPacedByVideo(run),
  }));
  const report = (seconds: number) => store.send({ type: 'playback', videoMs: toMs(seconds) });

  return (
    <ClipView
      {...picture}
      {...(setsPace && { onTime: report, onEnd: () => report(picture.clip.durationSec) })}
      next={exit && { clip: exit, mirrored: picture.mirrored }}
      label={`Video of ${name}`}
      style={{ flex: 1, maxHeight: width }}
    />
  );
}
