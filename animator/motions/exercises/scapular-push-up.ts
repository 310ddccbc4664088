import { plank, type Motion } from '../../motion';
import { straightBody } from '../shared/push-ups';

export const motion: Motion = {
  always: { pose: { ...straightBody, elbow: 2 } },
  keys: [
    { name: 'blades together', base: plank({ handX: 19 }), pose: { shoulderForward: -20, upperFlex: -3, hipFlex: 6 } },
    { name: 'blades spread', pause: 0.4, pose: { shoulderForward: 20, upperFlex: 6, neckFlex: -7 } },
  ],
  view: { around: 105, above: 16, focus: ['head', 'chest1', 'chest2', 'lumbar2', 'armL', 'armR', 'handL', 'handR'] },
  formView: { around: -80, above: 8 },
};
