import { barbell, standing, type Motion } from '../../motion';

const bar = barbell({ plates: 'medium' });

export const motion: Motion = {
  props: [bar],
  always: { pose: { knee: 2, lowerFlex: 0 }, place: { hand: { grip: bar.handle, thumb: 'in' } } },
  keys: [
    {
      name: 'at the collarbones',
      base: standing({ x: 13 }),
      pose: { lean: -2, upperFlex: -7, chinTuck: 10 },
      place: { hand: { x: 29, y: 150, z: 14 }, forearm: { points: 'up' } },
    },
    {
      name: 'past the face',
      through: true,
      seconds: 0.65,
      pose: { lean: -2, upperFlex: -7, chinTuck: 14 },
      place: { hand: { y: 174, z: 13 }, forearm: { points: [-0.25, 1, -0.15] } },
    },
    {
      name: 'overhead',
      seconds: 0.85,
      pose: { lean: 1, upperFlex: -3, chinTuck: 0 },
      place: { hand: { y: 213.5, z: 4 } },
    },
  ],
};
