// A key's `place`, spelt out: one entry for each side, with parts looked up and directions as vectors.
import type { Handle, Surface } from '../equipment/prop';
import { isLimbPart, PART, type BodyPart, type PartName } from '../rig/body-parts';
import type { Vec3 } from '../rig/maths';
import { MIRROR, type Side } from '../rig/skeleton';
import type { Origin } from '../solver/aims';
import type { DirectionWord } from '../solver/posed-body';
import { MotionError, type Direction, type Goal, type Key, type PartWord, type Places } from './language';
import { flippedVector, mirroredGoal } from './mirror';

export interface SkinSpot {
  kind: 'spot';
  name: string;
  part: BodyPart;
  facing: Vec3;
  alongCm: number;
}

export type Support = Surface | Handle | SkinSpot;

export interface Placement {
  part: BodyPart;
  support?: Support;
  slides?: boolean;
  /** This key puts it somewhere new, so it does not stay where it was planted. */
  moved?: boolean;
  position?: readonly (number | undefined)[];
  origin?: Origin;
  directions: Partial<Record<DirectionWord, Vec3>>;
}

export type SidedPlaces = Partial<Record<PartName, Goal | 'free'>>;

export const DIRECTION_WORDS = ['points', 'faces', 'thumb'] as const;

/** A goal with a side wins over the same goal without one. */
export function sidedPlaces(places: Places = {}): SidedPlaces {
  const sided: SidedPlaces = {};
  for (const [word, goal] of Object.entries(places)) {
    if (isLimbPart(word)) {
      sided[`${word}L`] ??= goal;
      sided[`${word}R`] ??= goal === 'free' ? goal : mirroredGoal(goal, flippedVector);
    } else {
      sided[word as PartName] = goal;
    }
  }
  return sided;
}

function vectorOf(way: Direction, side: Side = 'L'): Vec3 {
  if (typeof way !== 'string') return way;
  const x = { left: 1, right: -1, out: MIRROR[side], in: -MIRROR[side] };
  const others = { up: [0, 1, 0], down: [0, -1, 0], forward: [0, 0, 1], back: [0, 0, -1] } as const;
  return way in x ? [x[way as keyof typeof x], 0, 0] : others[way as keyof typeof others];
}

export function placementOf(name: PartName, goal: Goal, key: Key): Placement {
  const lookUp = (word: PartWord, side?: Side) => {
    const part = PART[(isLimbPart(word) ? word + side : word) as PartName] as BodyPart | undefined;
    if (!part)
      throw new MotionError(isLimbPart(word) ? `${name} must say which ${word}` : `there is no part "${word}"`, key);
    return part;
  };
  const { side } = lookUp(name);
  const { on, grip, x, y, z } = goal;
  if (grip && name !== `hand${side}`) throw new MotionError(`only a hand can grip, not ${name}`, key);
  if (grip && on) throw new MotionError(`${name} cannot both grip and rest on something`, key);

  let support: Support | undefined = grip ?? (on?.kind === 'surface' ? on : undefined);
  if (on?.kind === 'spot') {
    const part = lookUp(on.part, side);
    const facing = vectorOf(on.facing, part.side ?? side);
    support = { ...on, part, facing, name: `${part.name} ${facing.join()} ${on.alongCm}` };
  }
  const position = (x ?? y ?? z) === undefined ? undefined : [x, y, z];
  const reference = goal.rides ?? goal.from;
  const part = grip ? lookUp('fist', side) : lookUp(name);
  return {
    part,
    support,
    slides: goal.slides,
    moved: Boolean(goal.steps ?? position ?? (part.flat && goal.points)),
    position,
    origin: reference && { part: lookUp(reference, side), turns: Boolean(goal.rides) },
    directions: Object.fromEntries(
      DIRECTION_WORDS.flatMap((word) => (goal[word] ? [[word, vectorOf(goal[word], side)]] : [])),
    ),
  };
}

export const sameSupport = (a?: Support, b?: Support) =>
  a !== undefined && (a === b || (a.kind === 'spot' && a.name === b?.name));
