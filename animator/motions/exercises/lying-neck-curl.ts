import { lyingOnBack, type Motion } from '../../motion';

export const motion: Motion = {
  mat: true,
  keys: [
    { name: 'resting', base: lyingOnBack({ kneesBent: true }) },
    { name: 'nodding', seconds: 0.5, effort: 0.4, pose: { chinTuck: 10, neckFlex: 14 } },
    { name: 'head lifted', seconds: 1, pause: 0.3, pose: { chinTuck: 10, neckFlex: 38 }, place: { head: 'free' } },
  ],
  view: { around: 78, above: 22, focus: ['head', 'neck1', 'chest1', 'chest2'] },
  formView: { around: -75, above: 14 },
};
