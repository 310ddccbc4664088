// Constraints for a part that rests on a surface or on the figure's own skin.
import { Vector3 } from 'three';
import type { Surface } from '../equipment/prop';
import type { BodyPart } from '../rig/body-parts';
import { AXES, lever, miss, turnMiss, type Constraint, type Row } from './miss';
import type { PosedBody } from './posed-body';

function touchingPoint(body: PosedBody, part: BodyPart, onPlane: Vector3, normal: Vector3) {
  const level = onPlane.dot(normal);
  if (part.flat !== 'plane') return body.nearest(body.samples.patch(part), (point) => point.dot(normal) - level);
  const point = body.anchor(part);
  return { point, gap: point.dot(normal) - level };
}

/** Rows for how far a point on a bone is from a track, given by the track's nearest point. */
export function trackRows(bone: number, point: Vector3, nearest: (point: Vector3) => Vector3): Row[] {
  const NUDGE_CM = 0.01;
  const offset = (from: Vector3) => from.clone().sub(nearest(from.clone()));
  const here = offset(point);
  const slopes = AXES.map((axis) => offset(point.clone().addScaledVector(axis, NUDGE_CM)).sub(here));
  return AXES.map((axis) => ({
    value: here.dot(axis),
    levers: [lever(bone, point, new Vector3(...slopes.map((slope) => slope.dot(axis))), 1 / NUDGE_CM)],
  }));
}

export function restsOn(part: BodyPart, surface: Surface): Constraint {
  const side = part.side ?? 'L';
  return (body) => {
    const anchor = body.anchor(part);
    const { point: onPlane, normal } = surface.locate(anchor.clone(), side);
    const { point, gap } = touchingPoint(body, part, onPlane, normal);
    const rows = [{ value: gap, levers: [lever(part.bone, point, normal)] }];
    const misses = [miss('contact', `${part.name} is off the ${surface.name}`, rows)];
    if (part.flat) {
      const what = `${part.name} is not flat on the ${surface.name}`;
      misses.push(turnMiss('flat', what, part.bone, body.direction(part, 'faces'), normal.clone().negate()));
    }
    if (surface.moves) {
      // The surface follows the part, so travel along the track opens no gap.
      const follows = AXES.map(
        (axis) => surface.locate(anchor.clone().add(axis), side).point.dot(normal) - onPlane.dot(normal),
      );
      rows[0].levers.push(lever(part.bone, anchor, new Vector3(...follows), -1));
      const overTrack = (at: Vector3) =>
        surface.locate(at.clone(), side).point.clone().sub(at).projectOnPlane(normal).add(at);
      const track = trackRows(part.bone, anchor, overTrack);
      misses.push(miss(part.rolls ? 'roll' : 'slide', `${part.name} slides on the ${surface.name}`, track));
    }
    return misses;
  };
}

/** Keeps a pivot from sliding across the plane with this normal. */
export function staysAt(pivot: BodyPart, place: Vector3, normal: Vector3): Constraint {
  const across = AXES.map((axis) => axis.clone().projectOnPlane(normal)).filter((axis) => axis.lengthSq() > 1e-6);
  return (body) => {
    const anchor = body.anchor(pivot);
    const drift = anchor.clone().sub(place);
    const rows = across.map((axis) => ({ value: drift.dot(axis), levers: [lever(pivot.bone, anchor, axis)] }));
    return [miss(pivot.rolls ? 'roll' : 'slide', `${pivot.name} slides from where it was planted`, rows)];
  };
}

/** Rests a part on the skin of another, at the samples `spot`. */
export function touches(part: BodyPart, other: BodyPart, spot: Int32Array): Constraint {
  return (body) => {
    const { position, normal: normals } = body.skin;
    const centre = new Vector3();
    const normal = new Vector3();
    for (const vertex of spot) {
      centre.addScaledVector(new Vector3().fromArray(position, vertex * 3), 1 / spot.length);
      normal.add(new Vector3().fromArray(normals, vertex * 3));
    }
    normal.normalize();
    const between = (point: Vector3, axis: Vector3) => [
      lever(part.bone, point, axis),
      lever(other.bone, point, axis, -1),
    ];
    const { point, gap } = touchingPoint(body, part, centre, normal);
    const anchor = body.anchor(part);
    const aside = AXES.map((axis) => axis.clone().projectOnPlane(normal)).map((axis) => ({
      value: anchor.dot(axis) - centre.dot(axis),
      levers: between(anchor, axis),
    }));
    const misses = [
      miss('contact', `${part.name} is off ${other.name}`, [{ value: gap, levers: between(point, normal) }]),
      miss('spot', `${part.name} is beside its spot on ${other.name}`, aside),
    ];
    if (part.flat) {
      const what = `${part.name} is not flat on ${other.name}`;
      misses.push(turnMiss('spotAngle', what, part.bone, body.direction(part, 'faces'), normal.negate(), other.bone));
    }
    return misses;
  };
}
