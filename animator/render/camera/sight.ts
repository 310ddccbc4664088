// What can be seen from a direction, measured on the sample vertices with a coarse depth buffer.
import { Vector3 } from 'three';
import type { Piece } from '../../equipment/prop';
import type { Frame, Performance } from '../../motion/performance';
import { MIRROR } from '../../rig/skeleton';
import { isSolid, piecePatches, type Patches } from '../patches';
import { pointsWhere } from './action';
import { axesOf, type Cloud, type Direction } from './camera';
import { cubeOf, type Samples } from './samples';

/** One of the few moments by which a camera is judged. */
export interface Glimpse {
  frame: Frame;
  /** The weights of a motion's glimpses sum to 1. */
  weight: number;
  skin: Patches;
  blockers: Cloud[];
}

export interface Subject {
  samples: Samples;
  /** The peak comes first. */
  glimpses: Glimpse[];
  fixedBlockers: Cloud[];
  /** Whether each sample is on a lit primary muscle. */
  primary: boolean[];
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

function blockersOf(pieces: readonly Piece[]) {
  const taken = new Set<number>();
  return pieces
    .filter((piece) => isSolid(piece) && piece.finish !== 'mat')
    .map(piecePatches)
    .map(({ position }) => pointsWhere(position, (i) => taken.size < taken.add(cubeOf(position, i)).size));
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
  return { samples, glimpses, primary, fixedBlockers: blockersOf(fixedPieces) };
}

const [fixedDepths, propDepths, skinDepths] = [0, 1, 2].map(() => new Float32Array(CELLS * CELLS));

/** One sight for each glimpse, of the samples that are `counted`. */
export function look({ glimpses, fixedBlockers, primary }: Subject, direction: Direction, counted: readonly boolean[]) {
  const { right, up, back } = axesOf(direction);
  const hips = new Vector3().fromArray(glimpses[0].frame.stance.bones, 4);
  const [left, bottom] = [right, up].map((axis) => hips.dot(axis) - (CELL * CELLS) / 2);
  const along = ({ x, y, z }: Vector3, cloud: Cloud, at: number) =>
    x * cloud[at] + y * cloud[at + 1] + z * cloud[at + 2];

  function cellOf(cloud: Cloud, at: number) {
    const column = Math.floor((along(right, cloud, at) - left) / CELL);
    const row = Math.floor((along(up, cloud, at) - bottom) / CELL);
    return column < 0 || row < 0 || column >= CELLS || row >= CELLS ? 0 : row * CELLS + column;
  }

  function cover(depths: Float32Array, cloud: Cloud) {
    for (let at = 0; at < cloud.length; at += 3) {
      const cell = cellOf(cloud, at);
      depths[cell] = Math.max(depths[cell], along(back, cloud, at));
    }
  }

  fixedDepths.fill(-Infinity);
  for (const cloud of fixedBlockers) cover(fixedDepths, cloud);
  return glimpses.map(({ skin: { position, normal, area }, blockers }): Sight => {
    propDepths.set(fixedDepths);
    for (const cloud of blockers) cover(propDepths, cloud);
    cover(skinDepths.fill(-Infinity), position);
    let [muscle, skin, hidden] = [0, 0, 0];
    for (let i = 0; i < area.length; i++) {
      const seen = area[i] * along(back, normal, 3 * i);
      if (seen <= 0 || !counted[i]) continue;
      const cell = cellOf(position, 3 * i);
      const front = along(back, position, 3 * i) + SAME_SURFACE;
      if (skinDepths[cell] > front) continue;
      if (propDepths[cell] > front) {
        hidden += seen;
      } else {
        skin += seen;
        if (primary[i]) muscle += seen;
      }
    }
    return { muscle, skin, hidden };
  });
}
