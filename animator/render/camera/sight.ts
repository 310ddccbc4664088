// What can be seen from a direction, measured on the sample vertices with a coarse depth buffer.
import type { Vector3 } from 'three';
import type { Piece } from '../../equipment/prop';
import type { Frame, Performance } from '../../motion/performance';
import { bodyView } from '../../rig/body-view';
import { MIRROR } from '../../rig/skeleton';
import { isSolid, piecePatches, type Patches } from '../patches';
import { samplesOn } from './action';
import { axesOf, type Cloud, type Direction } from './camera';
import { cubeOf, type Samples } from './samples';

/** One of the few moments by which a camera is judged. */
export interface Glimpse {
  frame: Frame;
  /** The weights of a motion's glimpses sum to 1. */
  weight: number;
  skin: Patches;
  blockers: Cloud;
}

export interface Subject {
  samples: Samples;
  /** The peak comes first. */
  glimpses: Glimpse[];
  fixedBlockers: Cloud;
  /** Whether each sample is on a lit primary muscle. */
  primary: boolean[];
  onHead: boolean[];
}

/** Square centimetres of skin as the camera sees them, at one glimpse. */
export interface Sight {
  muscle: number;
  skin: number;
  /** What the camera would see too, but for the props. */
  hidden: number;
}

const MOST_GLIMPSES = 6;
const CELL = 3.5;
const CELLS = 80;
/** Skin this little behind the nearest thing in its cell is the same surface, seen at a slant. */
const SAME_SURFACE = 7;
/** A hidden head spoils a picture more than its size suggests. */
const HEAD_WEIGHT = 3;

function blockersOf(pieces: readonly Piece[]) {
  const taken = new Set<number>();
  const points: number[] = [];
  for (const { position } of pieces.filter((piece) => isSolid(piece) && piece.finish !== 'mat').map(piecePatches)) {
    for (let i = 0; i < position.length / 3; i++) {
      const cube = cubeOf(position, i);
      if (!taken.has(cube)) points.push(position[3 * i], position[3 * i + 1], position[3 * i + 2]);
      taken.add(cube);
    }
  }
  return new Float32Array(points);
}

export function subjectOf(performance: Performance, samples: Samples): Subject {
  const { peak, keys, kind, lit, fixedPieces } = performance;
  const others = [...new Set(keys.map(({ moment }) => moment))].filter((moment) => moment !== peak);
  const stride = Math.ceil(others.length / (MOST_GLIMPSES - 1));
  const moments = [peak, ...others.filter((_, i) => i % stride === 0)];
  const peakWeight = Math.max(1 / moments.length, { hold: 0.8, repetition: 0.5, loop: 0.4, flow: 0 }[kind]);
  const glimpses = moments.map((moment, i) => {
    const frame = performance.frameAt(moment);
    const weight = i ? (1 - peakWeight) / (moments.length - 1) : peakWeight;
    return { frame, weight, skin: samples.posed(frame.stance), blockers: blockersOf(frame.pieces) };
  });

  const { muscle, muscleIds, position } = samples.figure;
  const primaries = lit.filter(({ role }) => role === 'primary');
  const primary = samples.vertices.map((v) =>
    primaries.some(
      ({ muscleId, sides }) =>
        muscleId === muscleIds[muscle[v]] && sides.some((side) => MIRROR[side] * position[3 * v] >= 0),
    ),
  );
  return { samples, glimpses, primary, onHead: samplesOn(samples, ['head']), fixedBlockers: blockersOf(fixedPieces) };
}

const [fixedDepths, propDepths, skinDepths] = [0, 1, 2].map(() => new Float32Array(CELLS * CELLS));

/** Draws points into a depth buffer through `m`, whose rows give column, row and depth, and notes each one's cell. */
function cover(depths: Float32Array, cloud: Cloud, m: Float64Array, cells?: Uint16Array) {
  for (let i = 0, at = 0; at < cloud.length; i++, at += 3) {
    const column = m[0] * cloud[at] + m[1] * cloud[at + 1] + m[2] * cloud[at + 2] + m[3];
    const row = m[4] * cloud[at] + m[5] * cloud[at + 1] + m[6] * cloud[at + 2] + m[7];
    if (column < 0 || row < 0 || column >= CELLS || row >= CELLS) continue;
    const depth = m[8] * cloud[at] + m[9] * cloud[at + 1] + m[10] * cloud[at + 2];
    const cell = (row | 0) * CELLS + (column | 0);
    if (depth > depths[cell]) depths[cell] = depth;
    if (cells) cells[i] = cell;
  }
}

function tally(
  { position, normal, area }: Patches,
  cells: Uint16Array,
  { x, y, z }: Vector3,
  { primary, onHead }: Subject,
  counted: readonly boolean[],
): Sight {
  const sight = { muscle: 0, skin: 0, hidden: 0 };
  for (let i = 0, at = 0; i < area.length; i++, at += 3) {
    const seen = area[i] * (x * normal[at] + y * normal[at + 1] + z * normal[at + 2]);
    if (seen <= 0 || !counted[i]) continue;
    const front = x * position[at] + y * position[at + 1] + z * position[at + 2] + SAME_SURFACE;
    if (skinDepths[cells[i]] > front) continue;
    if (propDepths[cells[i]] > front) {
      sight.hidden += onHead[i] ? HEAD_WEIGHT * seen : seen;
    } else {
      sight.skin += seen;
      if (primary[i]) sight.muscle += seen;
    }
  }
  return sight;
}

/** One sight for each glimpse, of the samples that are `counted`. */
export function look(subject: Subject, direction: Direction, counted: readonly boolean[]) {
  const { glimpses, fixedBlockers } = subject;
  const { right, up, back } = axesOf(direction);
  const hips = bodyView(glimpses[0].frame.stance.bones).joint('pelvis');
  const inCells = (axis: Vector3) => [...axis.divideScalar(CELL), CELLS / 2 - hips.dot(axis)];
  const projection = Float64Array.of(...inCells(right), ...inCells(up), ...back);
  const cells = new Uint16Array(counted.length);

  cover(fixedDepths.fill(-Infinity), fixedBlockers, projection);
  return glimpses.map(({ skin, blockers }) => {
    propDepths.set(fixedDepths);
    cover(propDepths, blockers, projection);
    cover(skinDepths.fill(-Infinity), skin.position, projection, cells);
    return tally(skin, cells, back, subject, counted);
  });
}
