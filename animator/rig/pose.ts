import { JOINT, JOINTS, LIMB_JOINT, type Angles, type JointName, type LimbJoint, type TrunkJoint } from './joints';
import { shoulderFromWords } from './shoulder';
import { BONES, SIDES, type Side } from './skeleton';

type LimbWord = Exclude<LimbJoint, 'armLift' | 'armSweep' | 'armSpin'> | 'armRaise' | 'armPlane' | 'armTurn';
type SidedWord = TrunkJoint | `${LimbWord}${Side}`;
export type SidedPose = Partial<Record<SidedWord, number>>;

/** Anatomical words in degrees. `knee` sets both knees and `kneeL` one; docs/animation.md lists them all. */
export type Pose = SidedPose & Partial<Record<LimbWord, number>>;

/** Spells out both sides of every limb word. A word with a side wins over the same word without one. */
export function sidedPose(pose: Pose): SidedPose {
  const sided: Record<string, number> = {};
  for (const [word, value] of Object.entries(pose)) {
    if (word in JOINT || /[LR]$/.test(word)) sided[word] = value;
    else for (const side of SIDES) sided[word + side] ??= value;
  }
  return sided;
}

/** What a pose leaves out is as in standing upright with the palms forward. */
export function anglesOf(pose: Pose): Angles {
  const sided = sidedPose(pose);
  const angles = new Float64Array(JOINTS.length);
  angles.set(BONES[0].joint, JOINT.x);
  for (const [word, value] of Object.entries(sided)) if (word in JOINT) angles[JOINT[word as JointName]] = value;
  for (const s of SIDES) {
    const shoulder = shoulderFromWords(sided[`armRaise${s}`] ?? 0, sided[`armPlane${s}`] ?? 0, sided[`armTurn${s}`]);
    angles.set(shoulder, LIMB_JOINT[s].armLift);
  }
  return angles;
}
