// What the standing yoga poses that face forward have in common.
import { floor, skinOf, standing, type Key, type Places, type Posture } from '../../motion';

export const feetTogether = (z = 0): Posture => standing({ x: 6, z, toesOut: 2 });

/** The palms face each other in both of these. */
export const armsForward = { armRaise: 85, armPlane: 84, armTurn: 0, elbow: 8, pronate: 88 };
export const armsOverhead = { armRaise: 172, armPlane: 72, armTurn: 18, elbow: 3, pronate: 88 };

/** Far enough back that the thigh does not trap it in a fold. */
export const backOfHip = { on: skinOf('pelvis', [1, 0, -0.6], 7) };

/** The top arm of a revolved pose, with its palm facing the way the chest does. */
export const armToCeiling = { armRaiseL: 94, armPlaneL: -12, armTurnL: 40, elbowL: 3, pronateL: 35 };

/** Palms together at the breastbone with the elbows wide. Wants `hands: 'prayer'`. */
export const palmsPressed: Places = {
  hand: { rides: 'chest', x: 0, y: -5, z: 17, faces: 'in', points: [0, 1, 0.2] },
  elbow: { rides: 'chest', x: 27.5 },
};

/** The right heel peels up as the hips move to `x`, over the left foot. */
export const weightOnLeftFoot = (x = 5): Key => ({
  name: 'weight on one foot',
  through: true,
  seconds: 0.6,
  effort: 0.1,
  pose: { kneeL: 4, tilt: 0 },
  place: { pelvis: { x }, ballR: { on: floor }, shinR: { points: [0, -1, -0.4] } },
});
