import { standing, type Motion, type Places } from '../../motion';
import { standingTall } from '../shared/standing-stretches';

/** One palm is half a finger behind the other, so that the fingers mesh. */
const claspedAt = (y: number, z: number): Places => ({
  handL: { x: 0.6, y, z, faces: 'in', points: [0, -1, -0.5] },
  handR: { x: -0.6, y: y + 0.5, z: z - 0.9, faces: 'in', points: [0, -1, -0.5] },
});

export const motion: Motion = {
  always: standingTall,
  keys: [
    { name: 'standing', base: standing() },
    {
      name: 'reaching back',
      through: true,
      seconds: 0.8,
      pose: { armRaise: 36, armPlane: -62, armTurn: -50, elbow: 35 },
    },
    { name: 'hands clasped', seconds: 0.9, pause: 0.2, place: claspedAt(89, -18), hands: 'interlaced' },
    {
      name: 'chest lifted',
      seconds: 1.8,
      pose: { shoulderForward: -22, upperFlex: -8, elbow: 8 },
      place: claspedAt(90, -33),
    },
  ],
  view: { around: 68, above: 8, focus: ['head', 'pelvis', 'handL', 'handR'] },
};
