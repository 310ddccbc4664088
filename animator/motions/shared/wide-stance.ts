// Yoga poses along the mat: the chest faces forward and the left foot points left.
import { armsHanging, floor, heading, type Key, type Posture } from '../../motion';

const HEEL_BEHIND_ANKLE_CM = 2.6;
export const WARRIOR_WIDTH_CM = 118;

export const armsLevel = { armRaise: 91, armPlane: 0, armTurn: 0, elbow: 2, pronate: 90 };
/** The hips follow the turned foot a little, and the chest turns back to the front. */
const chestSquare = { turn: 18, lean: 4, tilt: 0, lowerFlex: -4, lowerTwist: -5, upperTwist: -13 };

const frontFoot = (width: number) => ({ on: floor, x: width / 2, z: 0, points: heading(90) });
const backFoot = (width: number) => ({ on: floor, x: -width / 2, z: -3, points: heading(18) });

/** The ankles are `width` apart, and the left foot has yet to turn out. */
const feetWide = (width: number): Posture => ({
  pose: { ...armsHanging, armRaise: 20, y: 80, hipOut: 32, ankleSide: -30 },
  place: {
    footL: { on: floor, x: width / 2 - HEEL_BEHIND_ANKLE_CM, z: HEEL_BEHIND_ANKLE_CM, points: 'forward' },
    footR: backFoot(width),
  },
});

export const footTurnedOut = (width: number): Posture => ({
  pose: { ...feetWide(width).pose, ...chestSquare, ...armsLevel, hipTurnL: 65, ankleL: -30, ankleSideL: 0 },
  place: { footL: frontFoot(width), footR: backFoot(width) },
  hands: 'prayer',
});

/** From feet wide, the left foot pivots on its heel as the arms rise. */
export const turningOut = (width: number): Key[] => [
  { name: 'feet wide', base: feetWide(width), pose: { knee: 3 } },
  {
    name: 'foot turning',
    through: true,
    seconds: 0.8,
    effort: 0.1,
    pose: { turn: 9, knee: 3, armRaise: 55, armPlane: 0, armTurn: -6 },
    place: { heelL: { on: floor, points: [1, 0.3, 1] } },
  },
  {
    name: 'arms level',
    seconds: 0.8,
    effort: 0.2,
    pose: { ...chestSquare, ...armsLevel, knee: 3 },
    place: { footL: frontFoot(width) },
    hands: 'prayer',
  },
];

export const kneeOverAnkle = { kneeL: { x: WARRIOR_WIDTH_CM / 2, z: 0 } };

export const warriorTwo: Key = {
  name: 'warrior two',
  pose: { ...chestSquare, ...armsLevel, kneeR: 2, neckTwist: 78 },
  place: kneeOverAnkle,
};
