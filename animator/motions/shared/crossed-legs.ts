// The legs of the seated poses that cross the left leg over the right.
import { floor, sittingOnFloor, type Posture } from '../../motion';

/** The right leg lies folded with its heel by the left hip, and the left foot stands at `x`, `z`. */
export const rightLegFolded = (x: number, z: number): Posture => ({
  pose: {
    ...sittingOnFloor().pose,
    ...{ lean: -14, lowerFlex: 12, hipFlexL: 122, kneeL: 110 },
    ...{ hipFlexR: 68, hipOutR: -8, hipTurnR: 76, kneeR: 137, ankleR: -50 },
  },
  place: {
    pelvis: { on: floor, x: 0, z: 0 },
    kneeR: { on: floor, x: -5, z: 42 },
    instepR: { on: floor, x: 33, z: 6 },
    footL: { on: floor, x, z, points: 'forward' },
  },
});
