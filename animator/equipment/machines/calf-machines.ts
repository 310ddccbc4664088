import { loose, plane, riding, spot } from '../parts/contacts';
import { crossFoot, skid, tie } from '../parts/frame';
import { placed, type Placement } from '../parts/placement';
import { loadedSleeve } from '../parts/plates';
import { cable, pulley } from '../parts/rigging';
import { stool } from '../parts/seating';
import {
  ACROSS,
  along,
  atX,
  beam,
  beams,
  bothSides,
  box,
  disc,
  handGrip,
  held,
  rod,
  towards,
  tube,
  UP,
  vec,
} from '../parts/solids';
import { stackLoaded, weightStack } from '../parts/stack';
import { pair, slide } from '../parts/tracks';
import { pad } from '../parts/upholstery';
import type { BodyView } from '../prop';
import { shoulderYoke } from './shoulder-yoke';

const STEP = 12;

/** A step for the balls of the feet, which stand at `z`; the heels hang behind it. */
const toeStep = (z: number) => ({
  pieces: [
    box([52, 3, 13], [0, STEP - 1.5, z + 3.5], 'rubber', { rounding: 1.2 }),
    ...pair(box([5, STEP - 3, 10], [22, (STEP - 3) / 2, z + 4], 'frame')),
  ],
  features: { step: plane('step', [0, STEP, 0], UP), ball: spot([10, STEP, z]) },
});

/** Shoulder pads on a carriage that runs up rails in front of the figure. */
export function standingCalfMachine(options: Placement = {}) {
  const [railZ, stackZ, height] = [50, 72, 205];
  const step = toeStep(12);
  const stack = weightStack({ at: [0, stackZ], turn: 180, height });
  const at = (x: number, up: number, before: number) => vec([x, STEP + 94 + up, before]);
  const yoke = shoulderYoke(at, railZ - 5);
  const track = slide(at(0, 56, 0), UP);
  const tow = at(0, 52, railZ);
  const carriage = [
    ...yoke.pieces,
    ...pair(disc(at(15.5, 56, railZ), UP, 3.4, 24, 'iron')),
    beam(atX(tow, -15), atX(tow, 15), { width: 5 }),
  ];
  const frame = [
    ...step.pieces,
    ...pair(
      rod([15.5, 3, railZ], [15.5, height, railZ], 1.6),
      ...beams(
        [
          [15.5, height, stackZ],
          [15.5, height, railZ],
        ],
        { width: 5 },
      ),
      ...skid([22, 24], [22, stackZ + 16]),
    ),
    tie([-22, railZ], [22, railZ]),
    ...pulley([0, 12, railZ + 6], ACROSS),
    cable([0, 12, railZ + 11], stack.outlet),
  ];
  const built = stackLoaded(frame, stack, {
    pieces: (body) => {
      const carried = track.follow(body.joint('neck1'));
      return [
        ...carriage.map(carried.piece),
        ...yoke.grips(body, carried),
        cable([0, 12, railZ + 1], carried.point(tow)),
      ];
    },
    drawn: (body) => track.travel(body.joint('neck1')),
  });
  return placed('standing calf machine', options, built, { ...step.features, handle: yoke.handle });
}

/** Pads on the knees lift a plate-loaded lever that runs forward between the legs. */
export function seatedCalfMachine(options: Placement = {}) {
  const seat = stool(52);
  const step = toeStep(54);
  const pivot = vec([0, 30, 4]);
  const moving = (body: BodyView) => {
    const face = atX(riding(body, 'thighL', [0, -35, 6]), 0);
    // The pads slope with the thighs, which taper to the knees.
    const up = body.direction('thighL', [0, -0.22, 1]).setX(0).normalize();
    const yoke = along(face, up, 9);
    const link = along(face, UP, -38).setZ(40);
    const lever = towards(pivot, link);
    const horn = vec(lever).cross(vec(ACROSS));
    return [
      ...pair(...pad(atX(face, 11), vec(up).negate(), 17, 16)),
      rod(atX(yoke, -18), atX(yoke, 18), 2, 'frame'),
      rod(yoke, link, 1.6),
      beam(pivot, along(pivot, lever, 92), { width: 5 }),
      ...loadedSleeve(along(along(pivot, lever, 86), horn, 5), horn, 22, ['medium', 'medium']),
      ...bothSides((out, side) => {
        const { point, thumb } = body.grip(side);
        return [
          handGrip(point, thumb),
          ...tube([along(point, thumb, -7), atX(yoke, out * 16)], 1.3, 'steel').map(held),
        ];
      }),
    ];
  };
  const fixed = [
    ...seat.pieces,
    ...step.pieces,
    disc(pivot, ACROSS, 4, 10, 'iron'),
    tie([0, 0], [0, 58]),
    ...crossFoot(58, 56),
  ];
  return placed(
    'seated calf machine',
    options,
    { fixed, moving },
    { ...seat.features, ...step.features, handle: loose('pad grips') },
  );
}
