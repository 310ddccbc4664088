import { dumbbells, floor, heading, plyoBox, standing, type Motion } from '../../motion';
import { squareHips, weightsAtSides } from '../shared/leg-work';

const weights = dumbbells();
const box = plyoBox({ height: 40, at: [0, 46] });
const trailing = { hipOutR: 3, hipTurnR: 3 };

export const motion: Motion = {
  props: [weights, box],
  lit: 'L',
  always: weightsAtSides(weights.handle),
  keys: [
    {
      name: 'foot on the box',
      base: standing({ x: 8, z: -8, toesOut: 3 }),
      pose: { ...squareHips, lean: 10, kneeR: 5 },
      place: { footL: { on: box.top, x: 8, z: 35, points: heading(3) }, pelvis: { x: 0, z: 2 }, kneeL: { x: 9.5 } },
    },
    {
      name: 'weight forward',
      through: true,
      seconds: 0.55,
      effort: 1,
      pose: { ...squareHips, lean: 24, neckFlex: -8, kneeR: 8, toesR: 32 },
      place: { ballR: { on: floor }, pelvis: { x: 3, z: 16 }, kneeL: { x: 9.5 } },
    },
    {
      name: 'rising',
      through: true,
      seconds: 0.8,
      effort: 1,
      pose: { ...squareHips, lean: 16, kneeL: 42, ...trailing, hipFlexR: 20, kneeR: 55, ankleR: -5, toesR: 0 },
      place: { footR: 'free' },
    },
    {
      name: 'over the box',
      through: true,
      seconds: 0.35,
      effort: 0.8,
      pose: { ...squareHips, lean: 5, kneeL: 16, ...trailing, hipFlexR: 29, kneeR: 53, ankleR: 16 },
    },
    {
      name: 'standing on the box',
      seconds: 0.4,
      effort: 0.5,
      pose: { ...squareHips, lean: 2, neckFlex: 0, kneeL: 4, ankleR: 3 },
      place: { footR: { on: box.top, x: -9, z: 35, points: heading(-3) }, pelvis: { x: 2, z: 38 } },
    },
  ],
  view: { around: 68, above: 8 },
  formView: { around: 114, above: 8 },
};
