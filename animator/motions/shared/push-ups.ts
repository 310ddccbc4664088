import { type Goal, type Key, type Posture } from '../../motion';

/** One line from the head to the knees. */
export const straightTrunk = { lowerFlex: 0, upperFlex: 0, neckFlex: -4, hipFlex: 2 };
export const straightBody = { ...straightTrunk, knee: 1 };

/** A little wider than the shoulders and slightly turned out, so that the elbows stay near above the wrists. */
export const handsWide: Goal = { x: 33, points: [0.16, 0, 1] };

/**
 * At the bottom, the middle of the chest is `chestHeight` high and the elbows are 45° from the sides. The body rolls
 * forward over the toes as it lowers: `toes` is their bend at the top and at the bottom.
 */
export const pushUp = (base: Posture, chestHeight: number, toes: readonly [top: number, bottom: number]): Key[] => [
  { name: 'arms straight', base, effort: 1, pose: { toes: toes[0], armTurn: -30, elbow: 6, shoulderForward: 4 } },
  {
    name: 'chest low',
    effort: 0.55,
    pose: { toes: toes[1], shrug: -2, shoulderForward: -10 },
    place: { chest: { y: chestHeight }, elbow: { x: 38 } },
  },
];
