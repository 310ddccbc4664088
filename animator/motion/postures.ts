// The plain positions that motions start from. The hips are over the origin unless a posture says otherwise.
import { floor, type Surface } from '../equipment';
import { degrees, radians, type Vec3 } from '../rig/maths';
import { Vector3 } from 'three';
import { skinOf, type Places, type Posture } from './language';

/** A level direction, in degrees from forward toward the left (or outward, in a goal for both sides). */
export const heading = (angle: number): Vec3 => [Math.sin(radians(angle)), 0, Math.cos(radians(angle))];

export const armsHanging = { armRaise: 11, armPlane: 0, armTurn: -12, elbow: 12, pronate: 75 };

export const handsOnHips: Places = {
  hand: { on: skinOf('pelvis', [1, 0, 0.25], 8) },
  elbow: { rides: 'pelvis', z: -11 },
};
export const handsOnThighs: Places = { hand: { on: skinOf('thigh', [0.15, 0, 1], 4) } };

/** `x` is each ankle's distance from the middle. */
export const standing = ({ x = 11, z = 0, toesOut = 6, on = floor } = {}): Posture => ({
  pose: { ...armsHanging, hipOut: 2, ankle: 2, hipFlex: -2 },
  place: { foot: { on, x, z, points: heading(toesOut) } },
});

/** The left foot is in front, and the back heel is lifted unless `flat`. */
export const splitStance = ({ front = 22, back = -28, x = 12, flat = true } = {}): Posture => ({
  pose: { ...armsHanging, hipFlexL: 24, kneeL: 20, hipFlexR: -14, kneeR: 5 },
  place: {
    footL: { on: floor, x, z: front, points: heading(3) },
    ...(flat
      ? { footR: { on: floor, x: -x, z: back, points: heading(-8) } }
      : { ballR: { on: floor, x: -x, z: back + 13, points: 'forward' } }),
  },
});

interface Seat {
  seat: Surface;
  hip: Vec3;
}

const feetAt = (feet: readonly [x: number, z: number] | false): Places =>
  feet ? { foot: { on: floor, x: feet[0], z: feet[1], points: heading(feet[0] / 2) } } : {};

interface Feet {
  /** Where the left ankle stands, or false to leave the legs to the motion. */
  feet?: readonly [x: number, z: number] | false;
}

/** Upright on a chair, bench or machine seat. */
export const sittingOn = ({ seat, hip }: Seat, { feet = [15, hip[2] + 44] }: Feet = {}): Posture => ({
  pose: { ...armsHanging, armRaise: 16, y: hip[1], z: hip[2], hipFlex: 85, hipOut: 8, knee: 85 },
  place: { pelvis: { on: seat, x: hip[0], z: hip[2] }, ...feetAt(feet) },
});

/** On a seat and against its back pad, at whatever angle that is, flat included. */
export function recliningOn(prop: Seat & { back: Surface }, { feet = [25, prop.hip[2] + 38] }: Feet = {}): Posture {
  const { normal } = prop.back.locate(new Vector3(...prop.hip), 'L');
  const lean = -degrees(Math.atan2(normal.y, normal.z));
  const { pose, place } = sittingOn(prop, { feet });
  return { pose: { ...pose, lean, hipFlex: 88 + lean }, place: { ...place, chest: { on: prop.back } } };
}

/** The head is toward -z. With `kneesBent` the ankles stand `feet` cm from the hips. */
export const lyingOnBack = ({ kneesBent = false, feet = 46 } = {}): Posture => ({
  pose: {
    ...{ y: 11, lean: -88, armRaise: 17, armPlane: -25, armTurn: -45, elbow: 8, pronate: 130 },
    ...(kneesBent ? { hipFlex: 58, knee: 115, ankle: -30 } : { hipOut: 3, hipTurn: 12, ankle: -25 }),
  },
  place: {
    pelvis: { on: floor, x: 0, z: 0 },
    upperBack: { on: floor },
    head: { on: floor, slides: true },
    hand: { on: floor, slides: true },
    ...(kneesBent ? { foot: { on: floor, x: 11, z: feet, points: 'forward' } } : { heel: { on: floor, slides: true } }),
  },
});

/** The head is toward +z, and the arms lie by the sides. */
export const lyingOnFront = (): Posture => ({
  pose: { y: 10, lean: 88, armRaise: 15, armPlane: 30, armTurn: -60, elbow: 8, pronate: 115, hipOut: 2, ankle: -65 },
  place: {
    pelvis: { on: floor, x: 0, z: 0 },
    chest: { on: floor },
    instep: { on: floor, slides: true },
    wrist: { on: floor, slides: true },
  },
});

/** On the right side, facing +z with the head toward -x on the outstretched right arm. */
export const lyingOnSide = (): Posture => ({
  pose: {
    y: 17,
    tilt: -86,
    neckSide: -12,
    armRaiseR: 160,
    armPlaneR: 80,
    armRaiseL: 12,
    hipFlex: 8,
    knee: 12,
    ankle: -15,
  },
  place: {
    hipR: { on: floor, x: 0, z: 0 },
    chest: { on: floor },
    wristR: { on: floor, slides: true },
    instepR: { on: floor, slides: true },
    handL: { on: skinOf('thighL', 'out', -16) },
  },
});

/** Upright on both knees, on the insteps or with the toes tucked. */
export const kneeling = ({ x = 10, z = 0, tucked = false } = {}): Posture => ({
  pose: { ...armsHanging, y: 51, z, knee: tucked ? 105 : 92, ankle: tucked ? 15 : -65, toes: tucked ? 70 : 0 },
  place: { knee: { on: floor, x, z }, [tucked ? 'ball' : 'instep']: { on: floor, x: Math.min(x, 10) } },
});

/** The knees are over the origin. */
export const sittingOnHeels = ({ x = 10, z = 0 } = {}): Posture => ({
  pose: { ...armsHanging, elbow: 50, pronate: 160, y: 28, z: z - 38, hipFlex: 64, knee: 154, ankle: -68 },
  place: { knee: { on: floor, x, z }, instep: { on: floor, x: 7 }, pelvis: { y: 25 }, ...handsOnThighs },
});

/** The knees are over the origin and the palms `hands` cm ahead. */
export function allFours({ x = 10, z = 0, hands = 56, tucked = false } = {}): Posture {
  const { pose, place } = kneeling({ x, z, tucked });
  return {
    pose: {
      ...pose,
      lean: 80,
      hipFlex: 80,
      armRaise: 80,
      armPlane: 88,
      armTurn: -25,
      elbow: 4,
      pronate: 155,
      wrist: -88,
    },
    place: { ...place, thigh: { points: 'down' }, hand: { on: floor, x: 20, z: z + hands, points: 'forward' } },
  };
}

/** On straight arms, with the palms at z = `hands` and the balls of the feet at z = `feet`. */
export const plank = ({ hands = 52, feet = -80, handX = 21, footX = 9 } = {}): Posture => ({
  pose: {
    y: 44,
    lean: 72,
    armRaise: 72,
    armPlane: 88,
    armTurn: -25,
    elbow: 4,
    pronate: 155,
    wrist: -88,
    ankle: 10,
    toes: 62,
  },
  place: {
    hand: { on: floor, x: handX, z: hands, points: 'forward' },
    ball: { on: floor, x: footX, z: feet, points: 'forward' },
  },
});

/** On the floor with the legs straight ahead, or with the knees bent and the feet flat. */
export const sittingOnFloor = ({ kneesBent = false } = {}): Posture => ({
  pose: {
    ...{ ...armsHanging, elbow: 45, pronate: 160, y: 12, lean: -6, lowerFlex: 8 },
    ...(kneesBent ? { lean: -22, lowerFlex: 20, hipFlex: 112, knee: 95, ankle: -40 } : { hipFlex: 82, ankle: -10 }),
  },
  place: {
    pelvis: { on: floor, x: 0, z: 0 },
    ...(kneesBent
      ? { foot: { on: floor, x: 11, z: 58, points: 'forward' }, hand: { on: skinOf('knee', [0.6, 0, 1]) } }
      : { heel: { on: floor, slides: true }, ...handsOnThighs }),
  },
});

/** The left shin is in front, each foot lies under the other leg, and the hands rest on the knees. */
export const crossLegged = (): Posture => ({
  pose: {
    ...{ y: 11, lean: -3, lowerFlex: 3, hipFlex: 103, hipOut: 33, ankle: -42, ankleSide: -12 },
    ...{ hipTurnL: 65, kneeL: 126, hipTurnR: 68, kneeR: 143 },
    ...{ armRaise: 14, armPlane: 35, armTurn: 8, elbow: 65, pronate: 160 },
  },
  place: {
    pelvis: { on: floor, x: 0, z: 0 },
    instep: { on: floor },
    hand: { on: skinOf('knee', [-1, 0, 0.6], -1) },
  },
});
