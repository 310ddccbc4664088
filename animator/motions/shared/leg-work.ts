// What the leg and hip exercises have in common.
import type { Handle } from '../../equipment/prop';
import { floor, lyingOnBack, mirrored, type hipMachine, type Key, type Posture } from '../../motion';

export const flatBack = { lowerFlex: 0, upperFlex: -3 };
export const squareHips = { turn: 0, tilt: 0, roll: 0 };

/** A camera's focus for work at the ankles. */
export const lowerLegs = ['shinL', 'shinR', 'footL', 'footR', 'toesL', 'toesR'] as const;

export const barOnBack = (bar: Handle): Posture => ({
  pose: { ...flatBack, shoulderForward: -14, shrug: 0 },
  place: {
    hand: { grip: bar, thumb: 'in', rides: 'upperBack', x: 43, y: 8, z: -7 },
    elbow: { x: 33 },
  },
});

/** The arms hang plumb with the palms in, however the trunk leans. */
export const weightsAtSides = (weight: Handle): Posture => ({
  pose: { ...flatBack, elbow: 6, wrist: 0, wristSide: 0, pronate: 80 },
  place: { hand: { grip: weight, thumb: 'forward' }, arm: { points: [0.19, -1, -0.04] } },
});

/** The keys of a cycle that goes out and back on one side, then on the other. */
export function eachLegInTurn(upright: Key, landing: Key, bottom: Key): Key[] {
  const stride = { ...landing, through: true, falling: true, effort: 0.5 };
  const side = [
    { ...upright, seconds: 0.9, pause: 0.05, effort: 0 },
    { ...stride, seconds: 0.9 },
    { ...bottom, seconds: 0.65, pause: 0.05, effort: 1 },
    { ...stride, seconds: 0.6 },
  ];
  return [...side, ...side.map(mirrored)];
}

const lying = lyingOnBack({ kneesBent: true, feet: 40 });

export const hipsDown: Posture = {
  ...lying,
  place: { ...lying.place, hand: { on: floor, x: 25.5, points: 'forward' } },
};

/** The top of a bridge, straight from the shoulders to the knees. */
export const hipsUp: Posture = {
  pose: { hipFlex: 0, lowerFlex: 2, upperFlex: 4 },
  place: { pelvis: 'free' },
};

export const seatedAtHipMachine = ({ handle, knee }: ReturnType<typeof hipMachine>): Posture => ({
  pose: { neckFlex: 8 },
  place: { hand: { grip: handle, thumb: 'forward' }, knee: { y: knee[1] }, shin: { points: 'down' } },
});
