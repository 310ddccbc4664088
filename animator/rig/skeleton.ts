import { DIGIT_JOINTS, DIGITS, type Digit } from './hand-shapes';
import { ARM, LEG } from './limb-frames';
import type { Vec3 } from './maths';

export const SIDES = ['L', 'R'] as const;
export type Side = (typeof SIDES)[number];
/** What a left-side x is multiplied by to reach that side. */
export const MIRROR: Record<Side, 1 | -1> = { L: 1, R: -1 };

export type TrunkBone = 'pelvis' | 'lumbar1' | 'lumbar2' | 'chest1' | 'chest2' | 'neck1' | 'neck2' | 'head';
export type LimbBone = 'clavicle' | 'arm' | 'forearm' | 'hand' | 'thigh' | 'shin' | 'foot' | 'toes';
export type BoneName = TrunkBone | `${LimbBone | `${Digit}${1 | 2 | 3}`}${Side}`;

export interface Bone {
  name: BoneName;
  parent: BoneName | null;
  /** Where its joint is in the bind pose. */
  joint: Vec3;
  /** Degrees about z by which the bind pose differs from standing with limbs straight down. */
  spread: number;
}

const TRUNK: [TrunkBone, Vec3][] = [
  ['pelvis', [0, 96, 0]],
  ['lumbar1', [0, 104, -2]],
  ['lumbar2', [0, 112, -1.5]],
  ['chest1', [0, 121, -2.5]],
  ['chest2', [0, 132, -3.5]],
  ['neck1', [0, 150, -3]],
  ['neck2', [0, 157, -1.8]],
  ['head', [0, 164, -0.5]],
];

function sided(side: Side, name: BoneName, parent: BoneName, [x, y, z]: Vec3, spread: number): Bone {
  return { name, parent, joint: [x * MIRROR[side], y, z], spread: spread * MIRROR[side] };
}

const limbs = (s: Side): Bone[] => [
  sided(s, `clavicle${s}`, 'chest2', [2.5, 145, 1], 0),
  sided(s, `arm${s}`, `clavicle${s}`, ARM.toBind([0, 0, 0]), ARM.spread),
  sided(s, `forearm${s}`, `arm${s}`, ARM.toBind([0, 30, 0]), ARM.spread),
  sided(s, `hand${s}`, `forearm${s}`, ARM.toBind([0, 56.5, 0]), ARM.spread),
  sided(s, `thigh${s}`, 'pelvis', LEG.toBind([0, 0, 0]), LEG.spread),
  sided(s, `shin${s}`, `thigh${s}`, LEG.toBind([0, 43, -1]), LEG.spread),
  sided(s, `foot${s}`, `shin${s}`, LEG.toBind([0, 86, 0]), LEG.spread),
  sided(s, `toes${s}`, `foot${s}`, LEG.toBind([0, 92.3, 13]), LEG.spread),
];

const digits = (s: Side): Bone[] =>
  DIGITS.flatMap((digit) => {
    const chain = [`hand${s}`, `${digit}1${s}`, `${digit}2${s}`, `${digit}3${s}`] as const;
    return DIGIT_JOINTS[digit].map((joint, i) => sided(s, chain[i + 1], chain[i], ARM.toBind(joint), ARM.spread));
  });

/** The bones that joint angles move. Parents come before their children. */
export const BODY_BONES: readonly Bone[] = [
  ...TRUNK.map(([name, joint], i) => ({ name, parent: i ? TRUNK[i - 1][0] : null, joint, spread: 0 })),
  ...SIDES.flatMap(limbs),
];
/** The body's bones, then the digits, which hand shapes move. */
export const BONES: readonly Bone[] = [...BODY_BONES, ...SIDES.flatMap(digits)];
export const BONE = Object.fromEntries(BONES.map(({ name }, i) => [name, i])) as Record<BoneName, number>;
