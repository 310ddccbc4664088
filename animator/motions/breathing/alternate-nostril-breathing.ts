import { crossLegged, type Motion } from '../../motion';
import { emptyChest, fullChest, sittingTall } from '../shared/breath';

export const motion: Motion = {
  eyesClosed: true,
  always: {
    pose: { ...sittingTall, wristR: -30 },
    place: {
      // The palm tips up, which keeps the knuckles below the nose and both nostrils in sight.
      nostrilHoldR: { rides: 'nose', x: 0.3, y: 0.1, z: -0.95, faces: [0.25, 0.42, -0.87], points: [0.2, 0.86, 0.47] },
      elbowR: { x: -14 },
      head: { x: 0 },
    },
  },
  keys: [
    { name: 'exhale', ...emptyChest, base: crossLegged(), hands: { R: 'thumbCloses' } },
    { name: 'inhale', ...fullChest },
    { name: 'close the left', seconds: 0.4, breath: fullChest.breath, hands: { R: 'ringCloses' } },
    { name: 'exhale', ...emptyChest },
    { name: 'inhale', ...fullChest },
    { name: 'close the right', seconds: 0.4, breath: fullChest.breath, hands: { R: 'thumbCloses' } },
  ],
  view: { around: 25, above: 26, focus: ['head', 'chest2', 'handR'] },
};
