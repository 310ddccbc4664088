import { floor, kneeling, type Motion } from '../../motion';
import { armsForward, armsOverhead } from '../shared/standing-poses';

export const motion: Motion = {
  lit: { 'hip-flexors': 'R', quads: 'R', abs: 'both' },
  view: { around: -62, above: 8 },
  always: { place: { instepR: { on: floor, points: [0, -0.55, -1] } } },
  keys: [
    { name: 'kneeling', base: kneeling({ x: 9 }) },
    {
      name: 'knee lifting',
      through: true,
      seconds: 0.9,
      effort: 0,
      pose: { lean: 8, tilt: -8, lowerSide: 6, hipFlexL: 62, hipOutL: 10, kneeL: 138, ankleL: -35, armRaise: 22 },
      place: { kneeL: 'free', instepL: 'free' },
    },
    {
      name: 'foot passing',
      through: true,
      seconds: 0.45,
      effort: 0.1,
      pose: { lean: 4, tilt: -8, hipFlexL: 108, kneeL: 122, ankleL: 12 },
    },
    {
      name: 'foot forward',
      seconds: 0.75,
      effort: 0.2,
      pose: { lean: 5, tilt: 0, turn: 0, lowerSide: 0, armRaise: 14 },
      place: { footL: { on: floor, x: 10, z: 66, points: 'forward' }, kneeL: { x: 10 }, pelvis: { x: 0, z: 10 } },
    },
    {
      name: 'hips sinking',
      through: true,
      seconds: 1.2,
      pose: { ...armsForward, lean: 12, tilt: 0, turn: 0, lowerFlex: -8 },
      place: { kneeL: { x: 10 }, pelvis: { x: 0, z: 23 } },
      hands: 'prayer',
    },
    {
      name: 'arms overhead',
      seconds: 1.3,
      pose: { ...armsOverhead, lean: 13, tilt: 0, turn: 0, lowerFlex: -12, upperFlex: -12, neckFlex: -6 },
      place: { kneeL: { x: 10 }, pelvis: { x: 0, z: 27 } },
    },
  ],
};
