import { skinOf, type Motion, type Places } from '../../motion';
import { feetTogether } from '../shared/standing-poses';

/** Placed by wrists and fingertips, so that the joined palms turn with the chest. */
const palmsTogether: Places = {
  wrist: { rides: 'chest', x: 1.4, y: -3, z: 21 },
  fingertips: { rides: 'chest', x: 0.1, y: 13, z: 26 },
  elbow: { rides: 'chest', x: 27.5 },
};

export const motion: Motion = {
  range: 'advanced',
  lit: 'both',
  view: { around: 68, above: 10 },
  always: { pose: { turn: 0, tilt: 0 }, place: palmsTogether, hands: 'prayer' },
  keys: [
    {
      name: 'palms together',
      base: feetTogether(),
      pose: { lean: 0, armRaise: 30, armPlane: 50, armTurn: -60, elbow: 118 },
      place: { hand: { faces: 'in' } },
    },
    { name: 'chair', seconds: 1.6, pose: { lean: 40, knee: 78, ankle: 27, neckFlex: -10 } },
    {
      name: 'turning',
      through: true,
      seconds: 1.4,
      pose: { knee: 82, lean: 50, lowerFlex: 10, lowerTwist: 18, upperTwist: 52, neckTwist: 10 },
    },
    {
      name: 'elbow hooked',
      seconds: 1.3,
      pose: { knee: 88, lean: 64, lowerFlex: 16, lowerTwist: 20, upperTwist: 56, neckTwist: 35, neckFlex: 0 },
      place: { elbowR: { on: skinOf('kneeL', 'out', -4) }, kneeL: { x: 7 }, forearmL: { points: [0.15, -1, 0.3] } },
    },
  ],
};
