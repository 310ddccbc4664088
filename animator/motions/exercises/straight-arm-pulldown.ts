import { cableTower, standing, type Motion } from '../../motion';
import { flatBack } from '../shared/leg-work';
import { bladesDown, straightWrists, upperBody } from '../shared/pulls';

const tower = cableTower({ attachment: 'bar', height: 212, from: [0, 112] });

export const motion: Motion = {
  props: [tower],
  always: {
    pose: { ...flatBack, ...straightWrists, lean: 30, knee: 20, elbow: 12 },
    place: { hand: { grip: tower.handle, thumb: 'in', x: 21 }, pelvis: { z: -13 } },
  },
  keys: [
    { name: 'arms along the cable', base: standing({ x: 14 }), pose: { armRaise: 152, armPlane: 85, shrug: 6 } },
    { name: 'arms ahead', through: true, seconds: 0.75, pose: { armRaise: 82, armPlane: 82, shrug: 0 } },
    {
      name: 'bar at the thighs',
      seconds: 0.75,
      pose: { ...bladesDown, armRaise: 18, armPlane: 60 },
      place: { hand: { z: 10 } },
    },
  ],
  view: { around: 140, above: 14, focus: upperBody },
  formView: { around: 100, above: 6 },
};
