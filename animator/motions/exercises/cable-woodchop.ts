import { cableTower, floor, heading, standing, type Motion, type Places } from '../../motion';
import { straightWrists } from '../shared/pulls';

const tower = cableTower({ attachment: 'sharedHandle', height: 210, from: [-92, 108] });

const handsAt = (y: number, z: number): Places => ({ hand: { grip: tower.handle, rides: 'chest', x: 3.5, y, z } });

export const motion: Motion = {
  props: [tower],
  always: { pose: { ...straightWrists, elbow: 14, pronate: 85, shoulderForward: 10, lowerFlex: 0 } },
  keys: [
    {
      name: 'reaching up',
      base: standing({ x: 28, toesOut: 14 }),
      pose: { turn: -14, lowerTwist: -7, upperTwist: -28, knee: 14, armRaise: 120, armPlane: 105 },
      place: handsAt(44, 52),
    },
    {
      name: 'across the chest',
      through: true,
      seconds: 0.7,
      pose: { turn: 6, lean: 6, lowerTwist: 0, upperTwist: 0, kneeL: 22, toesR: 14 },
      place: { ...handsAt(6, 63), ballR: { on: floor, slides: true, x: -31, z: 13, points: heading(8) } },
    },
    {
      name: 'at the far hip',
      seconds: 0.75,
      pose: { turn: 25, lean: 14, lowerTwist: 6, upperTwist: 21, upperFlex: 8, kneeL: 28, toesR: 34, hipTurnR: -8 },
      place: {
        ...handsAt(-32, 48),
        pelvis: { x: 4, z: 0 },
        kneeL: { x: 24 },
        ballR: { on: floor, slides: true, x: -31, z: 13, points: heading(42) },
      },
    },
  ],
  view: { around: -4, above: 6 },
  formView: { around: 44, above: 10 },
};
