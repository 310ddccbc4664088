import { heading, type Goal, type Key, type Posture } from '../../motion';

/** One line from the head to the knees. */
export const straightTrunk = { lowerFlex: 0, upperFlex: 0, neckFlex: -4, hipFlex: 2 };
export const straightBody = { ...straightTrunk, knee: 1 };

/** Wide enough to put the wrists under the elbows at the bottom. The 30° turn-out lets the elbows straighten at the top. */
export const handsWide: Goal = { x: 39, points: heading(30) };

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

/** `pushUp` for `handsWide`. The elbows stay just inside the wrists, which limits sideways wrist bend. */
export function createFloorPushUpKeys(...settings: Parameters<typeof pushUp>): Key[] {
  const [top, bottom] = pushUp(...settings);
  return [
    { ...top, pose: { ...top.pose, armTurn: -20, elbow: 2, shrug: -6 } },
    { ...bottom, pose: { ...bottom.pose, shrug: 2 }, place: { ...bottom.place, elbow: { x: 35 } } },
  ];
}
