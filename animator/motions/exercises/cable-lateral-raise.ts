import { cableTower, standing, type Motion } from '../../motion';
import { idleRightArm, standingStill } from '../shared/shoulder-raises';

const cable = cableTower({ height: 14, from: [-70, 22] });

export const motion: Motion = {
  props: [cable],
  lit: 'L',
  always: {
    pose: { ...standingStill, x: 0, elbowL: 16, pronateL: 80, wristL: 0 },
    place: { handL: { grip: cable.handle }, ...idleRightArm },
  },
  keys: [
    { name: 'in front of the thigh', base: standing({ x: 15 }), pose: { armRaiseL: 12, armPlaneL: 95, armTurnL: -40 } },
    { name: 'shoulder height', pause: 0.25, pose: { armRaiseL: 92, armPlaneL: 14, armTurnL: -12, shrugL: -5 } },
  ],
  view: { around: 24, above: 10 },
  formView: { around: -12, above: 6 },
};
