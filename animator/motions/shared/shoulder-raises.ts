import { type Places } from '../../motion';
import { rightHandOnHip } from './standing-stretches';

/** The trunk and legs take no part in the lift. */
export const standingStill = {
  lean: 0,
  tilt: 0,
  turn: 0,
  lowerFlex: 0,
  upperFlex: 0,
  lowerSide: 0,
  upperSide: 0,
  knee: 4,
  z: 2,
};

/** On the hip, with the shoulders level. */
export const idleRightArm: Places = { handR: rightHandOnHip.handR, armR: { points: [-0.6, -0.73, -0.33] } };

/** A flat back nearly level with the floor, over soft knees. */
export const bentOver = { lean: 76, knee: 26, lowerFlex: 0, upperFlex: -2, neckFlex: -6, z: -18 };
