import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { SegmentedControl } from '@/components/ui/segmented-control';
import type { Side } from '@/data/schema';
import { mediaFor } from '@/db/media';

import { VideoPanel } from './VideoPanel';
import { VideoToggle } from './VideoToggle';

const SIDES = [
  { value: 'left', label: 'Left' },
  { value: 'right', label: 'Right' },
] as const;

/** The narrowest window that fits the side switcher, Way out, Replay and Pause in one row. */
const ALL_CONTROLS_MIN_WIDTH = 375;

interface PositionVideoProps {
  name: string;
  videoAsset: string;
  /** Absent for a movement that has no sides. */
  side?: Side;
  onSideChange: (side: Side) => void;
}

function clipsOf(videoAsset: string) {
  const media = mediaFor(videoAsset);
  if (media.kind === 'hold') return media;
  if (media.kind === 'loop') return { hold: media.loop, entry: undefined, exit: undefined };
  throw new Error(`"${videoAsset}" is not the video of a stretch or pose`);
}

/** A stretch or pose: the way in, then the hold for as long as it is watched, and the way out on request. */
export function PositionVideo({ name, videoAsset, side, onSideChange }: PositionVideoProps) {
  const { entry, hold, exit } = clipsOf(videoAsset);
  const [take, setTake] = useState({ id: 0, leaving: false });
  const [paused, setPaused] = useState(false);
  const { width } = useWindowDimensions();
  // Where Replay does not fit, changing side or switching Way out off also replays the entry.
  const showsReplay = !side || !exit || width >= ALL_CONTROLS_MIN_WIDTH;

  function play(leaving: boolean) {
    setTake({ id: take.id + 1, leaving });
    setPaused(false);
  }

  return (
    <VideoPanel
      {...(exit && take.leaving ? { clip: exit, loop: false } : { entry, clip: hold })}
      label={side ? `Video of ${name}, ${side} side` : `Video of ${name}`}
      mirrored={side === 'right'}
      seek={{ id: take.id, toSec: 0 }}
      paused={paused}
      onPausedChange={setPaused}
      switcher={
        side && (
          <SegmentedControl
            label="Side"
            options={SIDES}
            value={side}
            onChange={(chosen) => {
              onSideChange(chosen);
              play(false);
            }}
            className="min-w-[140px]"
          />
        )
      }
    >
      {exit && <VideoToggle text="Way out" on={take.leaving} onChange={play} />}
      {showsReplay && (
        <IconButton icon="refresh" label="Replay" iconSize={20} className="bg-surface" onPress={() => play(false)} />
      )}
    </VideoPanel>
  );
}
