import { floor, handsOnHips, mirrored, standing, type Key, type Motion } from '../../motion';

const upright: Key = { name: 'standing', base: standing({ toesOut: 0 }), seconds: 0.7, pause: 0.15, effort: 0 };
const stride: Key = {
  name: 'stride',
  through: true,
  falling: true,
  seconds: 0.8,
  effort: 0.5,
  pose: { lean: 6 },
  place: { pelvis: { y: 80, z: 46 } },
};
const lunge: Key[] = [
  upright,
  {
    ...stride,
    place: { ...stride.place, footL: { on: floor, x: 11, z: 94, points: 'forward' }, ballR: { on: floor } },
  },
  {
    name: 'bottom',
    seconds: 0.8,
    effort: 1,
    pose: { lean: 5 },
    place: { kneeR: { y: 10 }, shinL: { points: [0, -1, -0.1] } },
  },
  { ...stride, seconds: 0.7 },
];

export const motion: Motion = {
  cycle: true,
  always: { place: handsOnHips },
  keys: [...lunge, ...lunge.map(mirrored)],
};
