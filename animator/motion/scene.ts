// Turns placements into the solver's constraints, among one motion's props.
import { Vector3 } from 'three';
import type { BodyView, Piece, Prop } from '../equipment/prop';
import { PART, pivotsOf, type BodyPart } from '../rig/body-parts';
import { bindDirection, bodyView } from '../rig/body-view';
import { balancesOn } from '../solver/balance';
import { restsOn, staysAt, touches } from '../solver/contacts';
import { carriesLevel, grips } from '../solver/grips';
import { jointsStayIn } from '../solver/joint-range';
import type { Constraint } from '../solver/miss';
import { FLOOR, missesInside, obstacleOf, type Obstacle } from '../solver/obstacles';
import type { PosedBody } from '../solver/posed-body';
import { limbsStayApart } from '../solver/self-overlap';
import type { SkinSamples } from '../solver/skin-samples';
import type { Motion } from './language';
import { sameSupport, type Placement, type SkinSpot, type Support } from './placements';

const isSolid = (piece: Piece) => piece.contact !== 'soft';
const isCarried = (support?: Support) => support?.kind === 'handle' && ['bar', 'loose'].includes(support.mount);
const isStill = (support?: Support) =>
  support?.kind === 'surface' ? !support.moves : support?.kind === 'handle' && support.mount === 'fixed';

/** The pivots of a placement that some placement of another key has on the same still support. */
export function sharedPivots({ part, support }: Placement, others: readonly Placement[]) {
  if (!isStill(support)) return [];
  const planted = others
    .filter((other) => sameSupport(support, other.support))
    .flatMap((other) => pivotsOf(other.part));
  return pivotsOf(part).filter((pivot) => planted.includes(pivot));
}

export function plantedAt(pivot: BodyPart, place: Vector3, support?: Support): Constraint {
  const normal = support?.kind === 'surface' ? support.locate(place.clone(), pivot.side ?? 'L').normal : new Vector3();
  return staysAt(pivot, place, normal);
}

export class Scene {
  readonly props: readonly Prop[];
  private readonly stillObstacles: Obstacle[];
  private readonly spots = new Map<string, Int32Array>();

  constructor(
    readonly motion: Motion,
    readonly samples: SkinSamples,
  ) {
    this.props = motion.props ?? [];
    const solids = this.props.flatMap(({ name, fixed }) =>
      fixed.filter(isSolid).map((piece) => obstacleOf(name, piece)),
    );
    this.stillObstacles = [FLOOR, ...solids];
  }

  private spotSamples({ name, part, facing, alongCm }: SkinSpot) {
    const samples = this.spots.get(name) ?? this.samples.spot(part, bindDirection(part.bone, facing), alongCm);
    this.spots.set(name, samples);
    return samples;
  }

  /** Holds each part on its support and each joint in range. Hands on one bar stay as far apart as in `earlier`. */
  contacts(placements: readonly Placement[], earlier?: PosedBody): Constraint[] {
    const held = placements.flatMap(({ part, support, directions }) => {
      if (!support) return [];
      if (support.kind === 'surface') return restsOn(part, support);
      if (support.kind === 'spot') return touches(part, support.part, this.spotSamples(support));
      const grip = grips(part.side ?? 'L', support, directions.thumb);
      const inBothHands = placements.some((other) => other.part === PART.fistR && other.support === support);
      if (support.mount !== 'bar' || part !== PART.fistL || !inBothHands) return grip;
      return [grip, carriesLevel(support, earlier && earlier.anchor(PART.fistL).x - earlier.anchor(PART.fistR).x)];
    });
    return [...held, jointsStayIn(this.motion.range ?? 'ordinary')];
  }

  balance(placements: readonly Placement[]): Constraint {
    const bearing = placements.filter(({ support }) => support && support.kind !== 'spot' && !isCarried(support));
    return balancesOn(this.motion.braced ? [] : bearing.map(({ part }) => part));
  }

  /** Keeps the figure out of itself, the floor, still props and the weights that it carries. */
  solidity(placements: readonly Placement[]): Constraint[] {
    const carrying = placements.filter(({ support }) => isCarried(support));
    return [limbsStayApart, (body) => missesInside(body, [...this.stillObstacles, ...this.carried(body, carrying)])];
  }

  private carried(body: PosedBody, carrying: readonly Placement[]): Obstacle[] {
    if (!carrying.length) return [];
    const view = bodyView(body.bones);
    const fists = carrying.map(({ part }) => ({ bone: part.bone, at: body.anchor(part) }));
    const onOneBar = carrying.some(({ support }) => support?.kind === 'handle' && support.mount === 'bar');
    const carriersOf = (piece: Piece) => {
      const centre = new Vector3(...piece.position);
      const nearestFirst = fists.toSorted((a, b) => a.at.distanceTo(centre) - b.at.distanceTo(centre));
      return nearestFirst.slice(0, onOneBar ? 2 : 1).map(({ bone }) => bone);
    };
    // All of a free weight is carried; of a machine, only its handles.
    return this.props.flatMap((prop) =>
      (prop.moving?.(view, [view]) ?? [])
        .filter((piece) => (prop.fixed.length ? piece.contact === 'held' : isSolid(piece)))
        .map((piece) => obstacleOf(prop.name, piece, carriersOf(piece))),
    );
  }

  /** The props' moving pieces, and how far the figure is inside them. */
  movingPieces(body: PosedBody, keys: readonly BodyView[]) {
    const view = bodyView(body.bones);
    const byProp = this.props.map((prop) => ({ name: prop.name, pieces: prop.moving?.(view, keys) ?? [] }));
    const obstacles = () =>
      byProp.flatMap(({ name, pieces }) => pieces.filter(isSolid).map((piece) => obstacleOf(name, piece)));
    return { pieces: byProp.flatMap(({ pieces }) => pieces), misses: () => missesInside(body, obstacles()) };
  }
}
