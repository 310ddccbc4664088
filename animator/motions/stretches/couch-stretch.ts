import { allFours, floor, heading, mat, skinOf, wall, type Motion } from '../../motion';
import { hipsLevel, rightLegComingForward } from '../shared/floor-stretches';

const behind = wall({ side: 'behind', distance: 20 });

export const motion: Motion = {
  props: [behind, mat({ at: [-4, 76], width: 80 })],
  exit: true,
  keys: [
    {
      name: 'all fours',
      base: allFours({ z: 33, hands: 46, tucked: true }),
      place: { kneeL: { on: floor, slides: true, x: 10, z: 33 } },
    },
    {
      name: 'foot lifted',
      through: true,
      seconds: 0.8,
      effort: 0,
      pose: { kneeL: 138, ankleL: -50, toesL: 0 },
      place: { ballL: 'free', kneeL: { on: floor, slides: true, x: 10, z: 24 } },
    },
    {
      name: 'shin up the wall',
      seconds: 1,
      effort: 0.2,
      pose: { ...hipsLevel, ankleL: -62 },
      place: {
        kneeL: { on: floor, slides: true, x: 10, z: 0 },
        instepL: { on: behind.face, x: 10 },
        pelvis: { x: 0, z: 20 },
      },
    },
    { ...rightLegComingForward, effort: 0.2, place: { ...rightLegComingForward.place, kneeL: { on: floor } } },
    {
      name: 'foot forward',
      seconds: 0.8,
      effort: 0.4,
      pose: { ...hipsLevel, lean: 46, lowerFlex: 22, upperFlex: 12, upperTwist: 0, toesR: 0 },
      place: { footR: { on: floor, x: -22, z: 56, points: heading(-8) }, kneeR: { x: -26 }, pelvis: { x: -2 } },
    },
    {
      name: 'hands lifting',
      through: true,
      seconds: 1,
      pose: { ...hipsLevel, lean: 34, lowerFlex: 4, upperFlex: 4, wrist: -10 },
      place: {
        handL: { x: 8, y: 52, z: 78 },
        handR: { x: -8, y: 58, z: 86 },
        kneeR: { x: -27 },
        pelvis: { x: 0, z: 16 },
      },
    },
    {
      name: 'trunk lifted',
      seconds: 1.4,
      pose: { ...hipsLevel, lean: 7, lowerFlex: -4, upperFlex: -3, lowerSide: 0, upperSide: 0, neckFlex: 0 },
      place: {
        pelvis: { x: 0, z: 15 },
        kneeR: { x: -20 },
        handL: { on: skinOf('thighR', [0.7, 0, 1], 9) },
        handR: { on: skinOf('thighR', [-0.7, 0, 1], 7) },
      },
    },
  ],
  view: { around: 78, above: 8 },
};
