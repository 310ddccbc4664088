import { skinOf, standing, type Motion } from '../../motion';
import { standingTall } from '../shared/standing-stretches';

export const motion: Motion = {
  // The other hand draws the arm further across than it goes by itself.
  range: 'advanced',
  always: standingTall,
  keys: [
    { name: 'standing', base: standing() },
    {
      name: 'arm forward',
      through: true,
      seconds: 0.9,
      pose: { armRaiseL: 68, armPlaneL: 92, armTurnL: -25, elbowL: 8 },
    },
    {
      name: 'arm across',
      through: true,
      seconds: 0.6,
      pose: {
        ...{ armRaiseL: 84, armPlaneL: 116, armTurnL: -40, elbowL: 6 },
        ...{ armRaiseR: 30, armPlaneR: 80, armTurnR: -25, elbowR: 75, pronateR: 30 },
      },
    },
    {
      name: 'holding the arm',
      seconds: 0.8,
      pose: { armRaiseL: 84, armPlaneL: 126, armTurnL: -50, elbowL: 6 },
      place: { handR: { on: skinOf('armL', [1, 0, -1.1], 10) } },
    },
    {
      name: 'drawn in',
      seconds: 1.4,
      pose: { armRaiseL: 84, armPlaneL: 145, armTurnL: -50, elbowL: 8, shrugL: -6, shoulderForwardL: 24 },
    },
  ],
  view: { around: 30, above: 12, focus: ['head', 'lumbar2', 'armL', 'armR', 'handL'] },
};
