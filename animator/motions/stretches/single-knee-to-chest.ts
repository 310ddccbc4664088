import { skinOf, type Motion } from '../../motion';
import { lyingLong, shouldersDown } from '../shared/floor-stretches';

export const motion: Motion = {
  always: { pose: { ...shouldersDown, kneeR: 3 } },
  keys: [
    lyingLong,
    {
      name: 'knee rising',
      through: true,
      seconds: 1.3,
      pose: {
        hipFlexL: 88,
        hipOutL: 0,
        hipTurnL: 0,
        kneeL: 110,
        armRaise: 30,
        armPlane: 45,
        armTurn: -30,
        elbow: 50,
        pronate: 100,
      },
      place: { heelL: 'free', hand: 'free' },
    },
    {
      name: 'shin held',
      seconds: 1,
      pose: { lean: -94, lowerFlex: 6, hipFlexL: 122, hipOutL: -2, kneeL: 128, shoulderForward: 12 },
      place: { handL: { on: skinOf('shinL', [1, 0, 0.9], -9) }, handR: { on: skinOf('shinL', [-1, 0, 0.9], -13) } },
    },
    {
      name: 'knee drawn in',
      seconds: 1.6,
      pose: { lean: -99, lowerFlex: 11, hipFlexL: 136, hipOutL: 0, kneeL: 136, shoulderForward: 2 },
    },
  ],
  view: { around: 76, above: 16 },
};
