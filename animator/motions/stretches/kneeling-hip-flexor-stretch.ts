import { handsOnHips, mirrored, type Motion } from '../../motion';
import { halfKneeling, hipsLevel } from '../shared/floor-stretches';

export const motion: Motion = {
  always: {
    pose: { ...hipsLevel, upperFlex: 0 },
    place: { ...handsOnHips, elbow: { rides: 'pelvis', z: -11 }, kneeR: { x: -11 } },
  },
  keys: [
    {
      name: 'on one knee',
      base: mirrored(halfKneeling({ stride: 54 })),
      pause: 0.5,
      pose: { lean: 8, lowerFlex: -9 },
      place: { pelvis: { x: 3, z: 1 } },
    },
    {
      name: 'tailbone tucked',
      seconds: 1.3,
      pause: 0.2,
      pose: { lean: -7, lowerFlex: 8 },
      place: { pelvis: { x: 3, z: 3 } },
    },
    { name: 'hips forward', seconds: 1.7, pose: { lean: -5, lowerFlex: 5 }, place: { pelvis: { x: 2, z: 14 } } },
  ],
  view: { around: 72, above: 8 },
};
