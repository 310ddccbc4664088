// How much each joint resists the solver, as a cost per degree. This is what makes a solved pose look natural.
import { JOINTS, type LimbJoint, type TrunkJoint } from '../rig/joints';

export const STATED_STIFFNESS = 0.3;
/** For the big joints of a limb that a key moves without giving their angles. */
export const SLACK_STIFFNESS = 0.008;
/** For a leg that a key gives no reason to move. */
export const FIRM_STIFFNESS = 0.12;

const BY_JOINT: Record<TrunkJoint | LimbJoint, number> = {
  x: 0.004,
  y: 0.002,
  z: 0.004,
  turn: 0.15,
  lean: 0.1,
  tilt: 0.2,
  roll: 0.2,
  lowerFlex: 0.28,
  lowerSide: 0.28,
  lowerTwist: 0.3,
  upperFlex: 0.28,
  upperSide: 0.28,
  upperTwist: 0.2,
  neckFlex: 0.08,
  neckSide: 0.12,
  neckTwist: 0.06,
  chinTuck: 0.3,
  shrug: 0.2,
  shoulderForward: 0.16,
  armLift: 0.025,
  armSweep: 0.025,
  armSpin: 0.028,
  elbow: 0.02,
  pronate: 0.012,
  wrist: 0.06,
  wristSide: 0.08,
  hipFlex: 0.04,
  hipOut: 0.03,
  hipTurn: 0.022,
  knee: 0.05,
  shinTurn: 0.15,
  ankle: 0.026,
  ankleSide: 0.05,
  toes: 0.012,
};

export const RESTING_STIFFNESS = JOINTS.map(({ name }) => BY_JOINT[name.replace(/[LR]$/, '') as keyof typeof BY_JOINT]);

/** Between keys the angles are already nearly right, so all joints share in the small corrections. */
export const BETWEEN_STIFFNESS = RESTING_STIFFNESS.map((stiffness, joint) =>
  JOINTS[joint].name.length === 1 ? 0.03 : 0.06 + stiffness,
);

/** Stiff enough that only contacts and obstacles move a frame off its smooth curve. */
export const TOUCH_UP_STIFFNESS = BETWEEN_STIFFNESS.map((stiffness) => stiffness * 4);
