import { crossLegged, type Motion } from '../../motion';
import { sittingTall } from '../shared/breath';

export const motion: Motion = {
  eyesClosed: true,
  always: {
    pose: { ...sittingTall, shrug: -5 },
    // This puts the tip of the index finger on the flap of the ear.
    place: {
      fingertips: { rides: 'head', x: 8.8, y: 0.2, z: 2.7, points: [-0.72, 0.62, -0.3], faces: [-0.6, -0.35, 0.72] },
    },
    hands: 'point',
  },
  keys: [
    { name: 'exhale', pose: { upperFlex: 7, neckFlex: -5 }, breath: { belly: -0.9 }, base: crossLegged() },
    { name: 'inhale', pose: { upperFlex: -6, neckFlex: 8 }, breath: { chest: 1, belly: 1 } },
  ],
  view: { around: 32, above: 4, focus: ['head', 'lumbar2', 'forearmL', 'forearmR'] },
};
