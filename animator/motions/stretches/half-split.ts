import { floor, mat, type Motion, type Places } from '../../motion';
import { halfKneeling, hipsLevel } from '../shared/floor-stretches';

const heelOut: Places = { heelL: { on: floor, x: 10, z: 76 }, pelvis: { x: 0, z: 0 } };

export const motion: Motion = {
  props: [mat({ at: [4, 12] })],
  always: { pose: { ...hipsLevel, hipTurnL: 0 } },
  keys: [
    { name: 'on one knee', base: halfKneeling(), pose: { lean: 0 }, place: { pelvis: { x: 0, z: 2 } } },
    { name: 'leg straight', seconds: 1.5, effort: 0.3, pose: { lean: 4, kneeL: 6, ankleL: 5 }, place: heelOut },
    {
      name: 'hinged forward',
      seconds: 2.3,
      pose: {
        lean: 50,
        lowerFlex: 15,
        upperFlex: 4,
        neckFlex: -10,
        kneeL: 6,
        ankleL: 12,
        armRaise: 75,
        armPlane: 85,
        elbow: 6,
        pronate: 120,
        wrist: 0,
      },
      place: { fingertipsL: { on: floor, x: 26, z: 52 }, fingertipsR: { on: floor, x: -16, z: 52 } },
      hands: 'cup',
    },
  ],
  view: { around: 98, above: 8 },
};
