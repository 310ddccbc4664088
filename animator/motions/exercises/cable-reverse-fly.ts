import { cableCrossover, standing, type Motion } from '../../motion';
import { softArms } from '../shared/flies';
import { standingStill } from '../shared/shoulder-raises';

const cables = cableCrossover({ height: 148, from: [55, 115], crossed: true });

export const motion: Motion = {
  props: [cables],
  always: { pose: { ...standingStill, ...softArms, elbow: 32, shrug: -4 }, place: { hand: { grip: cables.handle } } },
  keys: [
    {
      name: 'ahead',
      base: standing({ x: 15 }),
      pose: { armRaise: 88, armPlane: 82, armTurn: -80, shoulderForward: 4 },
    },
    { name: 'a T', pause: 0.25, pose: { armRaise: 84, armPlane: -10, armTurn: 18, shoulderForward: -10 } },
  ],
  view: { around: 160, above: 28, focus: ['head', 'lumbar1', 'handL', 'handR'] },
  formView: { around: -118, above: 14 },
};
