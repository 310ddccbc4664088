import { adjustableBench, barbell, sittingOn, type Motion } from '../../motion';
import { forearms, forearmsOnThighs } from '../shared/arm-work';

const bench = adjustableBench();
const bar = barbell({ plates: 'small' });

export const motion: Motion = {
  props: [bench, bar],
  always: forearmsOnThighs({ grip: bar.handle, thumb: 'out' }),
  keys: [
    {
      name: 'wrists open',
      base: sittingOn(bench, { feet: [17, 44] }),
      pose: { armRaise: 32, armPlane: 90, armTurn: 0, elbow: 85, pronate: 0, wrist: -48 },
    },
    { name: 'curled', pause: 0.3, pose: { wrist: 60 } },
  ],
  view: { around: 55, above: 24, focus: forearms },
  formView: { around: -52, above: 12 },
};
