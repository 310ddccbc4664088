import { captainsChair, type Motion } from '../../motion';
import { midriff } from '../shared/trunk-work';

const chair = captainsChair();

export const motion: Motion = {
  props: [chair],
  always: {
    pose: { shrug: -3, hipOut: -1, ankle: -25 },
    place: { chest: { on: chair.back }, forearm: { on: chair.armRests }, hand: { grip: chair.handle, thumb: 'up' } },
  },
  keys: [
    {
      name: 'legs hanging',
      base: { pose: { y: chair.hip[1] + 2, armRaise: 11, armTurn: 0, elbow: 90, pronate: 90 } },
      pose: { hipFlex: 4, knee: 5 },
    },
    { name: 'knees above the hips', pause: 0.3, pose: { lean: -20, lowerFlex: 22, hipFlex: 94, knee: 105 } },
  ],
  view: { around: 32, above: 22, focus: midriff },
  formView: { around: 65, above: 6 },
};
