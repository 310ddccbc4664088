import { lyingOnBack, type Motion } from '../../motion';
import { squareHips } from '../shared/leg-work';
import { armsCrossed } from '../shared/trunk-work';

export const motion: Motion = {
  mat: true,
  always: { pose: { ...armsCrossed.pose, ...squareHips }, place: { ...armsCrossed.place, knee: { x: 11 } } },
  keys: [
    { name: 'lying', base: lyingOnBack({ kneesBent: true, feet: 60 }), pose: { elbow: 125, pronate: 60 } },
    {
      name: 'peeling up',
      through: true,
      seconds: 0.7,
      effort: 0.8,
      pose: { lean: -90, lowerFlex: 22, upperFlex: 28, neckFlex: 20 },
      place: { upperBack: 'free', head: 'free' },
    },
    { name: 'sitting', seconds: 0.9, pose: { lean: -26, lowerFlex: 24, upperFlex: 12, neckFlex: 0 } },
  ],
  view: { around: 58, above: 36 },
  formView: { around: 90, above: 8 },
};
