import { degrees, type Vec3 } from '../../rig/maths';
import { MIRROR, SIDES, type Side } from '../../rig/skeleton';
import { rail } from '../parts/contacts';
import { post, skid, tie } from '../parts/frame';
import { placed, type Placement } from '../parts/placement';
import { cable } from '../parts/rigging';
import { ACROSS, beams, box, disc, FORWARD, grip, tube } from '../parts/solids';
import { stackLoaded, weightStack } from '../parts/stack';
import { pair } from '../parts/tracks';
import type { Prop } from '../prop';
import { ATTACHMENTS, type Attachment, type AttachmentName } from './attachments';
import { cableDrive } from './cable-drive';

const HEIGHT = 226;
const COLUMN = -8;
const STACK = -34;
const [LOWEST, HIGHEST] = [12, 212];

/** Built with its pulley over the origin, then stood at `from`, facing `toward`. */
function tower(from: readonly [number, number], toward: number, height: number, attachment: Attachment) {
  if (height < LOWEST || height > HIGHEST)
    throw new RangeError(`A pulley sits from ${LOWEST} to ${HIGHEST} cm high, not ${height}`);
  const stack = weightStack({ at: [0, STACK], height: HEIGHT });
  const frame = [
    post([0, HEIGHT, COLUMN], { width: 5, finish: 'steel' }),
    ...beams([
      [0, HEIGHT, STACK],
      [0, HEIGHT, 1],
    ]),
    tie([0, STACK], [0, COLUMN]),
    ...skid([-16, COLUMN], [16, COLUMN]),
    box([8, 15, 9], [0, height, COLUMN + 1], 'iron', { rounding: 1 }),
    disc([6, height, COLUMN], ACROSS, 1.7, 5, 'steel'),
    cable([0, height, 0], [0, HEIGHT, 0]),
    cable(stack.outlet, stack.outlet.clone().setY(HEIGHT)),
    ...pair(
      grip([21, 102, -4], [21, 142, -4]),
      ...[100, 144].flatMap((y) =>
        tube(
          [
            [21, y, STACK],
            [21, y, -4],
          ],
          1.7,
        ),
      ),
    ),
  ];
  const drive = cableDrive(
    { swivel: [0, height, 0], facing: FORWARD, over: height > 100 ? 1 : -1, ratio: 0.5 },
    attachment,
  );
  const support = rail('tower rail', [-21, 107, -4], [-21, 137, -4]);
  return placed('tower', { at: from, turn: toward }, stackLoaded(frame, stack, drive), { support });
}

export interface TowerOptions extends Placement {
  attachment?: AttachmentName;
  /** Of the pulley. */
  height?: number;
  /** Where the pulley is. The tower stands beyond it, square to the stage. */
  from?: readonly [x: number, z: number];
  /** The hand or ankle that takes a one-sided attachment. */
  side?: Side;
}

/** One adjustable pulley on its weight stack. */
export function cableTower(options: TowerOptions = {}) {
  const { attachment: name = 'handle', height = 205, from: [x, z] = [0, 60], side = 'L' } = options;
  const attachment = ATTACHMENTS[name](side);
  const built = tower([x, z], 90 * Math.round(degrees(Math.atan2(-x, -z)) / 90), height, attachment);
  const pulley: Vec3 = [x, height, z];
  return placed('cable tower', options, built, { handle: attachment.handle, support: built.support, pulley });
}

export interface CrossoverOptions extends Pick<TowerOptions, 'at' | 'turn' | 'height' | 'from'> {
  /** Each hand takes the cable from the far tower. */
  crossed?: boolean;
}

/** Two towers with a D-handle each. `from` places the left pulley, and the right is its mirror image. */
export function cableCrossover(options: CrossoverOptions = {}) {
  const { height = 190, from: [x, z] = [115, -40], crossed = false } = options;
  const towers = SIDES.map((hand) => {
    const out = MIRROR[hand] * (crossed ? -1 : 1);
    return tower([out * x, z], -90 * out, height, ATTACHMENTS.handle(hand));
  });
  const fixed = [
    ...towers.flatMap((built) => built.fixed),
    ...beams([
      [-x, HEIGHT, z],
      [x, HEIGHT, z],
    ]),
  ];
  const moving: Prop['moving'] = (body, keys) => towers.flatMap((built) => built.moving?.(body, keys) ?? []);
  const pulley: Vec3 = [x, height, z];
  return placed('cable crossover', options, { fixed, moving }, { handle: ATTACHMENTS.handle('L').handle, pulley });
}
