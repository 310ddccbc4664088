import { allFours, floor, type Motion } from '../../motion';

const sliding = { on: floor, slides: true, x: -9 };

export const motion: Motion = {
  range: 'advanced',
  lit: { 'hip-flexors': 'R', quads: 'R' },
  always: { pose: { turn: 0, tilt: 0, roll: 0, hipTurnR: 0 }, place: { instepR: sliding } },
  keys: [
    { name: 'all fours', base: allFours() },
    {
      name: 'knee forward',
      through: true,
      seconds: 0.9,
      pose: { hipFlexL: 122, hipOutL: 6, hipTurnL: 12, kneeL: 136, ankleL: -55, lowerFlex: 22 },
      place: { kneeL: 'free', instepL: 'free', kneeR: { ...sliding, z: -6 }, pelvis: { z: 5 } },
    },
    {
      name: 'shin across',
      through: true,
      seconds: 1,
      pose: { hipTurnL: 38, ankleL: -55, lowerFlex: 8 },
      place: {
        kneeL: { on: floor, x: 19, z: 42 },
        instepL: { on: floor, slides: true, x: -6 },
        kneeR: { ...sliding, z: -24 },
      },
    },
    {
      name: 'hips down',
      seconds: 1.2,
      pose: { lowerFlex: -10 },
      place: { pelvis: { x: 0, y: 19 }, kneeR: sliding, instepL: { on: floor, slides: true, x: -27 } },
    },
    {
      name: 'pigeon',
      seconds: 1.4,
      pose: {
        lean: 47,
        lowerFlex: -17,
        upperFlex: -10,
        neckFlex: -14,
        hipFlexR: -26,
        hipOutR: 0,
        elbow: 10,
        pronate: 150,
        wrist: -46,
      },
      place: { fingertips: { on: floor, x: 31, z: 55 }, pelvis: { x: 0, y: 18 }, kneeR: sliding },
      hands: 'cup',
    },
  ],
  view: { around: 52, above: 42 },
};
