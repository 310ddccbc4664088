import { lyingLegCurl, type Motion, type Posture } from '../../motion';

const machine = lyingLegCurl();
const [x, y, z] = machine.knee;
const faceDown: Posture = {
  pose: {
    y: machine.hip[1],
    lean: 100,
    hipFlex: 23,
    neckFlex: -10,
    armRaise: 105,
    armPlane: 80,
    armTurn: 0,
    elbow: 80,
    pronate: 90,
  },
  place: { pelvis: { x: 0, z: 0 } },
};

export const motion: Motion = {
  props: [machine],
  always: {
    pose: { ankle: 0, hipTurn: 0 },
    place: {
      hand: { grip: machine.handle, thumb: [0, 0.5, 1] },
      chest: { on: machine.chestPad },
      thigh: { on: machine.thighPad },
      knee: { x, y, z },
      elbow: { x: 25 },
    },
  },
  keys: [
    { name: 'legs long', base: faceDown, pose: { knee: 8 } },
    { name: 'curled', pause: 0.3, pose: { knee: 118 } },
  ],
  view: { around: 108, above: 25 },
  formView: { around: 65, above: 12 },
};
