import { allFours, floor, heading, mat, type Motion, type Places } from '../../motion';
import { hipsLevel, rightLegComingForward } from '../shared/floor-stretches';

const backLeg = (z: number): Places => ({
  kneeL: { on: floor, slides: true, x: 10, z },
  instepL: { on: floor, slides: true, x: 10 },
});

export const motion: Motion = {
  props: [mat({ at: [-9, -12], width: 76 })],
  lit: { adductors: 'R' },
  always: { pose: { elbow: 4, ankleL: -64 } },
  keys: [
    {
      name: 'all fours',
      base: allFours(),
      place: { ...backLeg(0), hand: { on: floor, x: 16, z: 53, points: 'forward' } },
    },
    { ...rightLegComingForward, place: { ...rightLegComingForward.place, ...backLeg(0), pelvis: { z: -2 } } },
    {
      name: 'foot by the hand',
      seconds: 0.9,
      effort: 0.3,
      pose: { lean: 52, roll: -4, lowerFlex: 24, upperFlex: 10, upperTwist: 4 },
      place: {
        ...backLeg(-4),
        footR: { on: floor, x: -34, z: 46, points: heading(-14) },
        kneeR: { x: -35 },
        pelvis: { x: 0, z: 0 },
      },
    },
    {
      name: 'hips sunk',
      seconds: 2.2,
      pose: { ...hipsLevel, lean: 36, lowerFlex: 24, upperFlex: 6, upperTwist: 0, neckFlex: -8 },
      place: { ...backLeg(-24), kneeR: { x: -34 }, pelvis: { x: 0, z: 8 } },
    },
  ],
  view: { around: 36, above: 8 },
};
