import { crossLegged, skinOf, type Motion, type Places } from '../../motion';
import { sittingTall } from '../shared/breath';

/** The lower hand rides on the belly, `z` cm in front of the waist's middle. */
const overNavel = (z: number): Places => ({
  handL: { rides: 'waist', x: 3, y: -2, z, faces: 'back', points: [-1, -0.15, 0] },
});

export const motion: Motion = {
  eyesClosed: true,
  always: {
    pose: { ...sittingTall, upperFlex: 0, neckFlex: 3 },
    place: { handR: { on: skinOf('chest', 'forward', 1), points: [1, 0.5, 0] } },
    hands: 'prayer',
  },
  keys: [
    { name: 'exhale', base: crossLegged(), place: overNavel(9.3), breath: { belly: -0.6 } },
    { name: 'inhale', place: overNavel(15.2), breath: { chest: 0.1, belly: 1 } },
  ],
  view: { around: 55, above: 8, focus: ['head', 'chest2', 'lumbar1'] },
};
