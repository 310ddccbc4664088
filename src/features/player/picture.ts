import type { Clip } from '@/data/media-types';

import { stageOf } from './moment';
import { currentStep, isPlaying, type Run } from './run';
import { isPacedByVideo, type Session } from './session';

export interface Picture {
  clip: Clip;
  entry?: Clip;
  /** A way out that is still to come, and can be loaded meanwhile. */
  exit?: Clip;
  loop: boolean;
  mirrored: boolean;
  paused: boolean;
  rate: number;
  seek?: Session['seek'];
}

function clipsOf(run: Run): Pick<Picture, 'clip' | 'entry' | 'exit' | 'loop'> {
  const { item, marker } = currentStep(run);
  const { media } = item.movement;
  if (marker) return { clip: marker.clip, loop: false };
  if (media.kind === 'loop') return { clip: media.loop, loop: true };
  if (media.kind !== 'hold') throw new Error(`"${item.movement.id}" has no video that a routine can play.`);
  if (media.exit && stageOf(run) === 'exit') return { clip: media.exit, loop: false };
  return { entry: media.entry, clip: media.hold, exit: media.exit, loop: true };
}

/** What the video should show. Clips show the left side, except a flow's, in which the figure really changes side. */
export function pictureOf({ run, seek, playbackRate }: Session): Picture {
  const { side, marker } = currentStep(run);
  const stage = stageOf(run);
  return {
    ...clipsOf(run),
    mirrored: side === 'right' && !marker,
    paused: !isPlaying(run) || (stage === 'lead-in' && isPacedByVideo(run)),
    rate: isPacedByVideo(run) ? playbackRate : 1,
    seek: stage === 'exit' ? undefined : seek,
  };
}
