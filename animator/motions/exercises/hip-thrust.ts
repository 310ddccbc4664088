import { adjustableBench, barbell, floor, heading, type Motion } from '../../motion';

const bench = adjustableBench({ at: [20, -44], turn: 90 });
const bar = barbell({ plates: 'small', hipPad: true });

export const motion: Motion = {
  props: [bench, bar],
  always: {
    pose: { lowerFlex: 2, upperFlex: 3, wrist: 0 },
    place: {
      chest: { on: bench.back, slides: true },
      knee: { x: 18 },
      hand: { grip: bar.handle, thumb: 'in', rides: 'pelvis', x: 42 },
    },
  },
  keys: [
    {
      name: 'hips low',
      base: {
        pose: { y: 25, hipFlex: 85, knee: 115, armRaise: 50, armPlane: 0, armTurn: -50, elbow: 80, pronate: 130 },
      },
      pose: { lean: -44, neckFlex: 14 },
      place: {
        pelvis: { x: 0, z: -2 },
        foot: { on: floor, x: 17, z: 42, points: heading(10) },
        hand: { y: 10, z: 14.5 },
        elbow: { y: 50 },
      },
    },
    {
      name: 'hips high',
      pause: 0.4,
      pose: { lean: -90, neckFlex: 42 },
      place: { pelvis: { x: 0, z: 0 }, hand: { y: 3, z: 12.5 }, elbow: { y: 51 } },
    },
  ],
  formView: { around: -108, above: 30 },
  view: { around: 76, above: 4 },
};
