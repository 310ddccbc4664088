// How the bind pose changes shape under each drive.
import { smoothstep, type Vec3 } from '../../rig/maths';
import type { Drive } from '../drives';

/** 1 at `middle`, easing to 0 at `reach` either side. */
const hump = (middle: number, reach: number, value: number) => smoothstep(reach, 0, Math.abs(value - middle));

/** Each gives a left-side point's movement when its drive is at 1. */
export const MORPHS: Partial<Record<Drive, (point: Vec3, normal: Vec3) => Vec3>> = {
  chest([x, y, z]) {
    const ribs = smoothstep(110, 126, y) * smoothstep(153, 138, y) * smoothstep(23, 16, x);
    const front = smoothstep(-8, 8, z);
    return [ribs * x * 0.085 * smoothstep(142, 130, y), ribs * front * 0.9, ribs * front * 2];
  },
  belly([x, y, z]) {
    const wall = hump(111, 19, y) * smoothstep(-5, 8, z) * smoothstep(21, 2, x);
    return [wall * x * 0.2, 0, wall * 4];
  },
};
