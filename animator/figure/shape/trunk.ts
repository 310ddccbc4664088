// The left half of the trunk and neck, under the muscles.
import type { Vec3 } from '../../rig/maths';
import { blend, centred, cone, ellipsoid, loft } from './solids';

const torso = loft(
  centred([
    [84.6, 3, 4, 4],
    [87.6, 9, 6.8, 8.2],
    [92, 13.8, 7.9, 10.4],
    [98, 14.6, 8.4, 9.9],
    [104, 13.7, 8.8, 7.9],
    [110, 12.8, 9.1, 6.9],
    [116, 13, 9.8, 7.5],
    [122, 14, 10.7, 9],
    [128, 14.8, 11.1, 10.2],
    [134, 15, 10.8, 10.8],
    [140, 15.4, 9.4, 10.7],
    [144.5, 15.4, 7.2, 10],
    [147.5, 13.6, 4.4, 9.2],
    [150.5, 9.5, 1.8, 8.4],
    [153.5, 5, 0.4, 7.4],
    [157, 3, 0, 6],
  ]),
  2.3,
);

export const neck = (p: Vec3) => cone(p, [0, 147, -2.2], [0, 164, -0.7], 6.3, 5.3);

function hips(p: Vec3) {
  const buttock = ellipsoid(p, [7, 92.6, -4.4], [7.6, 8.8, 6.9]);
  const pouch = ellipsoid(p, [0, 90, 3.6], [6, 6.4, 5]);
  return blend(blend(torso(p), buttock, 2.6), pouch, 2);
}

function shoulderGirdle(p: Vec3) {
  const trapezius = cone(p, [2.6, 153.6, -3.6], [16.5, 146.2, -2.2], 3.5, 3.4);
  const shoulderBlade = ellipsoid(p, [12, 140.4, -4.6], [8, 8, 4.8]);
  const collarbone = Math.min(
    cone(p, [2.4, 146.9, 4.1], [8.5, 147.7, 2.9], 1.05, 0.9),
    cone(p, [8.5, 147.7, 2.9], [15.5, 148.2, -0.4], 0.9, 0.9),
  );
  const yoke = blend(blend(torso(p), neck(p), 2), blend(trapezius, shoulderBlade, 3), 2.8);
  return blend(yoke, collarbone, 1.2);
}

export const trunk = (p: Vec3) => (p[1] < 115 ? hips(p) : shoulderGirdle(p));
