import { crossLegged, type Key, type Motion } from '../../motion';

const full = { chest: 0.9, belly: 0.6 };
const empty: Key = { name: 'exhale' };

export const motion: Motion = {
  always: {
    pose: { tilt: 0, roll: 0, turn: 0, neckFlex: 3, neckTwist: 0, neckSide: 0 },
    place: {
      nostrilHoldR: { rides: 'nose', x: 0, y: 0, z: 0, faces: 'back', points: [0.3, 1, 0] },
      elbowR: { rides: 'chest', x: -18 },
    },
  },
  keys: [
    { ...empty, base: crossLegged(), hands: { R: 'thumbCloses' } },
    { name: 'inhale', breath: full },
    { name: 'close the left', seconds: 0.4, breath: full, hands: { R: 'ringCloses' } },
    empty,
    { name: 'inhale', breath: full },
    { name: 'close the right', seconds: 0.4, breath: full, hands: { R: 'thumbCloses' } },
  ],
  view: { around: 25, above: 4, focus: ['head', 'chest2', 'lumbar1', 'forearmR'] },
};
