import { barbell, squatRack, standing, type Motion } from '../../motion';

const bar = barbell({ plates: 'medium' });

export const motion: Motion = {
  props: [bar, squatRack({ at: [0, 42], turn: 180 })],
  always: {
    hands: 'cup',
    pose: {
      lowerFlex: 0,
      upperFlex: -6,
      shoulderForward: 18,
      shrug: 0,
      armPlane: 80,
      armTurn: 45,
      pronate: 150,
      elbow: 141,
      wrist: -80,
    },
    place: { hand: { grip: bar.handle, thumb: 'in', rides: 'chest', x: 29, y: 18, z: 6 } },
  },
  keys: [
    {
      name: 'standing',
      base: standing({ x: 19, toesOut: 20 }),
      pose: { lean: 1, knee: 4, armRaise: 82, neckFlex: 0 },
      place: { pelvis: { z: 3 } },
    },
    {
      name: 'bottom',
      pose: { lean: 25, upperFlex: -11, armRaise: 102, shoulderForward: 24, neckFlex: -10 },
      place: { pelvis: { y: 41 }, knee: { x: 28, z: 24 }, hand: { y: 19 } },
    },
  ],
  view: { around: -56, above: 10 },
  formView: { around: 124, above: 8 },
};
