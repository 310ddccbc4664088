import { floor, skinOf, standing, type Key, type Posture, type wall } from '../../motion';

/** Keeps the trunk from giving way to the arms. */
export const standingTall: Posture = {
  pose: {
    turn: 0,
    lean: 0,
    tilt: 0,
    roll: 0,
    lowerFlex: 0,
    lowerSide: 0,
    upperSide: 0,
    upperTwist: 0,
    neckSide: 0,
    neckFlex: 2,
  },
  place: { pelvis: { x: 0, z: 3 } },
};

/** Standing at `z` with both palms on a wall in front, `height` above the floor. */
export function facingWall({ face }: ReturnType<typeof wall>, { height = 140, z = 0 } = {}): Posture {
  const { pose, place } = standing({ z, toesOut: 0 });
  return {
    pose: { ...pose, z, armRaise: 58, armPlane: 78, armTurn: -15, elbow: 45, pronate: 165, wrist: -70 },
    place: { ...place, hand: { on: face, x: 22, y: height, points: [0.15, 1, 0] } },
  };
}

/** The right hand on its hip. */
export const rightHandOnHip = {
  handR: { on: skinOf('pelvis', [-1, 0, 0.25], 8) },
  elbowR: { rides: 'pelvis', x: -39, z: -14 },
} as const;

/** The left arm is straight ahead, near enough to the middle for the right hand to reach round its hand. */
export const leftArmAhead = {
  armRaiseL: 82,
  armPlaneL: 104,
  armTurnL: -45,
  elbowL: 3,
  pronateL: 135,
  shoulderForwardL: -8,
};

/** The left heel peels up as the hips move over the right foot. */
export const weightOnRightFoot = (z = 0): Key => ({
  name: 'weight on one foot',
  through: true,
  seconds: 0.6,
  effort: 0.1,
  pose: { lean: 2, tilt: 0, kneeL: 24, kneeR: 5 },
  place: { pelvis: { x: -5, z: z + 3 }, ballL: { on: floor } },
});

/** Side by side, above the knee. */
export const handsOnRightThigh = {
  handL: { on: skinOf('thighR', [0.6, 0, 1], 6) },
  handR: { on: skinOf('thighR', [-0.8, 0, 1], 4) },
};
