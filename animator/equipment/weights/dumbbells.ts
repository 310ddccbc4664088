import { HANDLE_RADIUS } from '../../rig/hand-shapes';
import { SIDES, type Side } from '../../rig/skeleton';
import { loose, throughHands } from '../parts/contacts';
import { along, framed, handGrip, held, turned, UP, type Point, type Profile } from '../parts/solids';
import type { BodyView, Piece, Prop } from '../prop';

/** The radius and length of each head: about 5, 12 and 24 kg. */
const HEADS = {
  light: { radius: 4.8, length: 6 },
  medium: { radius: 6.4, length: 8.5 },
  heavy: { radius: 7.8, length: 11 },
};
type Weight = keyof typeof HEADS;

const HALF_HANDLE = 7;

function hexDumbbell(centre: Point, axis: Point, across: Point, weight: Weight): Piece[] {
  const { radius, length } = HEADS[weight];
  const half = length / 2;
  // prettier-ignore
  const head: Profile = [
    [0, -half], [radius - 1.3, -half], [radius, 1.2 - half], [radius, half - 1.2], [radius - 1.3, half], [0, half],
  ];
  return [
    handGrip(centre, axis, 2 * HALF_HANDLE + 1, 'steel'),
    ...[1, -1].map((end) =>
      framed(turned(head, along(centre, axis, end * (HALF_HANDLE + half)), axis, 'iron', { sides: 6, across })),
    ),
  ];
}

/** A dumbbell in each hand, or only in the hand named by `side`. */
export function dumbbells(settings: { side?: Side; weight?: Weight } = {}) {
  const { side, weight = 'medium' } = settings;
  const moving = (body: BodyView) =>
    (side ? [side] : SIDES).flatMap((hand) => {
      const { point, thumb, knuckles } = body.grip(hand);
      return hexDumbbell(point, thumb, knuckles, weight);
    });
  const prop: Prop = { name: 'dumbbells', settings, fixed: [], moving };
  return { ...prop, handle: loose('dumbbell') };
}

/**
 * One dumbbell held by its top head in both open hands. In a `goblet` hold it stays upright between the palms; in a
 * `diamond` hold the head lies on both palms, with the handle between the thumbs.
 */
export function cuppedDumbbell(settings: { hold: 'goblet' | 'diamond'; weight?: Weight }) {
  const { hold, weight = 'medium' } = settings;
  const moving = (body: BodyView) => {
    const { centre, axis: across } = throughHands(body);
    const axis = hold === 'goblet' ? UP : body.grip('L').palm.add(body.grip('R').palm).normalize();
    const drop = HALF_HANDLE + (hold === 'goblet' ? HEADS[weight].length / 2 : HANDLE_RADIUS);
    return hexDumbbell(along(centre, axis, -drop), axis, across, weight).map(held);
  };
  const prop: Prop = { name: 'cupped dumbbell', settings, fixed: [], moving };
  return { ...prop, handle: loose('dumbbell'), headRadius: HEADS[weight].radius };
}
