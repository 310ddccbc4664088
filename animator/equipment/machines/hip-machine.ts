import { spot } from '../parts/contacts';
import { tie } from '../parts/frame';
import { placed, type Placement } from '../parts/placement';
import { cable, pulley } from '../parts/rigging';
import { seatWithGrips } from '../parts/seating';
import { ACROSS, atY, beam, beams, box, disc, FORWARD, framed, UP } from '../parts/solids';
import { stackLoaded, weightStack } from '../parts/stack';
import { carryPair, hinge, pair } from '../parts/tracks';
import { pad } from '../parts/upholstery';

const SEAT = 54;
const HIP_X = 8.8;
const ARM_HEIGHT = 38;
const STACK = -72;

/** Each leg rides a lever that swings about its hip. The pads are outside the knees to push `out`, inside to push `in`. */
export function hipMachine(options: Placement & { push: 'out' | 'in' }) {
  const way = options.push === 'out' ? 1 : -1;
  const seat = seatWithGrips({ height: SEAT, incline: 76, front: 16, backLength: 66, seatWidth: 38, backWidth: 32 });
  const stack = weightStack({ at: [0, STACK], height: 145 });
  const knee = spot([HIP_X, SEAT + 11, 43]);
  const axle = spot([HIP_X, ARM_HEIGHT, 0]);
  const track = hinge(axle, UP, knee);
  const [padX, postX, sole] = [HIP_X + way * 7, HIP_X + way * 12.5, knee[1] - 51];
  const lever = [
    disc(atY(axle, ARM_HEIGHT - 4), UP, 5.5, 2.4, 'iron'),
    ...beams([axle, [HIP_X, ARM_HEIGHT, 28], [HIP_X, sole - 4, 32], [HIP_X, sole - 4, 52]], { width: 4 }),
    box([13, 2, 28], [HIP_X, sole - 1, 50], 'rubber'),
    ...beams(
      [
        [HIP_X, ARM_HEIGHT, 26],
        [postX, ARM_HEIGHT + 4, 30],
        [postX, knee[1] - 6, 38],
      ],
      { width: 3 },
    ),
    ...pad([padX, knee[1] - 1, 39], [-way, 0, 0], 22, 17, FORWARD).map(framed),
  ];
  const low = atY(stack.outlet, ARM_HEIGHT - 4);
  const frame = [
    ...seat.pieces,
    tie([0, seat.rear], [0, STACK]),
    beam([-13, ARM_HEIGHT + 4, 0], [13, ARM_HEIGHT + 4, 0], { width: 4 }),
    cable(stack.outlet, low),
    ...pulley([0, low.y + 4, low.z + 4], ACROSS),
    ...pair(cable(low, atY(axle, low.y))),
  ];
  const built = stackLoaded(frame, stack, {
    pieces: (body) => carryPair(track, lever, (side) => body.joint(`shin${side}`)),
    drawn: (body) => way * track.travel(body.joint('shinL')),
  });
  return placed('hip machine', options, built, { ...seat.features, knee });
}
