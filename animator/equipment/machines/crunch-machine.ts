import { loose, plane, riding } from '../parts/contacts';
import { post, tie } from '../parts/frame';
import { placed, type Placement } from '../parts/placement';
import { rollerPair, stool } from '../parts/seating';
import { along, atX, beams, bothSides, FORWARD, handGrip, held, rod, tube, vec } from '../parts/solids';
import { pad } from '../parts/upholstery';
import type { BodyView, Prop } from '../prop';
import { LEVER_X, rotary } from './rotary';

const PIVOT = vec([0, 73, -2]);

const yokeCentre = (body: BodyView) => riding(body, 'chest2', [0, 6, -17]);

/** A pad behind the shoulders, whose horns come over them to the hands. */
function yoke(body: BodyView) {
  const centre = yokeCentre(body);
  return [
    ...beams([atX(PIVOT, LEVER_X), atX(centre, LEVER_X)], { width: 4, depth: 5 }),
    rod(atX(centre, LEVER_X), atX(centre, 18), 2, 'frame'),
    ...pad(riding(body, 'chest2', [0, 6, -8.2]), body.direction('chest2', FORWARD), 30, 24),
    ...bothSides((out, side) => {
      const { point, thumb } = body.grip(side);
      const horn = [atX(centre, out * 17), riding(body, 'chest2', [out * 17, 34, -14]), along(point, thumb, 9)];
      return [handGrip(point, thumb, 16), ...tube(horn, 1.5).map(held)];
    }),
  ];
}

/** Seated, with grips beside the head. The yoke rides on the upper back as the spine curls. */
export function crunchMachine(options: Placement = {}) {
  const seat = stool();
  const frame = [
    ...seat.pieces,
    ...pad([0, 61, -12], FORWARD, 30, 20),
    post([0, 66, -22]),
    tie([0, 54], [0, -24]),
    ...rollerPair([0, 17, 52]),
    post([0, 19, 52], { width: 4.6 }),
  ];
  const { built } = rotary({
    pivot: PIVOT,
    driver: yokeCentre,
    rest: [0, 100, -20],
    lever: [],
    sense: 1,
    frame,
    stackZ: -44,
  });
  const moving: Prop['moving'] = (body, keys) => [...yoke(body), ...built.moving(body, keys)];
  return placed(
    'crunch machine',
    options,
    { ...built, moving },
    { ...seat.features, back: plane('lower back pad', [0, 0, -12], FORWARD), handle: loose('yoke grips') },
  );
}
