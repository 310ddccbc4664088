import { floor, mirrored, sittingOnFloor, type Key, type Motion } from '../../motion';
import { squareHips } from '../shared/leg-work';

const turnedLeft: Key = {
  name: 'turned',
  seconds: 0.75,
  effort: 1,
  pose: { lowerTwist: 13, upperTwist: 44, neckTwist: 8 },
};

export const motion: Motion = {
  mat: true,
  always: {
    hands: 'prayer',
    pose: { ...squareHips, lean: -44, lowerFlex: 7, upperFlex: 2, neckFlex: 16, pronate: 70, ankle: -5, hipOut: 0 },
    place: {
      heel: { on: floor, x: 9, z: 68 },
      wrist: { rides: 'chest', x: 3, y: -21, z: 30 },
      fingertips: { rides: 'chest', x: 0.8, y: -26, z: 46.5 },
    },
  },
  keys: [
    { ...turnedLeft, base: sittingOnFloor({ kneesBent: true }) },
    { name: 'middle', through: true, seconds: 0.75, effort: 0.4, pose: { lowerTwist: 0, upperTwist: 0, neckTwist: 0 } },
    mirrored(turnedLeft),
  ],
  view: { around: 32, above: 40 },
  formView: { around: 80, above: 14 },
};
