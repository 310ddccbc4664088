import { lyingOnBack, skinOf, type Motion } from '../../motion';
import { shouldersDown } from '../shared/floor-stretches';

export const motion: Motion = {
  always: {
    pose: { ...shouldersDown, lean: -92, hipFlexL: 98, hipOutL: -2, hipTurnL: 0, ankleL: -15, shoulderForward: 14 },
  },
  keys: [
    {
      name: 'knee bent',
      base: lyingOnBack({ kneesBent: true }),
      pose: { kneeL: 105, armRaise: 30, armPlane: 90 },
      place: {
        footL: 'free',
        handL: { on: skinOf('thighL', [1, 0, -0.8], 0) },
        handR: { on: skinOf('thighL', [-1, 0, -0.6], 2) },
      },
    },
    { name: 'knee straight', seconds: 1.6, pause: 0.4, pose: { kneeL: 12 } },
  ],
  view: { around: 70, above: 16 },
};
