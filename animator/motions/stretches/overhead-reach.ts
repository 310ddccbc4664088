import { standing, type Goal, type Motion, type Places } from '../../motion';
import { standingTall } from '../shared/standing-stretches';

/** The right hand is half a finger to one side, so that the fingers mesh. */
const laced = (goal: Goal): Places => ({
  handL: { ...goal, x: 7, points: 'in' },
  handR: { rides: 'handL', x: 1, y: -14, z: 0, points: 'in', faces: goal.faces },
});

export const motion: Motion = {
  always: standingTall,
  keys: [
    { name: 'standing', base: standing() },
    { name: 'fingers laced', seconds: 1.1, place: laced({ y: 102, z: 30, faces: 'down' }), hands: 'flat' },
    { name: 'palms forward', through: true, seconds: 1, place: laced({ y: 154, z: 58, faces: [0, 0.2, 1] }) },
    { name: 'palms to the ceiling', through: true, seconds: 0.9, place: laced({ y: 200, z: 25, faces: [0, 1, 0.3] }) },
    {
      name: 'pushing up',
      seconds: 1,
      pose: { elbow: 5, shrug: 8, upperFlex: -3 },
      place: laced({ z: 5, faces: 'up' }),
    },
  ],
  view: { around: 42, above: 10, focus: ['pelvis', 'handL', 'handR'] },
};
