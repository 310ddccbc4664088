import { barbell, type Motion } from '../../motion';
import { flatBack } from '../shared/leg-work';
import { shrugKeys, straightWrists, upperBody } from '../shared/pulls';

const bar = barbell({ plates: 'medium' });

export const motion: Motion = {
  props: [bar],
  always: {
    pose: { ...flatBack, ...straightWrists, lean: 3, knee: 4, elbow: 3, neckFlex: 0, shoulderForward: 0 },
    place: { hand: { grip: bar.handle, thumb: 'in', x: 25, z: 13 }, pelvis: { z: 1 } },
  },
  keys: shrugKeys,
  view: { around: 165, above: 16, focus: upperBody },
  formView: { around: 25, above: 6 },
};
