import { Vector3 } from 'three';
import { describe, expect, it } from 'vitest';
import { onSide } from './body-view';
import {
  DIGIT_RADII,
  DIGIT_TIPS,
  digitPath,
  digitRotations,
  DIGITS,
  GRIP_CENTRE,
  HANDLE_RADIUS,
  NOSE_IN_HAND,
  PALM_PLANE,
  type Digit,
  type HandShape,
} from './hand-shapes';
import { placeBones, placeDigits, pointOnBone } from './kinematics';
import { ARM } from './limb-frames';
import { degrees, mix } from './maths';
import { anglesOf } from './pose';
import { BONE, SIDES } from './skeleton';

const FINGERS = DIGITS.slice(1);
const tipOf = (shape: HandShape, digit: Digit) => new Vector3(...digitPath(shape, digit)[3]);

/** The least gap between the flesh of one of a gripping digit's bones and the handle. */
function gapToHandle(digit: Digit, bone: number) {
  const [from, to] = digitPath('grip', digit).slice(bone);
  const gaps = Array.from({ length: 11 }, (_, step) => {
    const offset = (axis: number) => mix(from[axis], to[axis], step / 10) - GRIP_CENTRE[axis];
    return Math.hypot(offset(1), offset(2)) - mix(DIGIT_RADII[digit][bone], DIGIT_RADII[digit][bone + 1], step / 10);
  });
  return Math.min(...gaps) - HANDLE_RADIUS;
}

describe('hand shapes', () => {
  it.each(SIDES)('put the fingertips of the skeleton’s %s hand where their paths say', (side) => {
    const grip = digitRotations('grip');
    const bones = placeDigits(placeBones(anglesOf({ armRaise: 70, elbow: 40, pronate: 90 })), { L: grip, R: grip });
    for (const digit of DIGITS) {
      const posed = pointOnBone(bones, BONE[`${digit}3${side}`], onSide(ARM.toBind(DIGIT_TIPS[digit]), side));
      const path = pointOnBone(bones, BONE[`hand${side}`], onSide(ARM.toBind(digitPath('grip', digit)[3]), side));
      expect(posed.distanceTo(path)).toBeLessThan(0.001);
    }
  });

  it.each(FINGERS)('wrap every bone of the %s finger round the handle', (finger) => {
    for (const bone of [0, 1, 2]) expect(Math.abs(gapToHandle(finger, bone))).toBeLessThan(0.3);
    const { y, z } = tipOf('grip', finger).sub(new Vector3(...GRIP_CENTRE));
    const roundFromPalm = 180 - degrees(Math.atan2(y, z));
    expect(roundFromPalm).toBeGreaterThan(145);
  });

  it('close the thumb round the other side of the handle', () => {
    for (const bone of [1, 2]) expect(Math.abs(gapToHandle('thumb', bone))).toBeLessThan(0.3);
    expect(digitPath('grip', 'thumb')[1][1]).toBeLessThan(GRIP_CENTRE[1] - HANDLE_RADIUS);
    expect(tipOf('grip', 'thumb').z).toBeGreaterThan(GRIP_CENTRE[2] + HANDLE_RADIUS);
  });

  it.each(['flat', 'prayer'] as const)('lay every digit of a %s hand on the palm’s plane', (shape) => {
    for (const digit of DIGITS) {
      for (const joint of [1, 2, 3]) {
        const pad = digitPath(shape, digit)[joint][2] + DIGIT_RADII[digit][joint];
        expect(Math.abs(pad - PALM_PLANE)).toBeLessThan(0.1);
      }
    }
  });

  it('touch the thumb to the index in a pinch', () => {
    const apart = tipOf('pinch', 'thumb').distanceTo(tipOf('pinch', 'index'));
    expect(apart).toBeLessThan(DIGIT_RADII.thumb[3] + DIGIT_RADII.index[3]);
    expect(apart).toBeGreaterThan(1.3);
  });

  it.each([
    ['nostrilsOpen', 3.5, 3.5],
    ['thumbCloses', 1.5, 3.5],
    ['ringCloses', 3.5, 1.5],
    ['bothClose', 1.5, 1.5],
  ] as const)('hold the pads of %s %f and %f cm to either side of the nose', (shape, thumb, ring) => {
    const beside = (out: number) => new Vector3(out, 0, 0).add(new Vector3(...NOSE_IN_HAND));
    expect(tipOf(shape, 'thumb').distanceTo(beside(thumb + DIGIT_RADII.thumb[3]))).toBeLessThan(0.25);
    expect(tipOf(shape, 'ring').distanceTo(beside(-ring - DIGIT_RADII.ring[3]))).toBeLessThan(0.25);
  });
});
