import type { Vector3 } from 'three';
import type { Side } from '../../rig/skeleton';
import { loose, riding } from '../parts/contacts';
import { along, beam, bothSides, FORWARD, soft, UP, type Point } from '../parts/solids';
import type { BodyView, Prop } from '../prop';

const webbing = (from: Point, to: Point, across: Point) =>
  soft(beam(from, to, { width: 3.6, depth: 0.4, finish: 'cloth', across }));

const tail = (hand: Vector3) => webbing(hand, along(hand, UP, -16), FORWARD);

/** Taut between the hands, or from each hand round the ball of `foot` (or of `both` feet). */
export function strap(settings: { foot?: Side | 'both'; hand?: Side } = {}) {
  const { foot, hand } = settings;
  const moving = (body: BodyView) => {
    const end = (side: Side) => body.grip(hand ?? side).point;
    const tails = bothSides((_, side) => tail(end(side)));
    if (!foot) return [webbing(end('L'), end('R'), body.grip('L').knuckles.add(body.grip('L').thumb)), ...tails];
    const [left, right] = foot === 'both' ? (['footL', 'footR'] as const) : ([`foot${foot}`, `foot${foot}`] as const);
    const path = [end('L'), riding(body, left, [5.2, -8.2, 10]), riding(body, right, [-5.2, -8.2, 10]), end('R')];
    return [...path.slice(1).map((to, i) => webbing(path[i], to, body.direction(left, FORWARD))), ...tails];
  };
  const prop: Prop = { name: 'strap', settings, fixed: [], moving };
  return { ...prop, handle: loose('strap') };
}
