import { dumbbells, floor, lyingOnSide, type Motion } from '../../motion';

const weight = dumbbells({ side: 'L', weight: 'light' });
const headOnArm = {
  armRaiseR: 162,
  armPlaneR: 58,
  armTurnR: 35,
  elbowR: 14,
  pronateR: 90,
  shrugR: 14,
  shoulderForwardR: -8,
  neckSide: -22,
};
const elbowOnWaist = { armRaiseL: 6, armPlaneL: 40, elbowL: 90, pronateL: 88, wristL: 0 };

export const motion: Motion = {
  props: [weight],
  mat: true,
  lit: 'L',
  always: { pose: { ...headOnArm, ...elbowOnWaist, lean: 0, roll: 0, lowerTwist: 0, upperTwist: 0 } },
  keys: [
    {
      name: 'at the stomach',
      base: lyingOnSide(),
      pose: { armTurnL: -42, hipFlex: 40, knee: 75, hipOutL: -6, hipTurnL: 6 },
      place: { handL: { grip: weight.handle }, wristR: 'free', forearmR: { on: floor } },
    },
    { name: 'turned up', pause: 0.3, pose: { armTurnL: 72 } },
  ],
  view: { around: -150, above: 50, focus: ['head', 'lumbar1', 'chest2', 'handL'] },
  formView: { around: -35, above: 20 },
};
