// The part of the sun salutation from plank to downward dog, which is the same whichever leg leads.
import { floor, type Key } from '../../motion';
import { breathing } from './breath';
import { chestAndChinDown, cobraLift, dogShape, createLegsFlatPosture } from './face-down';
import { toesBack } from './salutation-steps';

const cobraLegs = createLegsFlatPosture(-29);

export const downToTheMatAndUp: Key[] = [
  ...breathing(
    1,
    0,
    {
      name: 'knees down',
      through: true,
      seconds: 1.6,
      pose: { lean: 78, elbow: 14, lowerFlex: -8, ankle: 20 },
      place: { knee: { on: floor }, pelvis: { x: 0, z: -45 } },
    },
    { name: 'knees-chest-chin', seconds: 2.6, ...chestAndChinDown },
  ),
  ...breathing(
    0,
    1,
    {
      name: 'gliding forward',
      through: true,
      seconds: 1.4,
      pose: { lean: 106, lowerFlex: -24, upperFlex: -14, neckFlex: -24, ankle: -32, toes: 65 },
      place: {
        chest: 'free',
        chin: 'free',
        ankle: { x: 8, y: 13 },
        pelvis: { x: 0, y: 17 },
        head: { x: 0 },
        elbow: { x: 25 },
      },
    },
    {
      name: 'cobra',
      seconds: 2,
      pose: { ...cobraLift, ...cobraLegs.pose },
      place: { ...cobraLegs.place, knee: 'free', instep: { on: floor, x: 8 }, elbow: { x: 24 } },
    },
  ),
  ...breathing(
    1,
    0,
    {
      name: 'toes tucking',
      through: true,
      seconds: 0.9,
      pose: { lowerFlex: -20, upperFlex: -12, neckFlex: -12, ankle: -32, toes: 70, shoulderForward: 0 },
      place: { thigh: 'free', pelvis: { y: 23 }, knee: { on: floor, x: 8, z: -71 }, ankle: { x: 8, y: 13 } },
    },
    {
      name: 'toes tucked',
      through: true,
      seconds: 0.7,
      pose: { lowerFlex: -6, upperFlex: -4, neckFlex: -4, elbow: 16 },
      place: { ball: toesBack(8), pelvis: { y: 37 } },
    },
    {
      name: 'hips rising',
      through: true,
      seconds: 1.3,
      pose: { ...dogShape, armRaise: 122, shrug: 6, knee: 42, ankle: 30 },
      place: { knee: 'free' },
    },
    { name: 'downward-dog', seconds: 1.4, pose: { ...dogShape, knee: 4, ankle: 32 } },
  ),
];
