import { plank, type Motion, type Posture } from '../../motion';

const { pose, place } = plank({ hands: 41, feet: -44, handX: 32 });
const piked: Posture = {
  pose: { ...pose, y: 92, lean: 135, hipFlex: 105, armRaise: 160, wrist: -65, toes: 40 },
  place,
};

export const motion: Motion = {
  always: { pose: { knee: 2, lowerFlex: 14, upperFlex: 0 } },
  keys: [
    {
      name: 'upside-down V',
      base: piked,
      effort: 1,
      pose: { elbow: 6, armRaise: 163, armPlane: 65, ankle: -4, neckFlex: 0 },
    },
    {
      name: 'head low',
      effort: 0.55,
      pose: { ankle: -32, neckFlex: -8 },
      place: { head: { y: 16, z: 75 }, elbow: { x: 33 } },
    },
  ],
  view: { around: 126, above: -5, focus: ['chest1', 'head', 'handL', 'handR'] },
  formView: { around: -92, above: 6 },
};
