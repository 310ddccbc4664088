// The parts of the body that a motion can place, aim or rest on something.
import { bindDirection, onSide } from './body-view';
import { GRIP_CENTRE, NOSE_IN_HAND, PALM_PLANE } from './hand-shapes';
import { ARM, LEG } from './limb-frames';
import type { Vec3 } from './maths';
import { BONE, SIDES, type BoneName, type LimbBone, type Side, type TrunkBone } from './skeleton';

interface Traits {
  /** Its skin is what lies within `reach` cm of its anchor, and within `band` cm along its length. */
  reach: number;
  band?: number;
  /** It lies flat on what it touches. With `plane`, its anchor is on that flat side. */
  flat?: 'plane' | 'skin';
  /** It rolls on what it rests on, so its anchor may drift a little. */
  rolls?: boolean;
  /** Where it points and faces when the figure stands with its palms forward. */
  points?: Vec3;
  faces?: Vec3;
}

type Entry<Bone> = Traits & { bone: Bone; anchor: Vec3; limb?: 'arm' | 'leg' };

const trunk = (bone: TrunkBone, anchor: Vec3, traits: Traits): Entry<TrunkBone> => {
  return { bone, anchor, rolls: true, points: [0, 1, 0], ...traits };
};
const arm = (bone: LimbBone, at: Vec3, traits: Traits): Entry<LimbBone> => {
  return { bone, anchor: ARM.toBind(at), limb: 'arm', ...traits };
};
const leg = (bone: LimbBone, at: Vec3, traits: Traits): Entry<LimbBone> => {
  return { bone, anchor: LEG.toBind(at), limb: 'leg', ...traits };
};
const SOLE = { points: [0, 0, 1], faces: [0, -1, 0] } as const;

const TRUNK_PARTS = {
  pelvis: trunk('pelvis', [0, 94, 0], { reach: 18, band: 12 }),
  waist: trunk('lumbar2', [0, 113, 0], { reach: 18, band: 6 }),
  chest: trunk('chest2', [0, 135, 0], { reach: 19, band: 9 }),
  upperBack: trunk('chest2', [0, 141, -4], { reach: 15 }),
  neck: trunk('neck1', [0, 150, -3], { reach: 9 }),
  head: trunk('head', [0, 170, 0], { reach: 13.5 }),
  chin: trunk('head', [0, 159.5, 7], { reach: 5 }),
  nose: trunk('head', [0, 165.3, 10.4], { reach: 4 }),
};

const LIMB_PARTS = {
  shoulder: arm('arm', [0, 0, 0], { reach: 9, rolls: true }),
  arm: arm('arm', [0, 17, 0], { reach: 9, rolls: true }),
  elbow: arm('forearm', [0, 30, 0], { reach: 7 }),
  forearm: arm('forearm', [0, 41, 0], { reach: 8, rolls: true }),
  wrist: arm('hand', [0, 56.5, 0], { reach: 10 }),
  hand: arm('hand', [0, 62.5, PALM_PLANE], { reach: 7, flat: 'plane' }),
  fingertips: arm('hand', [0, 74, 1], { reach: 6 }),
  fist: arm('hand', GRIP_CENTRE, { reach: 9 }),
  nostrilHold: arm('hand', NOSE_IN_HAND, { reach: 12 }),
  hip: leg('thigh', [0, 0, 0], { reach: 13, rolls: true }),
  thigh: leg('thigh', [0, 24, 0], { reach: 12, band: 7, rolls: true }),
  knee: leg('shin', [0, 43, -1], { reach: 9 }),
  shin: leg('shin', [0, 62, 0], { reach: 10, rolls: true }),
  ankle: leg('shin', [0, 86, 0], { reach: 6, band: 4 }),
  foot: leg('foot', [0, 94, 0], { reach: 20, flat: 'plane', ...SOLE }),
  heel: leg('foot', [0, 91, -2.6], { reach: 5.5, ...SOLE }),
  ball: leg('toes', [0, 92.3, 13], { reach: 6, flat: 'skin', ...SOLE }),
  toes: leg('toes', [0, 92.8, 18], { reach: 5, ...SOLE }),
  instep: leg('foot', [0, 90.5, 10], { reach: 10, ...SOLE }),
};

type TrunkPart = keyof typeof TRUNK_PARTS;
export type LimbPart = keyof typeof LIMB_PARTS;
export type PartName = TrunkPart | `${LimbPart}${Side}`;

export interface BodyPart extends Traits {
  name: PartName;
  bone: number;
  /** In the bind pose, as are its three directions. */
  anchor: Vec3;
  points: Vec3;
  faces: Vec3;
  thumb: Vec3;
  side?: Side;
  limb?: 'arm' | 'leg';
}

function bodyPart(name: string, entry: Entry<string>, side?: Side): BodyPart {
  const bone = BONE[(entry.bone + (side ?? '')) as BoneName];
  return {
    ...entry,
    name: (name + (side ?? '')) as PartName,
    bone,
    side,
    anchor: onSide(entry.anchor, side ?? 'L'),
    points: bindDirection(bone, entry.points ?? [0, -1, 0]),
    faces: bindDirection(bone, entry.faces ?? [0, 0, 1]),
    thumb: bindDirection(bone, onSide([1, 0, 0], side ?? 'L')),
  };
}

export const PART = Object.fromEntries(
  [
    ...Object.entries(TRUNK_PARTS).map(([name, entry]) => bodyPart(name, entry)),
    ...SIDES.flatMap((side) => Object.entries(LIMB_PARTS).map(([name, entry]) => bodyPart(name, entry, side))),
  ].map((part) => [part.name, part]),
) as Record<PartName, BodyPart>;

export const isLimbPart = (word: string): word is LimbPart => word in LIMB_PARTS;

/** The points that stay put while a part is planted. Two of them also keep it from swivelling. */
export function pivotsOf(part: BodyPart): BodyPart[] {
  const { name, side } = part;
  if (side && name === `foot${side}`) return [PART[`ball${side}`], PART[`heel${side}`]];
  if (side && name === `hand${side}`) return [PART[`wrist${side}`], PART[`fingertips${side}`]];
  return [part];
}

/** The wrist for any part of a hand, the ankle for any part of a foot, and otherwise the part itself. */
export function extremityOf(part: BodyPart): BodyPart {
  const { bone, side } = part;
  if (side && bone === BONE[`hand${side}`]) return PART[`wrist${side}`];
  if (side && (bone === BONE[`foot${side}`] || bone === BONE[`toes${side}`])) return PART[`ankle${side}`];
  return part;
}
