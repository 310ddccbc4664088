// What the biceps, triceps and forearm exercises have in common.
import { standing, type Goal, type Key, type Posture, type preacherBench } from '../../motion';

/** A camera's focus for work at the elbows. */
export const upperBody = ['head', 'lumbar2', 'armL', 'armR', 'handL', 'handR'] as const;
/** And for work at the wrists. */
export const forearms = ['forearmL', 'forearmR', 'handL', 'handR'] as const;

export const firmWrists = { wrist: 0, wristSide: 0 };

/** A straight back and set shoulders, which lend the arms no help. */
export const stillTrunk = (lean = 0) => ({
  ...{ lean, lowerFlex: 0, upperFlex: -2, neckFlex: 2 },
  ...{ shrug: -2, shoulderForward: -4 },
});

/** A bar goes from the thighs to the upper chest, with the elbows at the sides. */
export const standingCurl = (pronate: number): [Key, Key] => [
  {
    name: 'arms long',
    base: standing({ x: 13 }),
    pose: { ...stillTrunk(), ...firmWrists, knee: 5, armRaise: 10, armPlane: 58, armTurn: 0, pronate, elbow: 11 },
    place: { pelvis: { z: 0 }, arm: { points: [0.13, -1, 0.15] } },
  },
  {
    name: 'curled',
    pause: 0.25,
    pose: { ...stillTrunk(), ...firmWrists, knee: 5, elbow: 132 },
    place: { pelvis: { z: 0 }, arm: { points: [0.1, -1, 0.2] } },
  },
];

/** Seated, with the upper arms lying on the pad. */
export const armsOnPad = (
  { elbow: [x, y, z] }: Pick<ReturnType<typeof preacherBench>, 'elbow'>,
  hand: Goal,
): Posture => ({
  pose: { lean: 10, lowerFlex: 0, upperFlex: 0, neckFlex: 0, ...firmWrists },
  place: { hand, elbow: { x, y, z } },
});

/** Seated and leaning on the forearms, with the wrists just past the knees. */
export const forearmsOnThighs = (hand: Goal): Posture => ({
  pose: { lean: 28, lowerFlex: 6, upperFlex: 4, neckFlex: 0, shrug: 0, wristSide: 0 },
  place: { hand, elbow: { x: 16, y: 65.5, z: 25 }, wrist: { x: 18, y: 59.5, z: 50.5 } },
});

/** Between two parallel grips, nearly upright, with the elbows going straight back. */
export const uprightDip = (base: Posture): Key[] => [
  { name: 'arms straight', base, effort: 1, pose: { ...stillTrunk(6), shrug: -5, elbow: 6 } },
  {
    name: 'elbows square',
    effort: 0.5,
    pose: { ...stillTrunk(15), neckFlex: -6, elbow: 90 },
    place: { elbow: { x: 29 } },
  },
];
