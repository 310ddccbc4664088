import { isLimbPart } from '../rig/body-parts';
import { ONE_WAY_JOINTS } from '../rig/symmetry';
import type { Direction, Goal, Key, Posture } from './language';

const otherSide = <Word extends string>(word: Word) =>
  word.replace(/[LR]$/, (side) => (side === 'L' ? 'R' : 'L')) as Word;

function mapEntries<Source extends object>(source: Source, change: (word: string, value: never) => [string, unknown]) {
  return Object.fromEntries(Object.entries(source).map(([word, value]) => change(word, value as never))) as Source;
}

export const flippedVector = (way: Direction): Direction => (typeof way === 'string' ? way : [-way[0], way[1], way[2]]);

const flipped = (way: Direction) => (way === 'left' ? 'right' : way === 'right' ? 'left' : flippedVector(way));

export function mirroredGoal(goal: Goal, flip = flipped): Goal {
  const { on, x, from, rides, points, faces, thumb } = goal;
  return {
    ...goal,
    ...(on?.kind === 'spot' && { on: { ...on, part: otherSide(on.part), facing: flip(on.facing) } }),
    ...(x !== undefined && { x: -x }),
    ...(from && { from: otherSide(from) }),
    ...(rides && { rides: otherSide(rides) }),
    ...(points && { points: flip(points) }),
    ...(faces && { faces: flip(faces) }),
    ...(thumb && { thumb: flip(thumb) }),
  };
}

/** The same key or posture on the other side. */
export function mirrored<Source extends Posture & Pick<Key, 'base'>>(source: Source): Source {
  const { base, pose, place, hands } = source;
  const angle = (word: string, value: number): [string, number] => [
    otherSide(word),
    ONE_WAY_JOINTS.includes(word) ? -value : value,
  ];
  // A goal for both sides is written for the left one, so only a direction such as 'left' changes in it.
  const bothSides = (goal: Goal) => mirroredGoal(mirroredGoal(goal), flippedVector);
  const goalFor = (word: string, goal: Goal) => (isLimbPart(word) ? bothSides(goal) : mirroredGoal(goal));
  return {
    ...source,
    ...(base && { base: mirrored(base) }),
    ...(pose && { pose: mapEntries(pose, angle) }),
    ...(place && {
      place: mapEntries(place, (word, goal: Goal | 'free') => [
        otherSide(word),
        goal === 'free' ? goal : goalFor(word, goal),
      ]),
    }),
    ...(typeof hands === 'object' && { hands: mapEntries(hands, (side, shape) => [otherSide(side), shape]) }),
  };
}

/** Compares without regard to the order of words, or to the sign of a zero. */
const spelling = (posture: Posture) =>
  JSON.stringify(posture, (_, value: unknown) =>
    value instanceof Object && !Array.isArray(value)
      ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => a.localeCompare(b)))
      : value,
  );

export const isEven = (posture: Posture) => spelling(posture) === spelling(mirrored(posture));
