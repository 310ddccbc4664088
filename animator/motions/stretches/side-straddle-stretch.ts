import { skinOf, type Motion } from '../../motion';
import { hipsLevel, legsWide, straddling, wideMat } from '../shared/floor-stretches';

export const motion: Motion = {
  props: [wideMat(26)],
  always: { pose: { ...legsWide, ...hipsLevel, hipTurn: 0 } },
  keys: [
    { name: 'legs wide', base: straddling },
    {
      name: 'arm rising',
      through: true,
      seconds: 1.3,
      pose: {
        lean: 0,
        lowerSide: -5,
        upperSide: -4,
        armRaiseL: 92,
        armPlaneL: 25,
        armTurnL: 40,
        elbowL: 35,
        pronateL: 70,
        wristL: 0,
      },
      place: { handL: 'free', handR: { from: 'kneeR', x: 0, y: 14, z: 0, faces: 'down' } },
      hands: { L: 'prayer' },
    },
    {
      name: 'reaching over',
      seconds: 2.3,
      pose: {
        lean: 6,
        lowerFlex: 6,
        upperFlex: 0,
        lowerSide: -22,
        upperSide: -24,
        upperTwist: 6,
        neckSide: -4,
        armRaiseL: 172,
        armPlaneL: 22,
        armTurnL: 70,
        elbowL: 18,
      },
      place: { handR: { on: skinOf('shinR', 'forward', -2) } },
    },
  ],
  view: { around: 24, above: 20 },
};
