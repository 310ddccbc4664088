import { allFours, floor, type Motion } from '../../motion';

export const motion: Motion = {
  range: 'advanced',
  lit: { 'hip-flexors': 'R', quads: 'R' },
  keys: [
    { name: 'all fours', base: allFours() },
    {
      name: 'knee forward',
      through: true,
      seconds: 0.8,
      pose: { hipFlexL: 118, kneeL: 135, ankleL: -55, lowerFlex: 22 },
      place: { kneeL: 'free', instepL: 'free' },
    },
    {
      name: 'shin across',
      seconds: 1.2,
      pose: { hipTurnL: 50, ankleL: -45, lowerFlex: 5 },
      place: {
        kneeL: { on: floor, x: 19, z: 42 },
        instepL: { on: floor, x: -18 },
        kneeR: { on: floor, slides: true, x: -9, z: -22 },
        instepR: { on: floor, slides: true, x: -9 },
      },
    },
    {
      name: 'hips down',
      seconds: 1,
      pose: { lowerFlex: -10, tilt: 0, roll: 0 },
      place: { pelvis: { x: 0, y: 20 }, kneeR: { on: floor, slides: true, x: -9 } },
    },
    {
      name: 'upright',
      seconds: 1.5,
      pose: { lean: 44, lowerFlex: -24, upperFlex: -10, neckFlex: -6, tilt: 0, roll: 0, elbow: 8 },
      place: {
        pelvis: { x: 0, y: 19 },
        fingertips: { on: floor, x: 35, z: 24 },
        kneeR: { on: floor, slides: true, x: -9 },
      },
      hands: 'cup',
    },
  ],
};
