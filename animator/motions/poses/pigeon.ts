import { allFours, floor, type Motion } from '../../motion';

export const motion: Motion = {
  range: 'advanced',
  keys: [
    { name: 'all fours', base: allFours({ hands: 56 }) },
    {
      name: 'shin across',
      seconds: 1.7,
      pose: { hipTurnL: 45, lowerFlex: 15 },
      place: { kneeL: { on: floor, x: 20, z: 36 }, instepL: { on: floor, x: -16, z: 8 }, kneeR: { on: floor, slides: true, z: -18 }, instepR: { on: floor, slides: true } },
    },
    {
      name: 'upright',
      seconds: 2.4,
      pose: { lean: 42, lowerFlex: -22, upperFlex: -10, neckFlex: -5, kneeR: 10 },
      place: { pelvis: { y: 16, x: 0 }, hand: { on: floor, x: 32, z: 22, points: 'forward' } },
    },
  ],
};
