// Keeps the skin out of the floor and the props.
import { Quaternion, Vector3 } from 'three';
import { distanceTo } from '../equipment/distance';
import type { Piece } from '../equipment/prop';
import { PART } from '../rig/body-parts';
import { BODY_BONES, BONE } from '../rig/skeleton';
import { AXES, lever, type Miss } from './miss';
import type { PosedBody } from './posed-body';

/** Flesh presses this far into what it rests on before the solver minds. */
const GIVE_CM = 0.3;
/** A bar this thin could slip between skin samples, so it is felt for from its own axis. */
const THIN_RADIUS_CM = 3;
const PROBE_STEP_CM = 2.5;
const HANDS = [BONE.handL, BONE.handR];

export interface Obstacle {
  name: string;
  distance(point: Vector3): number;
  thinBar?: { probes: Vector3[]; radius: number };
  /** Hands may be inside it. */
  held?: boolean;
  /** The hands that carry it. */
  carriers: readonly number[];
}

export const FLOOR: Obstacle = { name: 'floor', distance: (point) => point.y, carriers: [] };

function thinBarOf({ shape, position, rotation }: Piece) {
  if (shape.kind !== 'cylinder' || shape.radius > THIN_RADIUS_CM) return undefined;
  const axis = new Vector3(0, 1, 0).applyQuaternion(new Quaternion(...rotation));
  const count = Math.ceil(shape.length / PROBE_STEP_CM);
  const probes = Array.from({ length: count }, (_, i) =>
    new Vector3(...position).addScaledVector(axis, ((i + 0.5) / count - 0.5) * shape.length),
  );
  return { probes, radius: shape.radius };
}

export function obstacleOf(propName: string, piece: Piece, carriers: readonly number[] = []): Obstacle {
  const held = piece.contact === 'held' || carriers.length > 0;
  return {
    name: `${propName} (${piece.finish})`,
    distance: distanceTo(piece),
    thinBar: thinBarOf(piece),
    held,
    carriers,
  };
}

interface Region {
  bone: number;
  vertices: Int32Array;
  centre: Vector3;
  radius: number;
}

/** Each bone's skin, with a sphere round it. */
function regionsOf(body: PosedBody): Region[] {
  const { position, byBone } = body.skin;
  const sample = new Vector3();
  return byBone.map((vertices, bone) => {
    const centre = new Vector3();
    for (const vertex of vertices) centre.add(sample.fromArray(position, vertex * 3));
    centre.divideScalar(vertices.length);
    let furthest = 0;
    for (const vertex of vertices) {
      furthest = Math.max(furthest, centre.distanceToSquared(sample.fromArray(position, vertex * 3)));
    }
    return { bone, vertices, centre, radius: Math.sqrt(furthest) };
  });
}

/** `way` is the direction in which the skin at `point` must move to come out. */
function sunk(obstacle: Obstacle, bone: number, point: Vector3, way: Vector3, depth: number, size = depth): Miss[] {
  if (depth <= GIVE_CM) return [];
  const { carriers, name } = obstacle;
  const levers = [lever(bone, point, way, -1), ...carriers.map((hand) => lever(hand, point, way, 1 / carriers.length))];
  const what = `${BODY_BONES[bone].name} is inside the ${name}`;
  return [{ kind: 'inside', what, size, rows: [{ value: depth - GIVE_CM, levers }] }];
}

function skinInside(body: PosedBody, { bone, vertices }: Region, obstacle: Obstacle) {
  const { point, gap, least } = body.nearest(vertices, obstacle.distance);
  if (gap > 0) return [];
  const at = (axis: Vector3, step: number) => obstacle.distance(point.clone().addScaledVector(axis, step));
  const way = new Vector3(...AXES.map((axis) => at(axis, 0.3) - at(axis, -0.3))).normalize();
  return sunk(obstacle, bone, point, way, -gap, -least);
}

/** The skin's signed distance from a probe, as the blended tangent planes of the samples near it. */
function probeSkin(body: PosedBody, regions: Region[], probe: Vector3) {
  const { position, normal: normals } = body.skin;
  const [offset, normal, outward] = [new Vector3(), new Vector3(), new Vector3()];
  const nearest = { bone: 0, share: 0 };
  let distance = 0;
  let total = 0;
  for (const { bone, vertices, centre, radius } of regions) {
    if (centre.distanceTo(probe) > radius + THIN_RADIUS_CM) continue;
    for (const vertex of vertices) {
      const apart = offset
        .fromArray(position, vertex * 3)
        .sub(probe)
        .lengthSq();
      if (apart > 64) continue;
      const share = Math.exp(-apart / 4);
      distance -= offset.dot(normal.fromArray(normals, vertex * 3)) * share;
      outward.addScaledVector(normal, share);
      total += share;
      if (share > nearest.share) Object.assign(nearest, { bone, share });
    }
  }
  return total ? { bone: nearest.bone, distance: distance / total, outward: outward.normalize() } : undefined;
}

function barInside(body: PosedBody, regions: Region[], obstacle: Obstacle, probes: Vector3[], radius: number) {
  const fists = obstacle.held ? [body.anchor(PART.fistL), body.anchor(PART.fistR)] : [];
  return probes.flatMap((probe) => {
    const skin = fists.some((fist) => fist.distanceTo(probe) < 8) ? undefined : probeSkin(body, regions, probe);
    return skin ? sunk(obstacle, skin.bone, probe, skin.outward.negate(), radius - skin.distance) : [];
  });
}

export function missesInside(body: PosedBody, obstacles: readonly Obstacle[]): Miss[] {
  const regions = regionsOf(body);
  return obstacles.flatMap((obstacle) => {
    const near = regions.filter(
      ({ bone, centre, radius }) => obstacle.distance(centre) < radius && !(obstacle.held && HANDS.includes(bone)),
    );
    if (!near.length) return [];
    if (obstacle.thinBar) return barInside(body, near, obstacle, obstacle.thinBar.probes, obstacle.thinBar.radius);
    return near.flatMap((region) => skinInside(body, region, obstacle));
  });
}
