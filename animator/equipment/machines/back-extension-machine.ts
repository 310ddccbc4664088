import { plane, riding, spot } from '../parts/contacts';
import { post, tie } from '../parts/frame';
import { placed, type Placement } from '../parts/placement';
import { stool } from '../parts/seating';
import { along, box, pitched } from '../parts/solids';
import type { BodyView } from '../prop';
import { rollerArm, rotary } from './rotary';

const BACK_ROLLER = 7;

/** A roller across the shoulder blades, pushed back about the hips, with the feet braced on a plate. */
export function backExtensionMachine(options: Placement = {}) {
  const seat = stool(56);
  const { hip } = seat.features;
  const [foot, normal] = [spot([11, 20, 70]), pitched(125)];
  const under = along(foot, normal, -1).setX(0);
  const frame = [
    ...seat.pieces,
    box([46, 2, 34], under, 'iron', { up: normal }),
    post(along(under, normal, -3)),
    tie([0, 0], [0, under.z + 4]),
  ];
  const rest = along(hip, [0, 40, -11.5 - BACK_ROLLER], 1);
  const driver = (body: BodyView) => riding(body, 'chest2', [0, 2, -8 - BACK_ROLLER]);
  const { built } = rotary({
    pivot: hip,
    driver,
    rest,
    lever: rollerArm(hip, rest, BACK_ROLLER),
    sense: -1,
    frame,
    stackZ: 42,
  });
  return placed('back-extension machine', options, built, {
    ...seat.features,
    plate: plane('foot plate', foot, normal),
    foot,
  });
}
