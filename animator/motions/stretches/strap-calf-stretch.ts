import { floor, heading, sittingOnFloor, strap, type Motion, type Places } from '../../motion';
import { hipsLevel } from '../shared/floor-stretches';

const band = strap({ foot: 'L' });
const ends = (y: number, z: number): Places => ({
  handL: { grip: band.handle, thumb: 'up', x: 17, y, z },
  handR: { grip: band.handle, thumb: 'up', x: -5, y, z },
});

export const motion: Motion = {
  props: [band],
  always: {
    pose: { ...hipsLevel, lowerSide: 0, upperSide: 0, kneeL: 2, hipTurnL: 0, hipOutL: 0, wrist: 0 },
    place: { kneeR: { x: -28 } },
  },
  keys: [
    {
      name: 'strap round the foot',
      base: sittingOnFloor(),
      pause: 0.5,
      pose: { lean: -8, lowerFlex: 16, upperFlex: 8, neckFlex: 8, ankleL: -28, kneeR: 100 },
      place: { footR: { on: floor, x: -24, z: 56, points: heading(-8) }, ...ends(38, 48) },
    },
    {
      name: 'toes pulled back',
      seconds: 2.5,
      pose: { lean: -5, lowerFlex: 6, upperFlex: -2, neckFlex: 4, ankleL: 22, shoulderForward: -8 },
      place: ends(38, 37),
    },
  ],
  view: { around: 82, above: 10 },
};
