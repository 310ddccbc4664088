import { Plane, Vector3 } from 'three';
import type { Vec3 } from '../../rig/maths';
import { sided } from '../parts/contacts';
import { cable } from '../parts/rigging';
import {
  along,
  beams,
  between,
  bothSides,
  disc,
  handGrip,
  held,
  towards,
  tube,
  vec,
  type Point,
} from '../parts/solids';
import type { Drive } from '../parts/stack';
import { carryPair, guidedHandle, hinge } from '../parts/tracks';

/** The left lever, at the start of its travel. */
export interface HandLever {
  /** Where the grip is at each end of the movement. */
  start: Vec3;
  end: Vec3;
  /** The pivot is the nearest place to this that is equally far from both. */
  pivotNear: Vec3;
  /** From the grip's free end to the end that joins the lever. */
  gripAxis: Vec3;
  /** From the grip to the tip of the lever's beam. */
  tip: Vec3;
  /** How far the middle of the beam is cranked from straight. */
  crank: Vec3;
  /** Where the cable from the middle of the beam goes. */
  cableTo: Point;
}

/** A mirrored pair of levers whose grips swing through `start` and `end`, hauling cables as they go. */
export function handLevers({ start, end, pivotNear, gripAxis, tip, crank, cableTo }: HandLever) {
  const pivot = new Plane()
    .setFromNormalAndCoplanarPoint(towards(start, end), between(start, end))
    .projectPoint(vec(pivotNear), new Vector3());
  const axle = towards(pivot, start).cross(towards(pivot, end)).normalize();
  const track = hinge(pivot, axle, start);
  const beamTip = vec(start).add(vec(tip));
  const hub = along(pivot, axle, vec(tip).dot(axle));
  const bend = between(hub, beamTip).add(vec(crank));
  const axis = vec(gripAxis).normalize();
  const lever = [
    handGrip(start, axis, 15),
    ...tube([along(start, axis, 8), along(start, axis, 10), beamTip], 1.4, 'steel').map(held),
    ...beams([hub, bend, beamTip], { width: 4, depth: 5, across: axle }),
    disc(hub, axle, 4.6, 8, 'iron'),
  ];
  const towed = (grip: Vector3) => track.follow(grip).point(bend);
  const drive: Drive = {
    drawn: (body) => towed(body.grip('L').point).distanceTo(vec(cableTo)),
    pieces: (body) => [
      ...carryPair(track, lever, (side) => body.grip(side).point),
      ...bothSides((_, side) => cable(sided(towed(sided(body.grip(side).point, side)), side), sided(cableTo, side))),
    ],
  };
  return { hub, drive, features: { handle: guidedHandle('lever grips', track, axis), start, end } };
}
