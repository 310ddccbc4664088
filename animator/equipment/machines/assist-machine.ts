import { rail, spot } from '../parts/contacts';
import { skid } from '../parts/frame';
import { placed, type Placement } from '../parts/placement';
import { cable } from '../parts/rigging';
import { beam, beams, box, disc, framed, grip, rod, tube, UP } from '../parts/solids';
import { stackLoaded, weightStack } from '../parts/stack';
import { carry, pair, slide } from '../parts/tracks';
import { pad } from '../parts/upholstery';

const STACK = 72;
const RAIL = 56;
const HEIGHT = 236;
const BAR_HEIGHT = 226;
const DIP_HEIGHT = 114;
const KNEE_ABOVE_PAD = 5.6;

/** A kneeling pad that sinks under the figure and so lifts the stack, below pull-up grips and between dip grips. */
export function assistMachine(options: Placement = {}) {
  const stack = weightStack({ at: [0, STACK], turn: 180, height: HEIGHT });
  const track = slide([0, KNEE_ABOVE_PAD, 0], UP);
  const tow = spot([0, -9.5, RAIL + 3]);
  const platform = [
    ...pad([0, 0, -6], UP, 42, 40).map(framed),
    ...pair(beam([12, -9.5, -20], [12, -9.5, RAIL], { width: 5 }), disc([12, -9.5, RAIL], UP, 3.4, 20, 'iron')),
    box([24, 5, 8], tow, 'frame'),
  ];
  const frame = pair(
    rod([12, 3, RAIL], [12, HEIGHT, RAIL], 1.6),
    ...beams(
      [
        [12, HEIGHT, STACK],
        [12, HEIGHT, 22],
        [12, BAR_HEIGHT, 8],
      ],
      { width: 5 },
    ),
    ...beams(
      [
        [12, 3.2, RAIL],
        [36, 3.2, RAIL],
      ],
      { width: 5 },
    ),
    framed(grip([0, BAR_HEIGHT, 8], [48, BAR_HEIGHT, 8])),
    ...tube(
      [
        [21, DIP_HEIGHT, STACK],
        [30, DIP_HEIGHT, 50],
        [30, DIP_HEIGHT, 22],
      ],
      2.2,
    ),
    grip([30, DIP_HEIGHT, 22], [30, DIP_HEIGHT, -6]),
    ...skid([36, -20], [36, STACK + 14]),
    beam([36, 3, 26], [36, 34, 26]),
    box([18, 3, 26], [36, 35, 26], 'rubber'),
  );
  const built = stackLoaded(frame, stack, {
    pieces: (body) => {
      const knee = body.joint('shinL');
      return [...carry(track, platform, knee), cable([0, tow[1] + track.travel(knee), stack.outlet.z], stack.outlet)];
    },
    drawn: (body) => -track.travel(body.joint('shinL')),
  });
  return placed('assist machine', options, built, {
    knee: spot([9, 0, 6]),
    pullUpHandle: rail('pull-up grips', [20, BAR_HEIGHT, 8], [42, BAR_HEIGHT, 8]),
    dipHandle: rail('dip grips', [30, DIP_HEIGHT, 0], [30, DIP_HEIGHT, 16]),
    barHeight: BAR_HEIGHT,
    dipHeight: DIP_HEIGHT,
  });
}
