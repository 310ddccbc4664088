// The starting positions that the kneeling, seated and lying stretches share.
import { armsHanging, blanket, floor, lyingOnBack, mat, sittingOnFloor, type Key, type Posture } from '../../motion';

export const hipsLevel = { turn: 0, tilt: 0, roll: 0 };

/** On the right knee, which is at `z`, with the left foot flat in front. */
export const halfKneeling = ({ z = 0, stride = 48 } = {}): Posture => ({
  pose: { ...armsHanging, y: 49, z, hipFlexL: 90, kneeL: 85, kneeR: 92, ankleR: -65 },
  place: {
    footL: { on: floor, x: 11, z: z + stride, points: 'forward' },
    kneeR: { on: floor, x: -9, z },
    instepR: { on: floor, x: -9 },
  },
});

/** From all fours, the right knee swings out and round so that its foot can land in front. */
export const rightLegComingForward: Key = {
  name: 'leg coming forward',
  through: true,
  seconds: 1,
  effort: 0.1,
  pose: {
    lean: 74,
    roll: -22,
    upperTwist: 16,
    hipFlexR: 126,
    hipOutR: 46,
    hipTurnR: 8,
    kneeR: 118,
    ankleR: 15,
    toesR: 0,
  },
  place: { kneeR: 'free', instepR: 'free' },
};

/** For legs that spread further than an ordinary mat. */
export const wideMat = (z: number) => mat({ at: [0, z], turn: 90, width: 124 });

/** Sitting with the knees bent and the heels wide, leaning back on the hands. */
export const leaningOnHands: Posture = {
  pose: {
    ...{ y: 12, lean: -32, lowerFlex: 12, neckFlex: 14, hipFlex: 100, hipOut: 30, hipTurn: -18, knee: 88, ankle: -10 },
    ...{ armRaise: 40, armPlane: -60, armTurn: 50, elbow: 10, pronate: 60, wrist: -70 },
  },
  place: {
    pelvis: { on: floor, slides: true, x: 0, z: 0 },
    heel: { on: floor, slides: true, x: 40, z: 47 },
    hand: { on: floor, x: 27, z: -30, points: [1, 0, -0.6] },
  },
};

/** From `leaningOnHands`. */
export const kneesToLeft: Key = {
  name: 'knees to the left',
  pose: { turn: 16, roll: 26, lowerTwist: -8, upperTwist: -18, hipTurnR: -42, ankle: -5 },
  place: { ...leaningOnHands.place, kneeL: { x: 48, y: 11 }, kneeR: { y: 15 } },
};

export const straddling: Posture = {
  pose: { ...sittingOnFloor().pose, hipOut: 46, ankle: 0, armRaise: 16, armTurn: 15 },
  place: sittingOnFloor().place,
};
export const legsWide = { hipOut: 46, knee: 3, ankle: 0 };

/** Keeps the head and shoulders down while the hands pull on a leg. */
export const shouldersDown = { upperFlex: 0, neckFlex: 0, ...hipsLevel, lowerSide: 0, upperSide: 0, upperTwist: 0 };

export const lyingLong: Key = { name: 'lying', base: lyingOnBack() };

/** Keeps the neck level when lying on one side. */
export const createHeadRest = (x: number) => blanket({ at: [x, 4], height: 14, width: 26, depth: 42 });

/** On the right side with the hips and knees at right angles, and the head toward -x. */
export const curledOnSide: Posture = {
  pose: {
    ...{ y: 17, tilt: -84, hipFlex: 85, hipOutL: -11, hipOutR: 2, knee: 90, ankle: -15 },
    ...{ armRaise: 88, armPlane: 90, elbow: 4, pronate: 90 },
  },
  place: { hipR: { on: floor, x: 0, z: 0 }, shoulderR: { on: floor }, thighR: { on: floor }, instepR: { on: floor } },
};
