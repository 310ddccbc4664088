import { barbell, standing, type Motion } from '../../motion';

const bar = barbell({ plates: 'medium' });

export const motion: Motion = {
  props: [bar],
  always: { pose: { knee: 2, lowerFlex: 0 }, place: { hand: { grip: bar.handle, thumb: 'in' }, pelvis: { z: 2 } } },
  keys: [
    {
      name: 'at the collarbones',
      base: standing({ x: 13 }),
      pose: { lean: -2, upperFlex: -6, chinTuck: 10, shrug: -4, wrist: -22 },
      place: { hand: { x: 30, y: 150, z: 12 }, forearm: { points: [0, 1, -0.05] } },
    },
    {
      name: 'past the face',
      through: true,
      seconds: 0.65,
      pose: { lean: -2, upperFlex: -6, chinTuck: 14, wrist: -14 },
      place: { hand: { y: 174, z: 12 }, forearm: { points: [-0.14, 1, -0.3] } },
    },
    {
      name: 'overhead',
      seconds: 0.85,
      pose: { lean: 1, upperFlex: -3, chinTuck: 0, elbow: 7, wrist: -10 },
      place: { hand: { z: 5 } },
    },
  ],
  view: { around: 20, above: 6 },
  formView: { around: -112, above: 4 },
};
