import { block, floor, mat, type Goal, type Motion } from '../../motion';
import { halfKneeling, hipsLevel } from '../shared/floor-stretches';

const blocks = [29, -29].map((x) => block({ at: [x, 6], stand: 'middle' }));
const backKnee = (z: number): Goal => ({ on: floor, slides: true, x: -9, z });

export const motion: Motion = {
  props: [...blocks, mat({ at: [0, -6], length: 210, width: 72 })],
  range: 'advanced',
  exit: true,
  lit: { 'hip-flexors': 'R', quads: 'R', adductors: 'both' },
  always: { pose: { ...hipsLevel, hipOut: 0, hipTurn: 0, kneeL: 3 } },
  keys: [
    {
      name: 'half split',
      base: halfKneeling({ z: -33 }),
      pause: 0.6,
      pose: { lean: 54, lowerFlex: 8, neckFlex: -10, ankleL: 5, armRaise: 58, armPlane: 75, elbow: 8, pronate: 150 },
      place: {
        heelL: { on: floor, slides: true },
        kneeR: backKnee(-33),
        instepR: { on: floor, slides: true },
        pelvis: { x: 0, z: -33 },
        hand: { on: blocks[0].top, x: 29, z: 5, points: 'forward' },
      },
    },
    {
      name: 'split',
      seconds: 4,
      pose: { lean: 32, lowerFlex: -21, upperFlex: -7, neckFlex: 2, elbow: 22, ankleL: -5 },
      place: { kneeR: backKnee(-43), pelvis: { x: 0, y: 24, z: -5 } },
    },
  ],
  view: { around: -56, above: 14 },
};
