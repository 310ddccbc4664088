import { cableTower, standing, type Motion } from '../../motion';
import { idleRightArm, standingStill } from '../shared/shoulder-raises';

const cable = cableTower({ height: 114, from: [-72, 32] });

export const motion: Motion = {
  props: [cable],
  lit: 'L',
  always: {
    pose: { ...standingStill, x: 0, armRaiseL: 10, armPlaneL: 35, elbowL: 88, pronateL: 88, wristL: 0 },
    place: { handL: { grip: cable.handle }, ...idleRightArm },
  },
  keys: [
    { name: 'across the stomach', base: standing({ x: 14 }), pose: { armTurnL: -55 } },
    { name: 'turned out', pause: 0.3, pose: { armTurnL: 45, elbowL: 83, shoulderForwardL: -4 } },
  ],
  view: { around: 118, above: 30 },
  formView: { around: 12, above: 14 },
};
