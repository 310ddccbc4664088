import { floor, heading, type Motion } from '../../motion';
import { highPlank, sidePlank } from '../shared/face-down';

export const motion: Motion = {
  range: 'advanced',
  exit: true,
  lit: { abs: 'both', 'hip-flexors': 'both', glutes: 'both', 'middle-chest': 'both' },
  view: { around: -84, above: 12 },
  keys: [
    {
      ...highPlank,
      ...sidePlank,
      name: 'side plank',
      place: { ...sidePlank.place, handL: { on: floor, x: 21, z: 56, points: heading(35) }, handR: 'free' },
    },
    {
      name: 'top leg lifted',
      through: true,
      seconds: 1.1,
      pose: { roll: -105, kneeL: 2, elbowL: 4, hipFlexR: -5, hipOutR: 10, kneeR: 60 },
    },
    {
      name: 'foot behind',
      seconds: 1.4,
      pose: { roll: -140, kneeL: 2, elbowL: 4, kneeR: 90, toesR: 35, armRaiseR: 100, armPlaneR: 50 },
      place: { ballR: { on: floor, x: 44, z: -38, points: heading(185) }, pelvis: { x: 18, y: 48 } },
    },
    {
      name: 'wild thing',
      seconds: 2.2,
      pose: {
        ...{
          roll: -155,
          lowerFlex: -28,
          upperFlex: -26,
          upperTwist: 20,
          neckFlex: -32,
          toesR: 45,
          kneeL: 2,
          elbowL: 4,
        },
        ...{ armRaiseR: 170, armPlaneR: 75, elbowR: 24, pronateR: 90 },
      },
      place: { pelvis: { x: 12, y: 66 } },
      hands: { R: 'relaxed' },
    },
  ],
};
