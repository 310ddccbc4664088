// A barbell with one end in a hinge on the floor.
import type { Vector3 } from 'three';
import { spot } from '../parts/contacts';
import { placed, type Placement } from '../parts/placement';
import { loadedSleeve, type PlateSize } from '../parts/plates';
import {
  ACROSS,
  along,
  atY,
  box,
  capsule,
  disc,
  FORWARD,
  framed,
  handGrip,
  held,
  rod,
  vec,
  type Point,
} from '../parts/solids';
import { carry, guidedHandle, hinge, pair } from '../parts/tracks';
import type { BodyView, Piece } from '../prop';

interface Landmine {
  pivot: Vector3;
  /** The way that the bar points when it lies level; `hand` and `grips` are as they then are. */
  heading: Point;
  hand: Vector3;
  grips: Piece[];
  plates: PlateSize[];
  sleeve: number;
  /** Roughly where the hand is at each end of the movement. */
  stroke: [start: Point, end: Point];
}

function landmine(name: string, options: Placement, { pivot, heading, hand, grips, plates, sleeve, stroke }: Landmine) {
  const onBar = (distance: number) => along(pivot, heading, distance);
  const track = hinge(pivot, ACROSS, hand);
  const [inner, ...load] = loadedSleeve(onBar(179), heading, sleeve, plates);
  const bar = [
    rod(onBar(-3), onBar(28), 3.3, 'frame'),
    rod(onBar(28), onBar(41), 2.5),
    rod(onBar(41), onBar(179), 1.5),
    framed(inner),
    ...load,
    ...grips,
  ];
  const fixed = [
    framed(box([34, 1.6, 34], atY(pivot, 0.8), 'iron')),
    ...[-4.4, 4.4].map((x) => box([1.2, 12, 10], along(pivot, ACROSS, x), 'frame')),
    disc(pivot, ACROSS, 1.2, 13, 'steel'),
  ];
  const moving = (body: BodyView) => carry(track, bar, body.grip('L').point);
  const [start, end] = stroke.map((near) => spot(track.follow(vec(near)).point(hand)));
  return placed(name, options, { fixed, moving }, { handle: guidedHandle(name, track, heading), start, end });
}

/** Anchored behind the figure, which straddles it and rows a V-handle. */
export function tBar(options: Placement = {}) {
  const hand = vec([8, 18, 26]);
  const strut = (end: number) => held(capsule(along(hand, FORWARD, end), [0, 7, hand.z + end / 2], 0.9));
  const grips = pair(handGrip(hand, FORWARD, 13), strut(-6.5), strut(6.5));
  return landmine('T-bar', options, {
    pivot: vec([0, 7, -138]),
    heading: FORWARD,
    hand,
    grips,
    plates: ['medium', 'medium', 'medium'],
    sleeve: 41,
    stroke: [
      [0, 54, 22],
      [0, 84, 8],
    ],
  });
}

/** Anchored ahead of the left shoulder. The left hand closes round the bar's tip, thumb uppermost. */
export function landminePress(options: Placement = {}) {
  const hand = vec([21, 7, -24]);
  return landmine('landmine', options, {
    pivot: vec([21, 7, 192]),
    heading: [0, 0, -1],
    hand,
    grips: [handGrip(hand, FORWARD, 16, 'steel')],
    plates: ['medium'],
    sleeve: 29,
    stroke: [
      [0, 142, 22],
      [0, 181, 62],
    ],
  });
}
