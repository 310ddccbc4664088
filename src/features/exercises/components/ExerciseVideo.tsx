import { useRef, useState } from 'react';

import { SegmentedControl } from '@/components/ui/segmented-control';
import type { Exercise } from '@/data/schema';
import { mediaFor } from '@/db/media';

import { VideoPanel } from './VideoPanel';
import { VideoToggle } from './VideoToggle';

const ANGLES = [
  { value: 'muscle', label: 'Muscle' },
  { value: 'form', label: 'Form' },
] as const;

type Angle = (typeof ANGLES)[number]['value'];

/** One repetition, from either of two angles. Paused, it shows the same moment from both. */
export function ExerciseVideo({ exercise }: { exercise: Exercise }) {
  const [{ angle, fromSec }, setView] = useState<{ angle: Angle; fromSec: number }>({ angle: 'muscle', fromSec: 0 });
  const [paused, setPaused] = useState(false);
  const [slow, setSlow] = useState(false);
  const playedSec = useRef(0);

  const media = mediaFor(exercise.videoAsset);
  if (media.kind !== 'repetition') throw new Error(`"${exercise.videoAsset}" is not an exercise's video`);

  return (
    <VideoPanel
      clip={media[angle]}
      label={`Video of ${exercise.name}`}
      seek={{ id: angle, toSec: fromSec }}
      rate={slow ? 0.5 : 1}
      paused={paused}
      onPausedChange={setPaused}
      onTime={(seconds) => {
        playedSec.current = seconds;
      }}
      switcher={
        <SegmentedControl
          label="Camera angle"
          options={ANGLES}
          value={angle}
          onChange={(chosen) => setView({ angle: chosen, fromSec: paused ? playedSec.current : 0 })}
          className="min-w-[156px]"
        />
      }
    >
      <VideoToggle text="0.5×" label="Half speed" on={slow} onChange={setSlow} />
    </VideoPanel>
  );
}
