// The positions of the sun salutation from standing to plank, which it passes again on the way back.
// The ankles stand at z = 0. The fingertips stay where they land from one fold to the next.
import { floor, type Goal, type Key, type Places } from '../../motion';
import { armsOverhead, palmsPressed } from './standing-poses';

export const FOOT_X = 6;
export const PALMS_Z = 3;
const TOES_BACK_Z = -118;

export const toesBack = (x: number): Goal => ({ on: floor, x, z: TOES_BACK_Z, points: 'forward' });
export const footAtFront = (x: number): Goal => ({ on: floor, x, z: 0, points: 'forward' });
export const palmsFlat: Places = { hand: { on: floor, thumb: 'in' } };
export const onFingertips: Places = { fingertips: { on: floor, points: [0, -1, 0.45], thumb: 'in' } };

const upright = { lean: 0, lowerFlex: 0, upperFlex: 0, neckFlex: 0, knee: 2, shoulderForward: 0, shrug: 0, wrist: 0 };

export const prayer: Key = {
  name: 'prayer',
  pose: { ...upright, wrist: -74, shrug: -3 },
  place: { ...palmsPressed, pelvis: { x: 0, z: 3 } },
  hands: 'prayer',
};

export const handsPassingFace: Key = {
  name: 'hands passing the face',
  through: true,
  pose: upright,
  place: {
    hand: { rides: 'chest', x: 7, y: 36, z: 36, faces: 'in' },
    elbow: { rides: 'chest', x: 22 },
    pelvis: { x: 0, z: 3 },
  },
};

export const raisedArms: Key = {
  name: 'raised-arms',
  pose: { ...upright, ...armsOverhead, lean: -4, lowerFlex: -7, upperFlex: -16, neckFlex: -12 },
  place: { pelvis: { x: 0, z: 9 } },
};

export const hinging: Key = {
  name: 'hinging',
  through: true,
  pose: { ...upright, ...armsOverhead, armRaise: 145, armPlane: 80, lean: 62, lowerFlex: 6, knee: 16 },
  place: { hand: 'free', pelvis: { x: 0, z: -13 } },
  hands: 'prayer',
};

export const fold: Key = {
  name: 'standing-forward-fold',
  pose: { lean: 104, lowerFlex: 32, upperFlex: 20, neckFlex: 14, knee: 28, toes: 0, shoulderForward: 8, shrug: 6 },
  place: { pelvis: { x: 0, z: -10 }, elbow: { x: 24 } },
};

/** The left foot is at the front, and the right one is in the air behind it. */
export const legSwinging: Key = {
  name: 'leg swinging',
  through: true,
  pose: {
    lean: 88,
    lowerFlex: 18,
    upperFlex: 8,
    neckFlex: -8,
    kneeL: 48,
    hipFlexR: 84,
    kneeR: 84,
    ankleR: 5,
    toesR: 10,
    elbow: 8,
  },
  place: { ...onFingertips, ballR: 'free', pelvis: { x: 2, z: -17 } },
};

export const highLunge: Key = {
  name: 'back knee lifted',
  through: true,
  pose: {
    lowerFlex: 20,
    upperFlex: 8,
    neckFlex: -18,
    kneeR: 16,
    ankleR: 18,
    toesL: 0,
    elbow: 6,
    shoulderForward: 12,
    shrug: 0,
  },
  place: { ...onFingertips, kneeR: 'free', pelvis: { x: 0, y: 53 } },
};

/** The palms bear weight before the front foot lifts, and until it has landed. */
export const lungeOnPalms: Key = {
  name: 'palms planted',
  through: true,
  pose: { ...highLunge.pose, lowerFlex: 24, upperFlex: 12, neckFlex: -24, kneeR: 14, elbow: 3, shoulderForward: 22 },
  place: { ...palmsFlat, kneeR: 'free', pelvis: { x: 0, y: 53 }, chest: { x: 0 } },
};

/** Aimed wide: the arm presses the calf inward, so the ankle settles at x = `FOOT_X`. */
export const frontFootLanding: Places = {
  footL: footAtFront(FOOT_X + 5),
  kneeL: { x: FOOT_X + 5, z: 0 },
};

export const equestrian: Key = {
  name: 'equestrian',
  hands: 'flat',
  pose: { lowerFlex: -4, upperFlex: -9, ankleR: 24, neckFlex: -32, elbow: 3, shoulderForward: 14, shrug: -10 },
  place: { ...onFingertips, kneeR: { on: floor, x: -8 }, kneeL: { x: 12 }, pelvis: { x: 0, y: 32 }, chest: { x: 0 } },
};

/** The right foot is at the back, and the left one is in the air under the hips. */
export const kneeUnderChest: Key = {
  name: 'knee under the chest',
  through: true,
  pose: {
    lean: 74,
    lowerFlex: 16,
    upperFlex: 10,
    neckFlex: -12,
    hipFlexL: 100,
    kneeL: 116,
    ankleL: 10,
    toesL: 10,
    kneeR: 6,
    ankleR: 8,
    elbow: 4,
    shoulderForward: 14,
    shrug: 0,
  },
  place: { ...palmsFlat, footL: 'free', pelvis: { x: 0, y: 66 }, chest: { x: 0 } },
};

export const footHovering: Key = {
  name: 'foot hovering',
  through: true,
  pose: {
    lowerFlex: 30,
    upperFlex: 16,
    neckFlex: -26,
    kneeR: 6,
    ankleR: -4,
    ankleL: 26,
    ankleSideL: 0,
    toesL: 5,
    elbow: 4,
    shoulderForward: 24,
  },
  place: {
    ...palmsFlat,
    footL: { x: 11, y: 18, z: -34 },
    kneeL: { x: 13 },
    pelvis: { x: 0, y: 66 },
    chest: { x: 0 },
  },
};
