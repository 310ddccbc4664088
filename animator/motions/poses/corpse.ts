import { floor, lyingOnBack, type Motion } from '../../motion';
import { armsRestingOpen } from '../shared/resting';

const arms = armsRestingOpen(28);

export const motion: Motion = {
  eyesClosed: true,
  keys: [
    { name: 'knees bent', base: lyingOnBack({ kneesBent: true, feet: 56 }) },
    {
      name: 'left leg long',
      seconds: 1.4,
      pose: { kneeL: 2, hipOutL: 7, hipTurnL: 10, ankleL: -22 },
      place: { heelL: { on: floor, slides: true } },
    },
    {
      name: 'right leg long',
      seconds: 1.4,
      pose: { knee: 2, hipOut: 7, hipTurn: 10, ankle: -22 },
      place: { heelR: { on: floor, slides: true } },
    },
    { name: 'corpse', seconds: 1.6, ...arms, pose: { ...arms.pose, knee: 2, hipOut: 8, hipTurn: 36, ankle: -30 } },
  ],
  view: { around: 68, above: 34 },
};
