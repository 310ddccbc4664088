import { skinOf, standing, type Motion } from '../../motion';

export const motion: Motion = {
  keys: [
    { name: 'standing', base: standing() },
    { name: 'arm rising', through: true, seconds: 0.9, pose: { armRaiseR: 90, armPlaneR: 50, elbowR: 80 } },
    {
      name: 'hand on the head',
      seconds: 1.1,
      pose: { neckSide: -4, neckTwist: 0, neckFlex: 0 },
      place: { handR: { on: skinOf('head', [0.7, 1, 0]), points: [1, -0.6, 0] } },
    },
    {
      name: 'ear to shoulder',
      seconds: 1.8,
      pose: { neckSide: -36, neckTwist: 0, neckFlex: 0, shrugL: -7, shrugR: -8 },
    },
  ],
  view: { around: 20, focus: ['head', 'chest1', 'chest2', 'forearmR', 'handR'] },
};
