// Seats and body supports on their own frames, for a figure whose hips are over the origin.
import type { Vec3 } from '../../rig/maths';
import { plane, rail } from './contacts';
import { BASE, crossFoot, post, tie } from './frame';
import { HIP_ABOVE_SEAT, seatPads, type SeatShape } from './seat';
import { ACROSS, along, atX, beam, beams, disc, grip, pitched, tube, UP, type Point } from './solids';
import { pair } from './tracks';
import { pad, PAD_THICKNESS, roller } from './upholstery';

/** With the feet flat on the floor, the thighs are about level. */
const SEAT_HEIGHT = 44;

const seatPost = (top: number, z: number) => [
  post([0, top, z], { width: 4.6, finish: 'steel' }),
  post([0, top - 11, z], { width: 6.5 }),
  disc([5, top - 15, z], ACROSS, 1.7, 4, 'rubber'),
];

/** A seat with no back. */
export function stool(height = SEAT_HEIGHT) {
  const hip: Vec3 = [0, height + HIP_ABOVE_SEAT, 0];
  return {
    pieces: [...pad([0, height, 2], UP, 36, 34), ...seatPost(height - PAD_THICKNESS, 0), ...crossFoot(0)],
    features: { seat: plane('seat', [0, height, 0], UP), hip },
  };
}

/** A seat with a back pad, braced from behind. */
export function backedSeat(shape: Partial<SeatShape> = {}) {
  const { pieces, underSeat, behindBack, features } = seatPads({ height: SEAT_HEIGHT, incline: 82, ...shape });
  const [under, brace] = [underSeat(16), behindBack(42)];
  const rear = brace.z - 10;
  const frame = [
    ...beams([underSeat(28), underSeat(-8), behindBack(0), behindBack((shape.backLength ?? 84) - 8)], { width: 5 }),
    ...seatPost(under.y, under.z),
    beam([0, BASE, rear], brace),
    tie([0, under.z], [0, rear]),
    ...crossFoot(under.z, 36),
    ...crossFoot(rear, 56),
  ];
  return { pieces: [...pieces, ...frame], rear, features };
}

/** A pad for the breastbone of a trunk that leans forward by `lean` degrees, on a post between the knees. */
export function chestPad(hip: Vec3, lean: number) {
  const [spine, front] = [pitched(90 - lean), pitched(-lean)];
  const face = along(along(hip, spine, 33), front, 11.5);
  const normal = pitched(180 - lean);
  const elbow = along(face, front, 20);
  return {
    pieces: [
      ...pad(face, normal, 22, 30),
      beam(along(face, front, PAD_THICKNESS), along(elbow, front, 8), { width: 4, finish: 'steel' }),
      post(along(elbow, UP, 4)),
    ],
    surface: plane('chest pad', face, normal),
  };
}

/** Two rollers on one axle, either side of a central frame. */
export const rollerPair = (centre: Point) => [
  disc(centre, ACROSS, 1.4, 46, 'steel'),
  ...pair(roller(atX(centre, 12.5), 19)),
];

/** Holds the thighs down on a seat of the usual height. */
export const thighRollers = () => [...rollerPair([0, 66, 31]), ...seatPost(68, 31)];

/** A `backedSeat` with grips beside the hips, square to arms that reach down to them. */
export function seatWithGrips(shape: SeatShape) {
  const seat = backedSeat(shape);
  const [downTrunk, front] = [pitched(-shape.incline), pitched(90 - shape.incline)];
  const centre = along(along(seat.features.hip, downTrunk, 12), front, -2).setX(27);
  const onGrip = (distance: number) => along(centre, pitched(100 - shape.incline), distance);
  const root = seatPads(shape).underSeat(4);
  const grips = pair(...tube([root, atX(root, 23), onGrip(-10)], 1.5), grip(onGrip(-9), onGrip(9)));
  const handle = rail('seat grips', onGrip(-3), onGrip(3));
  return { ...seat, pieces: [...seat.pieces, ...grips], features: { ...seat.features, handle } };
}
