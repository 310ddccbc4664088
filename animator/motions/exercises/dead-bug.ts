import { lyingOnBack, mat, mirrored, type Key, type Motion } from '../../motion';
import { squareHips } from '../shared/leg-work';
import { backPressedDown } from '../shared/trunk-work';

const tabletop = { armRaise: 88, armPlane: 88, hipFlex: 82, knee: 90 };
const reach: Key = {
  name: 'reaching',
  seconds: 1.3,
  pause: 0.3,
  effort: 1,
  pose: { ...tabletop, armRaiseL: 168, armPlaneL: 75, hipFlexR: 0, kneeR: 4 },
};

export const motion: Motion = {
  props: [mat()],
  always: {
    hands: 'prayer',
    pose: { ...backPressedDown, ...squareHips, elbow: 5, pronate: 90, armTurn: 0, hipOut: 0, hipTurn: 0, ankle: -8 },
    place: { hand: 'free', heel: 'free' },
  },
  keys: [
    { ...reach, base: lyingOnBack() },
    { name: 'arms and knees up', seconds: 1.3, pause: 0.1, effort: 0.3, pose: tabletop },
    mirrored(reach),
  ],
  view: { around: 120, above: 32 },
  formView: { around: 90, above: 10 },
};
