import { floor, type Motion } from '../../motion';
import { lyingLong } from '../shared/floor-stretches';

const overhead = { armRaise: 172, armPlane: 62, armTurn: 10, elbow: 14, pronate: 130, wrist: 0 };

export const motion: Motion = {
  keys: [
    lyingLong,
    {
      name: 'arms rising',
      through: true,
      seconds: 1.2,
      effort: 0.1,
      pose: { armRaise: 90, armPlane: 80, armTurn: -15, elbow: 12, pronate: 130 },
      place: { hand: 'free' },
    },
    { name: 'arms overhead', seconds: 1.3, effort: 0.4, pose: overhead, place: { wrist: { on: floor, slides: true } } },
    {
      name: 'reaching long',
      seconds: 1.5,
      pose: {
        elbow: 3,
        wrist: 0,
        shrug: 16,
        lowerFlex: -4,
        upperFlex: -4,
        hipOut: -1,
        hipTurn: 0,
        knee: 0,
        ankle: -60,
        toes: -15,
      },
      hands: 'prayer',
    },
  ],
  view: { around: 58, above: 36 },
};
