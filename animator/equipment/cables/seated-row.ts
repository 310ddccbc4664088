import { plane, spot } from '../parts/contacts';
import { crossFoot, post, tie } from '../parts/frame';
import { placed, type Placement } from '../parts/placement';
import { cable } from '../parts/rigging';
import { HIP_ABOVE_SEAT } from '../parts/seat';
import { along, atX, atY, beam, box, pitched, UP } from '../parts/solids';
import { stackLoaded, weightStack } from '../parts/stack';
import { pair } from '../parts/tracks';
import { pad } from '../parts/upholstery';
import { ATTACHMENTS, type AttachmentName } from './attachments';
import { cableDrive } from './cable-drive';

const SEAT = 38;
const STACK = 132;

/** A long low bench with foot plates, facing a low pulley. */
export function seatedRow(options: Placement & { attachment?: AttachmentName } = {}) {
  const attachment = ATTACHMENTS[options.attachment ?? 'vHandle']('L');
  const stack = weightStack({ at: [0, STACK], turn: 180, height: 190 });
  const pulley = spot(atY(stack.outlet, 62).setZ(STACK - 17));
  const [foot, normal] = [spot([14, 28, 88]), pitched(155)];
  const behindPlates = along(foot, normal, -4.5);
  const frame = [
    ...pad([0, SEAT, -12], UP, 30, 76),
    beam([0, SEAT - 9.5, -46], [0, SEAT - 9.5, 22], { width: 5 }),
    ...[-38, 14].map((z) => post([0, SEAT - 9, z])),
    ...crossFoot(-38),
    tie([0, -38], [0, STACK]),
    ...pair(box([17, 2, 34], along(along(foot, normal, -1), pitched(65), 7), 'iron', { up: normal })),
    beam(atX(behindPlates, -20), atX(behindPlates, 20), { width: 5, across: normal }),
    post(atX(behindPlates, 0)),
    post([0, 66, pulley[2] + 5], { width: 5 }),
    cable(stack.outlet, pulley),
  ];
  const drive = cableDrive({ swivel: pulley, facing: [0, 0, -1], over: -1, ratio: 1 }, attachment);
  return placed('seated row', options, stackLoaded(frame, stack, drive), {
    seat: plane('seat', [0, SEAT, 0], UP),
    plate: plane('foot plates', foot, normal),
    handle: attachment.handle,
    hip: spot([0, SEAT + HIP_ABOVE_SEAT, 0]),
    foot,
    pulley,
  });
}
