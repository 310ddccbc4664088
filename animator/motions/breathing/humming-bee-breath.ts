import { crossLegged, type Motion } from '../../motion';
import { emptyChest, fullChest, sittingTall } from '../shared/breath';

export const motion: Motion = {
  eyesClosed: true,
  always: {
    pose: sittingTall,
    // This puts the tip of the index finger on the flap of the ear.
    place: {
      fingertips: { rides: 'head', x: 8.8, y: -0.6, z: 2.4, points: [-0.94, 0.2, -0.27], faces: [-0.33, -0.45, 0.83] },
    },
    hands: 'point',
  },
  keys: [
    { name: 'exhale', ...emptyChest, base: crossLegged() },
    { name: 'inhale', ...fullChest },
  ],
  view: { around: 20, above: 4, focus: ['head', 'lumbar2', 'forearmL', 'forearmR'] },
};
