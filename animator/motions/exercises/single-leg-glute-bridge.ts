import { type Motion } from '../../motion';
import { hipsDown, hipsUp, squareHips } from '../shared/leg-work';

export const motion: Motion = {
  mat: true,
  lit: { glutes: 'L', hamstrings: 'L', abductors: 'L' },
  always: {
    pose: { ...squareHips, kneeR: 3, ankleR: -10, hipTurnR: 0 },
    place: { footR: 'free', kneeL: { x: 9.5 }, kneeR: { from: 'kneeL', x: -19, y: 0, z: 0 } },
  },
  keys: [
    { name: 'one leg long', base: hipsDown },
    { name: 'bridge', pause: 0.4, ...hipsUp },
  ],
  view: { around: 82, above: 8 },
  formView: { around: 120, above: 22 },
};
