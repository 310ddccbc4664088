import { handsOnHips, type Motion } from '../../motion';
import { feetTogether, weightOnLeftFoot } from '../shared/standing-poses';

const toeHeld = { fistR: { rides: 'toesR', x: 3, y: 1.5, z: 1 } } as const;

export const motion: Motion = {
  range: 'advanced',
  lit: { hamstrings: 'R', 'hip-flexors': 'R', quads: 'R', calves: 'R' },
  view: { around: -72, above: 4 },
  always: { pose: { toesR: 5 }, place: { handL: handsOnHips.hand } },
  keys: [
    { name: 'hand on hip', base: feetTogether(), pose: { armRaiseL: 38, armPlaneL: -28 } },
    weightOnLeftFoot(),
    {
      name: 'knee rising',
      through: true,
      seconds: 0.8,
      pose: { hipFlexR: 85, kneeR: 100, armRaiseR: 50, armPlaneR: 45, armTurnR: -10, elbowR: 45 },
      place: { ballR: 'free' },
    },
    {
      name: 'toe hooked',
      seconds: 1.1,
      pause: 0.2,
      pose: { lean: 2, lowerFlex: 16, upperFlex: 12, kneeL: 6, kneeR: 100, hipOutR: 0, ankleR: 22, elbowR: 8 },
      place: toeHeld,
      hands: { R: 'grip' },
    },
    {
      name: 'leg straight',
      seconds: 1.9,
      pose: {
        ...{ lean: -8, tilt: -2, lowerFlex: 10, upperFlex: 0, kneeL: 3, shoulderForwardR: 6 },
        ...{ kneeR: 3, hipOutR: 5, hipTurnR: 0, ankleR: 12, elbowR: 3 },
      },
      place: toeHeld,
    },
  ],
};
