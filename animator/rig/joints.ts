import { SIDES, type Side } from './skeleton';

type Limits = readonly [low: number, high: number];
/** `advanced` is for poses that need a practised body. */
export type Range = 'ordinary' | 'advanced';

const FREE: Limits = [-Infinity, Infinity];
const joint = (ordinary: Limits, advanced = ordinary): Record<Range, Limits> => ({ ordinary, advanced });

const TRUNK_JOINTS = {
  x: joint(FREE),
  y: joint(FREE),
  z: joint(FREE),
  turn: joint(FREE),
  lean: joint(FREE),
  tilt: joint(FREE),
  roll: joint(FREE),
  lowerFlex: joint([-32, 55], [-55, 62]),
  lowerSide: joint([-24, 24], [-30, 30]),
  lowerTwist: joint([-14, 14], [-22, 22]),
  upperFlex: joint([-25, 42], [-45, 50]),
  upperSide: joint([-26, 26], [-32, 32]),
  upperTwist: joint([-46, 46], [-62, 62]),
  neckFlex: joint([-60, 60], [-75, 80]),
  neckSide: joint([-45, 45]),
  neckTwist: joint([-80, 80]),
  chinTuck: joint([-20, 24]),
};

const LIMB_JOINTS = {
  shrug: joint([-14, 36]),
  shoulderForward: joint([-24, 26], [-30, 32]),
  // The shoulder's own three numbers. shoulder.ts limits the first two together.
  armLift: joint(FREE),
  armSweep: joint(FREE),
  armSpin: joint([-105, 100], [-125, 112]),
  elbow: joint([-2, 148], [-2, 154]),
  pronate: joint([-8, 182]),
  wrist: joint([-92, 80], [-102, 85]),
  wristSide: joint([-38, 24]),
  hipFlex: joint([-30, 140], [-55, 165]),
  hipOut: joint([-35, 68], [-40, 82]),
  hipTurn: joint([-45, 85], [-50, 110]),
  knee: joint([-2, 156], [-2, 163]),
  shinTurn: joint([-22, 22], [-30, 30]),
  ankle: joint([-72, 42], [-78, 48]),
  ankleSide: joint([-42, 22], [-55, 25]),
  toes: joint([-25, 90]),
};

export type TrunkJoint = keyof typeof TRUNK_JOINTS;
export type LimbJoint = keyof typeof LIMB_JOINTS;
export type JointName = TrunkJoint | `${LimbJoint}${Side}`;

/** Every number that the solver may change, with its human range: centimetres for x, y and z, else degrees. */
export const JOINTS = [
  ...Object.entries(TRUNK_JOINTS),
  ...SIDES.flatMap((side) => Object.entries(LIMB_JOINTS).map(([name, limits]) => [name + side, limits] as const)),
].map(([name, limits]) => ({ name: name as JointName, limits }));

export const JOINT = Object.fromEntries(JOINTS.map(({ name }, i) => [name, i])) as Record<JointName, number>;

const limbIndex = (side: Side) =>
  Object.fromEntries(Object.keys(LIMB_JOINTS).map((name) => [name, JOINT[(name + side) as JointName]]));
export const LIMB_JOINT = { L: limbIndex('L'), R: limbIndex('R') } as Record<Side, Record<LimbJoint, number>>;

/** One value for each of `JOINTS`. */
export type Angles = Float64Array;
