import { Quaternion, Vector3 } from 'three';
import { radians, type Vec3 } from './maths';

export const DIGITS = ['thumb', 'index', 'middle', 'ring', 'little'] as const;
export type Digit = (typeof DIGITS)[number];

/** Each digit's three joints, from the palm outward, in the arm's frame. */
// prettier-ignore
export const DIGIT_JOINTS: Record<Digit, readonly [Vec3, Vec3, Vec3]> = {
  thumb: [[1.8, 58.7, 0.2], [4.8, 62.1, 0.38], [6.9, 64.7, 0.54]],
  index: [[3, 65.5, 0.25], [4.25, 69.6, 0.63], [4.98, 72, 0.77]],
  middle: [[0.9, 65.8, 0.2], [1.05, 70.35, 0.61], [1.15, 73.15, 0.75]],
  ring: [[-1.15, 65.4, 0.25], [-2.13, 69.65, 0.66], [-2.74, 72.3, 0.8]],
  little: [[-3, 64.8, 0.35], [-4.65, 67.9, 0.76], [-5.62, 69.72, 0.87]],
};

/** The centre of each digit's rounded end. */
export const DIGIT_TIPS: Record<Digit, Vec3> = {
  thumb: [8.3, 66.3, 0.72],
  index: [5.44, 73.5, 0.88],
  middle: [1.2, 74.75, 0.86],
  ring: [-3.1, 73.85, 0.9],
  little: [-6.32, 71.05, 0.96],
};

/** Each digit's radius at its three joints and its tip. */
export const DIGIT_RADII: Record<Digit, readonly [number, number, number, number]> = {
  thumb: [1.45, 1.32, 1.16, 0.98],
  index: [1.2, 1.06, 0.93, 0.82],
  middle: [1.2, 1.08, 0.95, 0.84],
  ring: [1.15, 1.03, 0.9, 0.8],
  little: [1.08, 0.93, 0.83, 0.74],
};

/** How far forward the surface is that a `flat` or `prayer` hand presses on. */
export const PALM_PLANE = 1.7;
/** The middle of a handle held in the `grip` shape, in the arm's frame. The handle runs straight across the palm. */
export const GRIP_CENTRE: Vec3 = [0, 64.4, 2.9];
export const HANDLE_RADIUS = 1.5;
/** The point between the nostrils in the nostril holds, in the arm's frame. The pads press on either side of it. */
export const NOSE_IN_HAND: Vec3 = [1.2, 64.8, 7.4];

/**
 * Degrees: the digit's lean towards the thumb's side (0 is straight down the hand), its bend towards the palm at each
 * joint, and a roll about its own length that turns the pad towards the little finger.
 */
type DigitPose = readonly [spread: number, base: number, middle: number, end: number, roll?: number];
type HandPose = Record<Digit, DigitPose>;

// prettier-ignore
const FIST = { thumb: [34, 59, 45, 71, 50], index: [-2, 82, 102, 62], middle: [0, 84, 102, 62], ring: [2, 85, 102, 62, -3], little: [4, 86, 100, 62, -8] } as const;

// The nostril hold folds two fingers away and works the thumb against the other two like tongs.
const FOLDED = { index: [0, 84, 98, 35], middle: [3, 86, 98, 35] } as const;
const THUMB_OFF = { thumb: [23, 47, -2, 2, 25] } as const;
const THUMB_ON = { thumb: [28, 44, 22, 17, 25] } as const;
const RING_OFF = { ring: [-28, 60, 53, 25, -15], little: [-30, 51, 47, 24, -15] } as const;
const RING_ON = { ring: [-11, 58, 62, 20, -15], little: [-11, 52, 48, 26, -15] } as const;

// prettier-ignore
const SHAPES = {
  relaxed: { thumb: [22, 26, 12, 14, 10], index: [1, 12, 22, 10], middle: [0, 17, 29, 13], ring: [0, 21, 34, 15, -2], little: [-1, 24, 38, 18, -5] },
  /** Spread, bearing weight. */
  flat: { thumb: [42, 0, 0, 0], index: [11, 0, 0, 0], middle: [1, 0, 0, 0], ring: [-9, 0, 0, 0], little: [-21, 0, 0, 0] },
  /** Straight and together; also for a reaching arm. */
  prayer: { thumb: [37, 0, 28, 4, 34], index: [-2, 0, 0, 0], middle: [0, 0, 0, 0], ring: [2, 0, 0, 0], little: [3, 0, 0, 0] },
  grip: { thumb: [45, 48, 35, 51, 38], index: [-1, 48, 102, 15], middle: [0, 58, 101, 21], ring: [1, 46, 105, 17, -2], little: [2, 28, 97, 15, -4] },
  /** Over a head, knee or thigh. */
  cup: { thumb: [38, 13, 8, 8, -1], index: [5, 26, 21, 10], middle: [1, 23, 25, 11], ring: [-3, 21, 24, 12], little: [-9, 24, 17, 9] },
  /** Round an ankle, foot or wrist. */
  clasp: { thumb: [29, 60, 23, 25, 10], index: [2, 27, 63, 14], middle: [0, 33, 63, 19], ring: [-1, 27, 63, 18], little: [-3, 17, 50, 20] },
  /** Meshes with a facing palm that is half a finger to one side. */
  interlaced: { thumb: [36, 24, 24, 22, 15], index: [9, 52, 94, 32], middle: [2, 52, 98, 32], ring: [-6, 52, 96, 32], little: [-14, 52, 80, 32] },
  /** Thumb and index touch, as in chin mudra. */
  pinch: { thumb: [29, 37, 18, 42, 15], index: [4, 43, 62, 35], middle: [0, 6, 8, 4], ring: [-6, 3, 6, 3], little: [-15, 0, 5, 3] },
  fist: FIST,
  point: { ...FIST, index: [2, 0, 0, 0] },
  nostrilsOpen: { ...FOLDED, ...THUMB_OFF, ...RING_OFF },
  thumbCloses: { ...FOLDED, ...THUMB_ON, ...RING_OFF },
  ringCloses: { ...FOLDED, ...THUMB_OFF, ...RING_ON },
  bothClose: { ...FOLDED, ...THUMB_ON, ...RING_ON },
} satisfies Record<string, HandPose>;
export type HandShape = keyof typeof SHAPES;

const ACROSS = new Vector3(-1, 0, 0);
const FORWARD = new Vector3(0, 0, 1);
/** The thumb's pad faces this many degrees round from the palm's side, towards the fingers. */
const THUMB_ROLL = 55;

const hanging = ([out, down, forward]: Vec3) => new Vector3(out, -down, forward);
const inArmFrame = ({ x, y, z }: Vector3): Vec3 => [x, -y, z];
const turn = (axis: Vector3, angle: number) => new Quaternion().setFromAxisAngle(axis, radians(angle));

function bindAxes(digit: Digit) {
  const along = hanging(DIGIT_TIPS[digit]).sub(hanging(DIGIT_JOINTS[digit][0])).setZ(0).normalize();
  return { along, pad: FORWARD.clone().applyQuaternion(turn(along, digit === 'thumb' ? THUMB_ROLL : 0)) };
}

/** The way a digit's pad faces in the bind pose, in the arm's frame. */
export const padDirection = (digit: Digit) => inArmFrame(bindAxes(digit).pad);

function jointRotations(shape: HandShape, digit: Digit) {
  const [spread, base, middle, end, roll = 0]: DigitPose = SHAPES[shape][digit];
  const { along, pad } = bindAxes(digit);
  const hinge = along.clone().cross(pad);
  const swing = new Quaternion().setFromAxisAngle(FORWARD, radians(spread) - Math.asin(along.x));
  return [turn(ACROSS, base).multiply(swing).multiply(turn(along, roll)), turn(hinge, middle), turn(hinge, end)];
}

/** Each digit joint's rotation on its parent, for a left hand that hangs palm forward; 15 in `DIGITS` order. */
export const digitRotations = (shape: HandShape): Quaternion[] =>
  DIGITS.flatMap((digit) => jointRotations(shape, digit));

/** Where a shape puts a digit's three joints and its tip, in the arm's frame. */
export function digitPath(shape: HandShape, digit: Digit): Vec3[] {
  const bind = [...DIGIT_JOINTS[digit], DIGIT_TIPS[digit]].map(hanging);
  const turned = new Quaternion();
  const path = [bind[0]];
  jointRotations(shape, digit).forEach((rotation, i) => {
    path.push(bind[i + 1].clone().sub(bind[i]).applyQuaternion(turned.multiply(rotation)).add(path[i]));
  });
  return path.map(inArmFrame);
}
