import { floor, lyingOnBack, type Motion } from '../../motion';
import { backPressedDown } from '../shared/trunk-work';

export const motion: Motion = {
  mat: true,
  always: {
    pose: { knee: 92, hipOut: -1, ankle: -20 },
    place: { foot: 'free', hand: { on: floor, x: 28, points: 'forward' } },
  },
  keys: [
    { name: 'thighs upright', base: lyingOnBack({ kneesBent: true }), pose: { ...backPressedDown, hipFlex: 82 } },
    {
      name: 'hips curled up',
      pause: 0.25,
      pose: { lean: -142, lowerFlex: 40, upperFlex: 16, hipFlex: 96 },
      place: { pelvis: 'free' },
    },
  ],
  // The body fully occludes the far hand. Partly occluded, its fingertips look like a hole in the shorts.
  view: { around: 132, above: 36 },
  formView: { around: 88, above: 8 },
};
