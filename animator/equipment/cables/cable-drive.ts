import { cable, leaving, pulley, PULLEY_RADIUS } from '../parts/rigging';
import { along, beam, capsule, soft, towards, UP, vec, type Point } from '../parts/solids';
import type { Drive } from '../parts/stack';
import type { Attachment } from './attachments';

export interface Outlet {
  /** Where the last pulley swivels on the frame. */
  swivel: Point;
  /** The level direction in which the pulley points when nothing pulls it aside. */
  facing: Point;
  /** 1 if the cable runs over the pulley, −1 if under. */
  over: 1 | -1;
  /** Centimetres that the stack rises for each centimetre of cable. */
  ratio: number;
}

/** A swivelling pulley, the cable from it and the attachment on its end. */
export function cableDrive({ swivel, facing, over, ratio }: Outlet, attachment: Attachment): Drive {
  const mount = vec(swivel);
  return {
    drawn: (body, keys) => ratio * attachment.hang(body, mount, keys).hook.distanceTo(mount),
    pieces: (body, keys) => {
      const { hook, pieces } = attachment.hang(body, mount, keys);
      const heading = along(vec(hook).sub(mount).setY(0), facing, 25).normalize();
      const wheel = along(mount, heading, PULLEY_RADIUS);
      const axle = vec(heading).cross(vec(UP));
      const start = leaving(wheel, axle, hook, over);
      const upCable = (distance: number) => along(hook, towards(hook, start), distance);
      return [
        ...pieces,
        soft(capsule(hook, upCable(6), 0.8)),
        soft(capsule(upCable(8), upCable(8.5), 1.8, 'rubber')),
        cable(start, hook),
        ...pulley(wheel, axle),
        beam(along(mount, heading, -3), along(wheel, heading, 2), { width: 3.6, depth: 4, across: axle }),
      ];
    },
  };
}
