import { plank, type Motion } from '../../motion';
import { pushUp, straightBody } from '../shared/push-ups';

export const motion: Motion = {
  always: { pose: straightBody },
  keys: pushUp(plank({ hands: 49, handX: 30 }), 21, [46, 76]),
  view: { around: 35, above: 2 },
  formView: { around: 88, above: 8 },
};
