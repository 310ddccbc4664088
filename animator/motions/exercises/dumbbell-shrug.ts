import { dumbbells, type Motion } from '../../motion';
import { flatBack } from '../shared/leg-work';
import { shrugKeys, straightWrists, upperBody } from '../shared/pulls';

const weights = dumbbells({ weight: 'heavy' });

export const motion: Motion = {
  props: [weights],
  always: {
    pose: { ...flatBack, ...straightWrists, lean: 2, knee: 4, elbow: 4, neckFlex: 0, shoulderForward: 0 },
    place: { hand: { grip: weights.handle, thumb: 'forward', x: 27, z: 3 } },
  },
  keys: shrugKeys,
  view: { around: 165, above: 16, focus: upperBody },
  formView: { around: 28, above: 6 },
};
