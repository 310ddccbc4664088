import type { Vector3 } from 'three';
import { post, skid, tie } from '../parts/frame';
import { cable, leaving } from '../parts/rigging';
import { ACROSS, along, atX, beams, disc, framed, rod, UP, vec, type Point } from '../parts/solids';
import { stackLoaded, weightStack } from '../parts/stack';
import { carry, hinge } from '../parts/tracks';
import { roller } from '../parts/upholstery';
import type { BodyView, Piece } from '../prop';

/** The lever swings in this plane, on the figure's right. */
export const LEVER_X = -33;
const BEARING_X = -40;
const CAM_X = -46;
const CAM_RADIUS = 13;

export interface Rotary {
  /** In line with the joint that works. */
  pivot: Point;
  /** The part of the figure that the lever follows, and where it is when the lever is as built. */
  driver(body: BodyView): Vector3;
  rest: Point;
  lever: Piece[];
  /** 1 if the working stroke carries a lever that points up forwards, −1 if backwards. */
  sense: 1 | -1;
  frame: Piece[];
  stackZ: number;
}

/** One lever on an axle across the machine, with its cam and stack on the figure's right. */
export function rotary({ pivot, driver, rest, lever, sense, frame, stackZ }: Rotary) {
  const { y, z } = vec(pivot);
  const track = hinge(pivot, ACROSS, rest);
  const stack = weightStack({ at: [CAM_X - 10, stackZ], turn: 90, height: Math.max(145, y + 60) });
  const cam = atX(pivot, CAM_X);
  const mounting = [
    post(along(atX(pivot, BEARING_X), UP, 5), { width: 6, depth: 8 }),
    ...skid([BEARING_X, Math.min(z, stackZ, 0) - 14], [BEARING_X, Math.max(z, stackZ, 0) + 14]),
    tie([0, 0], [BEARING_X, 0]),
    tie([BEARING_X, stackZ], [CAM_X - 10, stackZ]),
    rod(atX(pivot, LEVER_X + 4), atX(pivot, CAM_X - 3), 1.8),
    disc(atX(pivot, LEVER_X), ACROSS, 5, 6, 'iron'),
    disc(cam, ACROSS, CAM_RADIUS, 2.4, 'iron'),
    cable(leaving(cam, ACROSS, stack.outlet, sense, CAM_RADIUS), stack.outlet),
  ];
  const built = stackLoaded([...frame, ...mounting], stack, {
    pieces: (body) => carry(track, lever, driver(body)),
    drawn: (body) => 0.5 * sense * track.travel(driver(body)),
  });
  return { built, track };
}

/** An arm from the axle to a long roller across the machine. */
export const rollerArm = (pivot: Point, centre: Point, radius?: number) => [
  ...beams([atX(pivot, LEVER_X), atX(centre, LEVER_X)], { width: 4, depth: 5 }),
  rod(atX(centre, LEVER_X), atX(centre, 21), 1.5),
  framed(roller(atX(centre, 0), 40, ACROSS, radius)),
];
