// Constraints for hands closed round handles.
import { Vector3 } from 'three';
import type { Handle } from '../equipment/prop';
import { PART } from '../rig/body-parts';
import { radians, type Vec3 } from '../rig/maths';
import { MIRROR, type Side } from '../rig/skeleton';
import { trackRows } from './contacts';
import { AXES, lever, miss, turnMiss, type Constraint } from './miss';

/** `thumbHint` says which way along the handle the thumb points; without it the hand stays the way round it is. */
export function grips(side: Side, handle: Handle, thumbHint?: Vec3): Constraint {
  const fist = PART[`fist${side}`];
  const askew = `hand${side} is askew on the ${handle.name}`;
  return (body) => {
    if (handle.mount === 'loose') return [];
    const thumb = body.direction(fist, 'thumb');
    const way = (axis: Vector3) => (axis.dot(thumbHint ? new Vector3(...thumbHint) : thumb) < 0 ? -1 : 1);
    if (handle.mount === 'bar') {
      const outward = new Vector3(MIRROR[side], 0, 0);
      const sign = way(outward);
      const slant = radians(handle.slant ?? 0);
      thumb.multiplyScalar(Math.cos(slant)).addScaledVector(body.direction(fist, 'faces'), -sign * Math.sin(slant));
      return [turnMiss('gripAngle', askew, fist.bone, thumb, outward.multiplyScalar(sign))];
    }
    const centre = body.anchor(fist);
    const { axis } = handle.locate(centre.clone(), side);
    const offHandle = trackRows(fist.bone, centre, (near) => handle.locate(near, side).point);
    return [
      miss('grip', `hand${side} is off the ${handle.name}`, offHandle),
      turnMiss('gripAngle', askew, fist.bone, thumb, axis.clone().multiplyScalar(way(axis))),
    ];
  };
}

/** Keeps a bar that both hands carry level and square, and the hands `widthCm` apart once that is known. */
export function carriesLevel(handle: Handle, widthCm?: number): Constraint {
  const axes = widthCm === undefined ? AXES.slice(1) : AXES;
  return (body) => {
    const [left, right] = [body.anchor(PART.fistL), body.anchor(PART.fistR)];
    const rows = axes.map((axis) => ({
      value: left.dot(axis) - right.dot(axis) - axis.x * (widthCm ?? 0),
      levers: [lever(PART.fistL.bone, left, axis), lever(PART.fistR.bone, right, axis, -1)],
    }));
    return [miss('grip', `the hands shift on the ${handle.name}`, rows)];
  };
}
