// What the exercises for the stomach and lower back have in common.
import { skinOf, type Posture } from '../../motion';

/** A camera's focus for work at the waist. */
export const midriff = ['pelvis', 'lumbar2', 'chest2', 'head', 'thighL', 'thighR'] as const;

/** On the back, with the pelvis tucked so that the waist meets the floor. */
export const backPressedDown = { lean: -98, lowerFlex: 10 };

export const fingersBehindEars = {
  pose: { armRaise: 118, armPlane: 28, wrist: 8, pronate: 85 },
  place: { hand: { rides: 'head', x: 10, y: -1, z: -5 } },
} satisfies Posture;

/** The left forearm lies over the right. */
export const armsCrossed = {
  pose: { armRaiseL: 52, armRaiseR: 36, armPlane: 100, armTurn: -62, shoulderForward: 8 },
  place: {
    handL: { on: skinOf('shoulderR', [0.4, 0.3, 1]) },
    handR: { on: skinOf('chest', [1, 0, 1], 5) },
  },
} satisfies Posture;
