import { floor, mat, mirrored, standing, type Key, type Motion, type Places } from '../../motion';
import { breathing } from '../shared/breath';
import { straightBody } from '../shared/face-down';
import { downToTheMatAndUp } from '../shared/salutation-floor';
import {
  equestrian,
  fold,
  FOOT_X,
  footAtFront,
  footHovering,
  frontFootLanding,
  handsPassingFace,
  highLunge,
  hinging,
  kneeUnderChest,
  legSwinging,
  lungeOnPalms,
  onFingertips,
  PALMS_Z,
  palmsFlat,
  prayer,
  raisedArms,
  toesBack,
} from '../shared/salutation-steps';

const at = (seconds: number, key: Key, place?: Places): Key => ({ ...key, seconds, place: { ...key.place, ...place } });

const rightLegLeading: Key[] = [
  ...breathing(0, 1, at(1.5, handsPassingFace), at(2, raisedArms)),
  ...breathing(1, 0, at(2.2, hinging), at(2.2, fold, { hand: { on: floor, x: 26, z: PALMS_Z, points: 'forward' } })),
  ...breathing(
    0,
    0.7,
    {
      name: 'heel lifting',
      hands: 'flat',
      through: true,
      seconds: 0.8,
      pose: { lean: 92, lowerFlex: 26, upperFlex: 14, neckFlex: 4, kneeL: 38, kneeR: 54 },
      place: {
        fingertips: { on: floor, points: [0, -0.7, 1], thumb: 'in' },
        ballR: { on: floor },
        pelvis: { x: 3, z: -14 },
      },
    },
    at(0.9, legSwinging),
    at(1.4, highLunge, { ballR: toesBack(-8) }),
    at(1.4, equestrian),
  ),
  ...breathing(0.7, 1, at(1, lungeOnPalms), at(0.7, footHovering), at(0.7, kneeUnderChest), {
    name: 'plank-pose',
    seconds: 1.1,
    pose: { ...straightBody, neckFlex: 0, elbow: 4, shoulderForward: 4, ankle: 34 },
    place: { ballL: toesBack(8), pelvis: { x: 0 }, chest: { x: 0 } },
  }),
  ...downToTheMatAndUp,
  // The leg that stepped back first also steps forward first.
  ...[
    ...breathing(
      0,
      1,
      at(1.6, kneeUnderChest),
      at(0.8, footHovering),
      at(0.8, lungeOnPalms, frontFootLanding),
      at(1.3, equestrian),
    ),
    ...breathing(
      1,
      0,
      at(0.9, highLunge),
      at(1.1, legSwinging),
      {
        name: 'feet together',
        through: true,
        seconds: 1,
        pose: { lean: 92, lowerFlex: 22, upperFlex: 12, knee: 38 },
        place: { ...onFingertips, footR: footAtFront(-FOOT_X), pelvis: { x: 1, z: -14 } },
      },
      at(0.9, fold, palmsFlat),
    ),
  ].map(mirrored),
  ...breathing(0, 1, at(2.2, hinging), at(2.3, raisedArms)),
  ...breathing(1, 0, at(2, handsPassingFace), at(1.9, prayer)),
];

export const motion: Motion = {
  props: [mat({ at: [0, -42], length: 210 })],
  view: { around: 72, above: 8 },
  always: {
    pose: {
      turn: 0,
      tilt: 0,
      roll: 0,
      lowerSide: 0,
      upperSide: 0,
      lowerTwist: 0,
      upperTwist: 0,
      neckSide: 0,
      hipTurn: 0,
    },
  },
  keys: [
    { ...prayer, name: 'standing', base: standing({ x: FOOT_X, toesOut: 0 }) },
    { name: 'settling', seconds: 1, breath: { chest: 0.4 } },
    { name: 'prayer', seconds: 3.5 },
    ...rightLegLeading,
    ...rightLegLeading.map(mirrored),
  ],
};
