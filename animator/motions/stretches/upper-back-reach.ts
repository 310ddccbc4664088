import { type Motion, type Places } from '../../motion';
import { seat, sittingTall, tallBack } from '../shared/chair-stretches';

/** One palm is half a finger above the other, so that the fingers mesh. */
const claspedAt = (y: number, z: number): Places => ({
  handL: { x: 0.6, y, z, faces: 'in', points: 'forward' },
  handR: { x: -0.6, y: y - 1, z, faces: 'in', points: 'forward' },
});

export const motion: Motion = {
  props: [seat],
  keys: [
    sittingTall,
    {
      name: 'hands lifting',
      through: true,
      seconds: 0.7,
      effort: 0,
      pose: { ...tallBack, pronate: 100, wrist: -10 },
      place: { hand: 'free', wrist: { x: 12, y: 90, z: 36 } },
    },
    {
      name: 'hands clasped',
      seconds: 0.7,
      effort: 0.1,
      pause: 0.1,
      pose: tallBack,
      place: claspedAt(102, 55),
      hands: 'interlaced',
    },
    {
      name: 'back rounded',
      seconds: 1.9,
      effort: 1,
      pose: { lean: -8, lowerFlex: 10, upperFlex: 30, neckFlex: 32, shoulderForward: 24, shrug: -4, elbow: 8 },
      place: claspedAt(100, 72),
    },
  ],
  view: { around: 118, above: 24 },
};
