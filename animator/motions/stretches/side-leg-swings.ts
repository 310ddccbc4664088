import { floor, wall, type Motion } from '../../motion';
import { facingWall } from '../shared/standing-stretches';

const support = wall({ side: 'front', distance: 68, width: 190, at: [25, 0] });

export const motion: Motion = {
  props: [support],
  always: { pose: { turn: 0, roll: 0, lean: 8, neckFlex: -5, kneeL: 6, kneeR: 5, hipTurnL: 0, ankleL: 2 } },
  keys: [
    {
      name: 'across',
      base: facingWall(support, { height: 136 }),
      pause: 0,
      effort: 0.8,
      pose: { tilt: 3, lowerSide: -3, hipFlexL: 33, hipOutL: -25 },
      place: { footL: 'free', footR: { on: floor, x: -5, z: 0, points: 'forward' }, pelvis: { x: 0, z: 2 } },
    },
    {
      name: 'under the hip',
      through: true,
      seconds: 0.4,
      effort: 0.4,
      pose: { tilt: -3, lowerSide: 3, hipFlexL: 28, hipOutL: 6 },
      place: { pelvis: { x: -2, z: 2 } },
    },
    {
      name: 'out to the side',
      seconds: 0.47,
      pause: 0,
      effort: 1,
      pose: { tilt: -11, lowerSide: 10, hipFlexL: 22, hipOutL: 38 },
      place: { pelvis: { x: -4, z: 2 } },
    },
  ],
  view: { around: -156, above: 8 },
};
