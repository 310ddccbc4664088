import { cableTower, splitStance, type Motion } from '../../motion';
import { firmWrists, upperBody } from '../shared/arm-work';

const tower = cableTower({ attachment: 'rope', height: 195, from: [0, -62] });

export const motion: Motion = {
  props: [tower],
  braced: true,
  always: {
    pose: {
      ...firmWrists,
      turn: 0,
      tilt: 0,
      roll: 0,
      lean: 40,
      lowerFlex: 0,
      upperFlex: -2,
      neckFlex: 4,
      kneeR: 8,
      pronate: 90,
    },
    place: { pelvis: { x: 0, z: 9, y: 85 }, hand: { grip: tower.handle }, arm: { points: [0.03, 0.57, 0.82] } },
  },
  keys: [
    {
      name: 'hands behind the head',
      base: splitStance({ front: 32, back: -42, flat: false }),
      pose: { armRaise: 160, armPlane: 85, armTurn: -10, elbow: 118 },
      place: { hand: { x: 8 } },
    },
    { name: 'arms straight', pause: 0.25, pose: { elbow: 8 }, place: { hand: { x: 16 } } },
  ],
  view: { around: 62, above: 2, focus: upperBody },
  formView: { around: -66, above: 6 },
};
