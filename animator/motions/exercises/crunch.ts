import { floor, lyingOnBack, type Motion } from '../../motion';
import { fingersBehindEars, midriff } from '../shared/trunk-work';

export const motion: Motion = {
  mat: true,
  always: fingersBehindEars,
  keys: [
    { name: 'lying', base: lyingOnBack({ kneesBent: true }), pose: { elbow: 135, armTurn: 60 } },
    {
      name: 'shoulder blades lifted',
      seconds: 1,
      pause: 0.35,
      pose: { lean: -96, lowerFlex: 14, upperFlex: 30, neckFlex: 10 },
      place: { upperBack: 'free', head: 'free', waist: { on: floor } },
    },
  ],
  view: { around: 62, above: 48, focus: [...midriff, 'armL', 'armR'] },
  formView: { around: 88, above: 10 },
};
