// The yoga poses that face the mat, which the sun salutation also passes.
import { allFours, floor, lyingOnFront, mat, plank, type Key, type Posture } from '../../motion';

export const tableTop: Key = { name: 'all fours', base: allFours({ hands: 52 }), pose: { elbow: 4 } };

/** Reaches under the face of a figure lying on its front. */
export const longMat = mat({ at: [0, -10], length: 205, width: 64 });

/** Lying with the palms at `z`. The shoulders are at 49. */
export const palmsByChest = (z: number): Key => ({
  name: 'face down',
  base: lyingOnFront(),
  pose: { armRaise: 35, armPlane: -70, armTurn: 0, elbow: 135, pronate: 165, shoulderForward: -10, neckFlex: -5 },
  place: { hand: { on: floor, x: 24, z, points: 'forward' }, instep: { on: floor, x: 9 } },
});

/** The thighs take the floor contact: they are deeper than the pelvis, whose own contact would lift the ankles. */
export const createLegsFlatPosture = (pelvisZ: number): Posture => ({
  pose: { hipOut: 0, hipTurn: 0, knee: 0, ankle: -68, ankleSide: 0, toes: 0 },
  place: { thigh: { on: floor }, pelvis: { x: 0, y: 10.5, z: pelvisZ } },
});

export const straightBody = { lowerFlex: 0, upperFlex: 0, hipFlex: 2, knee: 1 };

export const highPlank: Key = {
  name: 'plank',
  base: plank({ hands: 56, footX: 7 }),
  pose: { ...straightBody, elbow: 4 },
};

/** On the left hand of `highPlank`. */
export const sidePlank: Posture = {
  pose: {
    ...{ ...straightBody, roll: -90, hipOut: -3, hipTurn: 0, ankle: 0, toes: 0, elbow: 4 },
    ...{ armRaiseR: 112, armPlaneR: 0, armTurnR: 45, pronateR: 45, wristR: 0 },
  },
  place: { instepL: { on: floor, x: 7 }, ankleR: { from: 'ankleL', x: 0, y: 8.5 }, armR: { points: 'up' } },
  hands: { R: 'prayer' },
};

export const chestAndChinDown: Posture = {
  pose: { lowerFlex: -24, upperFlex: -12, neckFlex: -42, shoulderForward: -18, wrist: -55 },
  place: { chest: { on: floor }, chin: { on: floor }, elbow: { x: 25 }, pelvis: { x: 0, y: 27 }, head: { x: 0 } },
};

export const cobraLift = { lean: 76, lowerFlex: -27, upperFlex: -22, neckFlex: -16, shoulderForward: -10, shrug: -6 };

export const dogShape = { lowerFlex: 0, upperFlex: -3, neckFlex: 4, shrug: 16, armRaise: 172, armPlane: 80, elbow: 3 };
