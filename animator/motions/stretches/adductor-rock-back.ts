import { allFours, floor, heading, mat, type Motion } from '../../motion';

export const motion: Motion = {
  props: [mat({ at: [20, 4], turn: 90, width: 140 })],
  always: { pose: { turn: 0, kneeL: 4, elbow: 4, lowerFlex: 0, upperFlex: -3, neckFlex: -6 } },
  keys: [
    {
      name: 'over the hands',
      base: allFours({ hands: 48 }),
      pose: { hipOutL: 60, ankleL: -30 },
      place: { kneeL: 'free', thighL: 'free', footL: { on: floor, x: 83, z: 2, points: heading(40) } },
    },
    { name: 'hips back', seconds: 1.8, pause: 0.3, place: { pelvis: { z: -33 } } },
  ],
  view: { around: 44, above: 6 },
};
