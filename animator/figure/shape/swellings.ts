// How breath, contracting muscles and bending joints change the shape of the bind pose.
import { ARM, LEG } from '../../rig/limb-frames';
import { smoothstep, type Vec3 } from '../../rig/maths';
import type { Drive } from '../drives';

/** 1 at `middle`, easing to 0 at `reach` either side. */
const hump = (middle: number, reach: number, value: number) => smoothstep(reach, 0, Math.abs(value - middle));
const scaled = (v: Vec3, by: number): Vec3 => [v[0] * by, v[1] * by, v[2] * by];

/** Each gives a left-side point's movement when its drive is at 1. */
export const SWELLINGS: Partial<Record<Drive, (point: Vec3, normal: Vec3) => Vec3>> = {
  chest([x, y, z]) {
    const ribs = smoothstep(110, 126, y) * smoothstep(153, 138, y) * smoothstep(23, 16, x);
    const front = smoothstep(-8, 8, z);
    return [ribs * x * 0.085 * smoothstep(142, 130, y), ribs * front * 0.9, ribs * front * 2];
  },
  belly([x, y, z]) {
    const wall = hump(111, 20, y) * smoothstep(-5, 8, z) * smoothstep(21, 2, x);
    return [wall * x * 0.2, 0, wall * 4];
  },
  shrugged([x, y, z]) {
    const trapezius = hump(9.5, 8, x) * hump(153, 8, y) * hump(-3.5, 9, z);
    const shoulderBlade = hump(12, 11, x) * hump(134, 15, y) * smoothstep(-2, -9, z);
    return [-1.8 * shoulderBlade, 1.5 * trapezius + 1.2 * shoulderBlade, -0.5 * shoulderBlade];
  },
  squeezed([x, y, z]) {
    const rhomboids = hump(5.5, 5.5, x) * hump(138, 16, y) * smoothstep(-4, -8, z);
    return [0, 0, -1.1 * rhomboids];
  },
  armUp(point, normal) {
    const [out, down, forward] = ARM.toLocal(point);
    const armpit = hump(4.5, 8, down) * hump(-7.5, 7, out) * hump(1, 13, forward);
    return scaled(normal, -1.2 * armpit);
  },
  elbowBent(point, normal) {
    const [out, down, forward] = ARM.toLocal(point);
    const biceps = 1.3 * smoothstep(-1, 5, forward);
    const triceps = -0.5 * smoothstep(-2, -6, forward);
    const elbow = 0.7 * (hump(27, 4, down) + hump(33, 4, down)) * smoothstep(1, -3, forward);
    return scaled(normal, hump(0, 12, out) * (hump(17.5, 10, down) * (biceps + triceps) + elbow));
  },
  kneeBent(point, normal) {
    const [, down, forward] = LEG.toLocal(point);
    const boneEnds = (0.3 * hump(37.5, 6, down) + hump(47.5, 6.5, down)) * smoothstep(-1.5, 3, forward);
    return scaled(normal, boneEnds);
  },
  heelRaised(point, normal) {
    const [, down, forward] = LEG.toLocal(point);
    return scaled(normal, (0.8 * hump(56, 10, down) - 0.35 * hump(66, 6, down)) * smoothstep(0, -5, forward));
  },
};
