import { sittingOnFloor, skinOf, type Motion } from '../../motion';

const longSpine = { lowerFlex: 6, upperFlex: -2, neckFlex: 18 };

export const motion: Motion = {
  always: { pose: { hipOut: -2, hipTurn: 0 } },
  keys: [
    {
      name: 'sitting',
      base: sittingOnFloor({ kneesBent: true }),
      pose: { lowerFlex: 12, pronate: 80 },
      place: { hand: { on: skinOf('thigh', [1, 0, -0.3], 8) } },
    },
    { name: 'leaning back', seconds: 1, pose: { ...longSpine, lean: -33 } },
    {
      name: 'shins level',
      seconds: 1.4,
      pose: { ...longSpine, lean: -39, hipFlex: 104, knee: 56, ankle: -35 },
      place: { foot: 'free' },
    },
    {
      name: 'boat',
      seconds: 1.8,
      pose: {
        ...longSpine,
        lean: -39,
        hipFlex: 99,
        knee: 2,
        armRaise: 56,
        armPlane: 85,
        armTurn: 0,
        elbow: 3,
        pronate: 90,
      },
      place: { hand: 'free' },
      hands: 'prayer',
    },
  ],
  view: { around: 76, above: 16 },
};
