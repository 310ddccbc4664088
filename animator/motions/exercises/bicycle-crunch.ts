import { floor, lyingOnBack, mat, mirrored, type Key, type Motion } from '../../motion';
import { squareHips } from '../shared/leg-work';
import { fingersBehindEars } from '../shared/trunk-work';

const toLeftKnee: Key = {
  name: 'elbow to knee',
  seconds: 0.7,
  pause: 0.2,
  effort: 1,
  pose: { lowerTwist: 10, upperTwist: 36, upperFlex: 38, hipFlexL: 104, kneeL: 105, hipFlexR: 6, kneeR: 4 },
};

export const motion: Motion = {
  props: [mat()],
  always: {
    pose: {
      ...fingersBehindEars.pose,
      ...squareHips,
      lean: -100,
      lowerFlex: 26,
      neckFlex: 10,
      elbow: 135,
      hipOut: -1,
      hipTurn: 0,
      ankle: -25,
    },
    place: { ...fingersBehindEars.place, upperBack: 'free', head: 'free', heel: 'free', waist: { on: floor } },
  },
  keys: [
    { ...toLeftKnee, base: lyingOnBack() },
    {
      name: 'changing legs',
      through: true,
      seconds: 0.7,
      effort: 0.5,
      pose: { lowerTwist: 0, upperTwist: 0, upperFlex: 32, hipFlex: 62, knee: 68 },
    },
    mirrored(toLeftKnee),
  ],
  view: { around: 78, above: 55 },
  formView: { around: 90, above: 14 },
};
