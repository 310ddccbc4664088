import { HANDLE_RADIUS } from '../../rig/hand-shapes';
import { plane, rail, spot } from '../parts/contacts';
import { placed, type Placement } from '../parts/placement';
import { HIP_ABOVE_SEAT } from '../parts/seat';
import { along, atX, beam, beams, box, grip, pitched, UP } from '../parts/solids';
import { pair } from '../parts/tracks';

const HEIGHT = 45;
const TIMBER = { width: 3.4, finish: 'wood' } as const;

/** A wooden chair with no arms. Hips over the origin sit tall, clear of its back. */
export function chair(options: Placement = {}) {
  const [upward, normal] = [pitched(98), pitched(8)];
  const onBack = (up: number) => along([0, HEIGHT, -20], upward, up);
  const top = onBack(44);
  const fixed = [
    box([44, 3, 43], [0, HEIGHT - 1.5, 0.5], 'wood', { rounding: 1.4 }),
    box([38, 5, 37], [0, HEIGHT - 5.5, -0.5], 'wood'),
    ...pair(
      beam([19, 0, 18], [19, HEIGHT - 3, 18], TIMBER),
      ...beams([[19, 1.4, -24], atX(onBack(0), 19), atX(top, 19)], TIMBER),
      beam([19, 18, -22], [19, 18, 18], { ...TIMBER, width: 2 }),
    ),
    ...[18, 32].map((up) => box([38, 7, 1.8], onBack(up), 'wood', { up: upward })),
    grip(atX(top, -19), atX(top, 19), 'wood'),
  ];
  return placed(
    'chair',
    options,
    { fixed },
    {
      seat: plane('chair seat', [0, HEIGHT, 0], UP),
      edge: rail('edge of the seat', [22.4, HEIGHT - 1.5, -14], [22.4, HEIGHT - 1.5, 14]),
      back: plane('chair back', along(top, normal, 0.9), normal),
      top: plane('top of the chair', along(top, UP, HANDLE_RADIUS), UP),
      rail: rail('chair rail', atX(top, -13), atX(top, 13)),
      railCentre: spot(top),
      hip: spot([0, HEIGHT + HIP_ABOVE_SEAT, 0]),
      height: HEIGHT,
    },
  );
}
