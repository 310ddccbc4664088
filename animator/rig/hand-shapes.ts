import { Quaternion, Vector3 } from 'three';
import { radians, type Vec3 } from './maths';

export const DIGITS = ['thumb', 'index', 'middle', 'ring', 'little'] as const;
export type Digit = (typeof DIGITS)[number];

/** Each digit's three joints, from the palm outward, in the arm's frame. */
// prettier-ignore
export const DIGIT_JOINTS: Record<Digit, readonly [Vec3, Vec3, Vec3]> = {
  thumb: [[2, 59, 0.5], [5.6, 62.4, 0.7], [7.2, 64.6, 0.7]],
  index: [[3.1, 65.8, 0], [3.7, 69.8, 0], [4.1, 72.3, 0]],
  middle: [[1, 65.8, 0], [1.2, 70.2, 0], [1.3, 73, 0]],
  ring: [[-1.1, 65.8, 0], [-1.3, 69.9, 0], [-1.4, 72.5, 0]],
  little: [[-3.1, 65.5, 0], [-3.6, 68.8, 0], [-4, 70.8, 0]],
};

/** The middle of a handle held in the `grip` shape, in the arm's frame. The handle runs straight across the palm. */
export const GRIP_CENTRE: Vec3 = [0, 65, 2.9];
export const HANDLE_RADIUS = 1.5;
/** The point between the nostrils in the nostril holds, in the arm's frame. The pads press on either side of it. */
export const NOSE_IN_HAND: Vec3 = [0.8, 68, 7];

const CURL = {
  relaxed: 20,
  flat: 0,
  prayer: 0,
  grip: 65,
  fist: 85,
  cup: 18,
  clasp: 40,
  interlaced: 50,
  pinch: 20,
  point: 20,
  nostrilsOpen: 30,
  thumbCloses: 30,
  ringCloses: 30,
  bothClose: 30,
};
export type HandShape = keyof typeof CURL;

/** Each digit joint's rotation on its parent, for a left hand that hangs palm forward; 15 in `DIGITS` order. */
export function digitRotations(shape: HandShape): Quaternion[] {
  const bend = new Quaternion().setFromAxisAngle(new Vector3(-1, 0, 0), radians(CURL[shape]));
  return DIGITS.flatMap(() => [bend, bend, bend]);
}
