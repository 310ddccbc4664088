import { floor, type Motion } from '../../motion';
import { highPlank, sidePlank, straightBody } from '../shared/face-down';

export const motion: Motion = {
  view: { around: -80, above: 6 },
  keys: [
    highPlank,
    {
      name: 'weight on the left',
      through: true,
      seconds: 0.8,
      pose: { ...straightBody, roll: -6, elbowL: 4 },
      place: { chest: { x: 8 }, pelvis: { x: 6 } },
    },
    {
      name: 'rolling',
      through: true,
      seconds: 1.3,
      pose: {
        ...straightBody,
        roll: -58,
        elbowL: 4,
        armRaiseR: 55,
        armPlaneR: 45,
        elbowR: 45,
        toes: 25,
        pronateR: 100,
        wristR: 0,
      },
      place: { handR: 'free', instepL: { on: floor, x: 7 }, instepR: { on: floor, x: -6 } },
    },
    { name: 'side plank', seconds: 1.8, ...sidePlank },
  ],
};
