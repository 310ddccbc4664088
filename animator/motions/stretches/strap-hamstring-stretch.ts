import { lyingOnBack, strap, type Motion, type Places } from '../../motion';
import { shouldersDown } from '../shared/floor-stretches';

const band = strap({ foot: 'L' });
const ends = (y: number, z: number): Places => ({
  handL: { grip: band.handle, x: 19, y, z, faces: 'in' },
  handR: { grip: band.handle, x: -4, y, z, faces: 'in' },
});

export const motion: Motion = {
  props: [band],
  always: { pose: { ...shouldersDown, lean: -90, kneeR: 3, hipOutL: 0, hipTurnL: 0, wrist: 0 } },
  keys: [
    {
      name: 'strap round the foot',
      base: lyingOnBack(),
      pose: { hipFlexL: 92, kneeL: 88, ankleL: 0, armRaise: 38, armPlane: 90 },
      place: { heelL: 'free', ...ends(50, -8) },
    },
    { name: 'leg straight', seconds: 1.6, pose: { hipFlexL: 58, kneeL: 3 }, place: ends(50, -6) },
    { name: 'leg raised', seconds: 2.1, pose: { hipFlexL: 84, kneeL: 3, ankleL: 6 }, place: ends(50, -26) },
  ],
  view: { around: 70, above: 14 },
};
