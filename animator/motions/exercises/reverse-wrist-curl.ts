import { adjustableBench, dumbbells, sittingOn, type Motion } from '../../motion';
import { forearms, forearmsOnThighs } from '../shared/arm-work';

const bench = adjustableBench();
const weights = dumbbells({ weight: 'light' });

export const motion: Motion = {
  props: [bench, weights],
  always: forearmsOnThighs({ grip: weights.handle, thumb: 'in' }),
  keys: [
    {
      name: 'hands hanging',
      base: sittingOn(bench, { feet: [17, 44] }),
      pose: { armRaise: 32, armPlane: 90, armTurn: 0, elbow: 85, pronate: 178, wrist: 48 },
    },
    { name: 'knuckles up', pause: 0.3, pose: { wrist: -58 } },
  ],
  view: { around: 68, above: 20, focus: forearms },
  formView: { around: -52, above: 10 },
};
