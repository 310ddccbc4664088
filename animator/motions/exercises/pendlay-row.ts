import { barbell, standing, type Motion } from '../../motion';
import { flatBack } from '../shared/leg-work';
import { bladesSpread, bladesTogether, straightWrists } from '../shared/pulls';

const bar = barbell();

export const motion: Motion = {
  props: [bar],
  always: {
    pose: { ...flatBack, ...straightWrists, lean: 85, neckFlex: -6 },
    place: { hand: { grip: bar.handle, thumb: 'in' }, pelvis: { y: 82, z: -27 }, chest: { y: 85.5 } },
  },
  keys: [
    {
      name: 'bar on the floor',
      base: standing({ x: 15, toesOut: 10 }),
      pause: 0.9,
      pose: { ...bladesSpread, knee: 48, armRaise: 78, armPlane: 75 },
      place: { hand: { x: 33, y: bar.floorHeight, z: 11 } },
    },
    // The first 50° of elbow flexion raises the bar only 8 cm. Without this key, interpolation lifts the trunk.
    {
      name: 'off the floor',
      through: true,
      seconds: 0.25,
      pose: { shoulderForward: 5, elbow: 50, armRaise: 54, armPlane: 56 },
      place: { hand: { y: 30.5, z: 11 } },
    },
    {
      name: 'past the knees',
      through: true,
      seconds: 0.25,
      pose: { shoulderForward: -4, elbow: 98, armRaise: 42, armPlane: 10 },
      place: { hand: { y: 48, z: 11 } },
    },
    {
      name: 'bar at the chest',
      seconds: 0.5,
      pose: { ...bladesTogether, armRaise: 62, armPlane: -38 },
      place: { hand: { y: 72, z: 8 } },
    },
  ],
  view: { around: 55, above: 48 },
  formView: { around: 114, above: 22 },
};
