import { content } from '@/db/content';
import { bodyMasks, bodyPictureFor } from '@/db/media';

import type { Mask } from './mask';
import { coveredMuscleIds } from './muscles';
import { frameAt } from './turning';

export const SIDE_DEG = { front: 0, back: 180 } as const;

const { width, height, muscleIds } = bodyMasks;

export const BODY_ASPECT = width / height;
export const BODY_VIEW_BOX = `0 0 ${width} ${height}`;

/** Each frame of the turning body with its pictures and mask, in order of angle. */
export const frames = content.bodyFrames.map(({ angleDeg, side, imageAsset, maskAsset }) => {
  const { runs, outlines } = bodyMasks.frames[maskAsset];
  const mask: Mask = { width, height, muscleIds, runs };
  return { angleDeg, side, mask, outlines, ...bodyPictureFor(imageAsset) };
});

export type Frame = (typeof frames)[number];

/** The frame that shows most of a muscle, or of its first sub-part. */
export function bestFrameFor(muscleId: string): Frame {
  return frames[frameAt(bodyMasks.bestAngleDeg[coveredMuscleIds(muscleId)[0]])];
}

/** An SVG path round whatever a frame shows of a muscle, with its sub-parts. */
export function outlineOf(frame: Frame, muscleId: string): string {
  return coveredMuscleIds(muscleId)
    .map((id) => frame.outlines[id] ?? '')
    .join('');
}
