import { spot } from '../parts/contacts';
import { tie } from '../parts/frame';
import { placed, type Placement } from '../parts/placement';
import { cable, PULLEY_RADIUS } from '../parts/rigging';
import { stool, thighRollers } from '../parts/seating';
import { along, beam, beams, UP } from '../parts/solids';
import { stackLoaded, weightStack } from '../parts/stack';
import { ATTACHMENTS, type AttachmentName } from './attachments';
import { cableDrive } from './cable-drive';

const HEIGHT = 228;
const STACK = 88;

/** A seat with thigh rollers under a high pulley. The figure faces the stack. */
export function latPulldown(options: Placement & { attachment?: AttachmentName } = {}) {
  const attachment = ATTACHMENTS[options.attachment ?? 'wideBar']('L');
  const seat = stool();
  const stack = weightStack({ at: [0, STACK], turn: 180, height: HEIGHT });
  const pulley = spot([0, stack.outlet.y, 22]);
  const frame = [
    ...seat.pieces,
    ...thighRollers(),
    tie([0, 0], [0, STACK]),
    ...beams([
      [0, HEIGHT, STACK],
      [0, HEIGHT, 14],
    ]),
    beam([0, HEIGHT, 24], [0, pulley[1] - 2, 24], { width: 4 }),
    cable(
      along(stack.outlet, [0, 1, 1], PULLEY_RADIUS),
      along(along(pulley, UP, PULLEY_RADIUS), [0, 0, -1], PULLEY_RADIUS),
    ),
  ];
  const drive = cableDrive({ swivel: pulley, facing: [0, 0, -1], over: 1, ratio: 1 }, attachment);
  return placed('lat pulldown', options, stackLoaded(frame, stack, drive), {
    ...seat.features,
    handle: attachment.handle,
    pulley,
  });
}
