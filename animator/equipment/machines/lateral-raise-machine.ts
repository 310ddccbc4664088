import { loose, riding } from '../parts/contacts';
import { tie } from '../parts/frame';
import { placed, type Placement } from '../parts/placement';
import { cable } from '../parts/rigging';
import { backedSeat } from '../parts/seating';
import { along, beams, bothSides, disc, FORWARD, framed, handGrip, held, tube, vec } from '../parts/solids';
import { stackLoaded, weightStack } from '../parts/stack';
import { hinge, pair } from '../parts/tracks';
import { roller } from '../parts/upholstery';
import type { BodyView } from '../prop';
import { outriggers } from './outriggers';

const STACK = -58;
const AXLE = vec([18, 106, -27]);

/** Each lever ends in a roller outside the elbow, whose spindle runs on to the hand. */
const levers = (body: BodyView) =>
  bothSides((out, side) => {
    const centre = riding(body, `arm${side}`, [out * 9.6, -25, 0]);
    const tip = vec(centre).setZ(AXLE.z);
    const { point, thumb } = body.grip(side);
    return [
      ...beams([vec(AXLE).setX(out * AXLE.x), tip], { width: 4, depth: 5, across: FORWARD }),
      framed(roller(centre, 22, FORWARD)),
      ...tube([tip, along(centre, FORWARD, 22), along(point, thumb, 8)], 1.3, 'steel').map(held),
      handGrip(point, thumb),
    ];
  });

/** Seated upright with the elbows bent, lifting rollers that swing about axles behind the shoulders. */
export function lateralRaiseMachine(options: Placement = {}) {
  const seat = backedSeat({ incline: 88, backLength: 56, backWidth: 24 });
  const stack = weightStack({ at: [0, STACK], height: 150 });
  const cam = along(AXLE, FORWARD, -4);
  const track = hinge(AXLE, FORWARD, vec(AXLE).setY(76));
  const frame = [
    ...seat.pieces,
    tie([0, seat.rear], [0, STACK]),
    ...outriggers(along(AXLE, FORWARD, -8), STACK),
    ...pair(disc(cam, FORWARD, 9, 2.4, 'iron'), disc(cam, FORWARD, 1.8, 14, 'steel'), cable(cam, stack.outlet)),
  ];
  const built = stackLoaded(frame, stack, {
    pieces: levers,
    drawn: (body) => 0.7 * track.travel(body.joint('forearmL')),
  });
  return placed('lateral raise machine', options, built, { ...seat.features, handle: loose('lever grips') });
}
