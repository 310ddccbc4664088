import { mirrored, plank, type Key, type Motion } from '../../motion';
import { squareHips } from '../shared/leg-work';

const top = plank({ hands: 54, feet: -72 });
const stride = (name: string, pose: Key['pose']): Key => ({
  name,
  base: top,
  seconds: 0.28,
  pose: { ...pose, kneeR: 4, toesL: 10 },
  place: { ballL: 'free' },
});
const passing = {
  ...stride('knee under the hip', { hipFlexL: 78, kneeL: 104, ankleL: -20 }),
  through: true,
  effort: 0.7,
};
const kneeIn = {
  ...stride('knee to the chest', { hipFlexL: 122, kneeL: 132, ankleL: -35, lowerFlex: 14 }),
  pause: 0.05,
  effort: 1,
};

export const motion: Motion = {
  always: {
    pose: { ...squareHips, elbow: 4, shoulderForward: 8, neckFlex: -8, hipOut: 0 },
    place: { pelvis: { y: 54 } },
  },
  keys: [
    kneeIn,
    passing,
    { name: 'both feet back', base: top, seconds: 0.28, effort: 0.4, pose: { knee: 4 } },
    mirrored(passing),
    mirrored(kneeIn),
  ],
  view: { around: 58, above: 2 },
  formView: { around: 92, above: 10 },
};
