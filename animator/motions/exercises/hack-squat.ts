import { hackSquat, type Motion } from '../../motion';

const machine = hackSquat();
const [x, y, z] = machine.foot;
const onTheSled = { y: machine.start[1], z: machine.start[2], lean: -35, hipFlex: 30 };

export const motion: Motion = {
  props: [machine],
  braced: true,
  always: {
    pose: { neckFlex: 6 },
    place: {
      foot: { on: machine.plate, x: x + 2, y, z, points: [0.2, 0.47, 0.88] },
      pelvis: { on: machine.back },
      chest: { on: machine.back },
      hand: { grip: machine.handle, thumb: [0, 0.5, -1], rides: 'chest', y: 8 },
      elbow: { rides: 'chest', x: 25 },
    },
  },
  keys: [
    {
      name: 'legs long',
      base: { pose: { ...onTheSled, armRaise: 35, armPlane: 70, elbow: 128, pronate: 90 } },
      pose: { knee: 12 },
    },
    { name: 'bottom', pose: { knee: 105 }, place: { knee: { x: 22 } } },
  ],
  view: { around: -34, above: 38 },
  formView: { around: 85, above: 10 },
};
