// Turns the sculpted left half into a whole figure.
import type { Vec3 } from '../../rig/maths';
import { DRIVES } from '../drives';
import { MUSCLES_PER_VERTEX, type Figure } from '../figure';
import { MUSCLE_IDS } from '../muscles/sheets';
import { SKIN_BONES } from '../skin-bones';
import { MORPHS } from './morphs';
import { startsOf, vectorAt } from './surface';

export interface Half extends Pick<Figure, 'position' | 'normal' | 'core' | 'grain' | 'tone' | 'cover'> {
  /** The normals of the body under the muscles. */
  smoothNormal: Float32Array;
  weights: Float32Array[];
  near: { label: Int16Array; share: Float32Array };
}

const LEAST_WEIGHT = 0.004;

const opposites = (names: readonly string[]) =>
  names.map((name) => names.indexOf(name.replace(/[LR]$/, (side) => (side === 'L' ? 'R' : 'L'))));
const OPPOSITE_BONE = opposites(SKIN_BONES.map(({ name }) => name));
const OPPOSITE_DRIVE = opposites(DRIVES);
const LEFT_MORPHS = Object.entries(MORPHS).map(([name, offsetAt]) => ({
  drive: DRIVES.findIndex((drive) => drive === name || drive === `${name}L`),
  offsetAt,
}));

function weightsAt({ weights, position }: Half, vertex: number) {
  const onMidline = position[vertex * 3] === 0;
  const found: { bone: number; share: number }[] = [];
  for (let bone = 0; bone < weights.length; bone++) {
    const share = (weights[bone][vertex] + weights[onMidline ? OPPOSITE_BONE[bone] : bone][vertex]) / 2;
    if (share > LEAST_WEIGHT) found.push({ bone, share: share - LEAST_WEIGHT });
  }
  const total = found.reduce((sum, { share }) => sum + share, 0);
  return found.map(({ bone, share }) => ({ bone, share: share / total })).sort((a, b) => b.share - a.share);
}

function morphsAt({ position, smoothNormal }: Half, vertex: number) {
  const point = vectorAt(position, vertex);
  const normal = vectorAt(smoothNormal, vertex);
  return LEFT_MORPHS.flatMap(({ drive, offsetAt }): { drive: number; offset: Vec3 }[] => {
    const offset = offsetAt(point, normal);
    if (offset.every((part) => Math.abs(part) < 0.005)) return [];
    if (point[0] !== 0) return [{ drive, offset }];
    return [drive, OPPOSITE_DRIVE[drive]].map((either) => ({
      drive: either,
      offset: [0, offset[1] / 2, offset[2] / 2],
    }));
  });
}

/** The rig bone with most of the weight, helpers counted with the bone they follow. The midline stays with the trunk. */
function mainBone(weights: ReturnType<typeof weightsAt>, onMidline: boolean) {
  const totals = new Map([[0, 0]]);
  for (const { bone, share } of weights) {
    const { follows } = SKIN_BONES[bone];
    if (!onMidline || OPPOSITE_BONE[bone] === bone) totals.set(follows, (totals.get(follows) ?? 0) + share);
  }
  return [...totals].reduce((best, next) => (next[1] > best[1] ? next : best))[0];
}

/** Keeps the vertices that `triangles` use, and adds the mirror image of those off the midline. */
export function assemble(half: Half, triangles: Uint32Array): Figure {
  const left = [...new Set(triangles)];
  const right = left.filter((vertex) => half.position[vertex * 3] !== 0);
  const sources = [...left, ...right];
  const leftSlot = new Uint32Array(half.position.length / 3);
  left.forEach((vertex, slot) => (leftSlot[vertex] = slot));
  const rightSlot = leftSlot.slice();
  right.forEach((vertex, slot) => (rightSlot[vertex] = left.length + slot));

  const gather = (values: ArrayLike<number>, size: number) =>
    new Float32Array(sources.length * size).map((_, at) => values[sources[Math.floor(at / size)] * size + (at % size)]);
  const gatherVectors = (vectors: Float32Array) =>
    gather(vectors, 3).map((value, at) => (at >= left.length * 3 && at % 3 === 0 ? -value : value));
  function bothSides<T>(onLeft: (vertex: number) => T, mirrored: (value: T) => T) {
    const values = left.map(onLeft);
    return [...values, ...right.map((vertex) => mirrored(values[leftSlot[vertex]]))];
  }

  const weights = bothSides(
    (vertex) => weightsAt(half, vertex),
    (list) => list.map(({ bone, share }) => ({ bone: OPPOSITE_BONE[bone], share })),
  );
  const morphs = bothSides(
    (vertex) => morphsAt(half, vertex),
    (list) =>
      list.map(({ drive, offset: [x, y, z] }) => ({ drive: OPPOSITE_DRIVE[drive], offset: [-x, y, z] as const })),
  );
  const bones = bothSides(
    (vertex) => mainBone(weights[leftSlot[vertex]], half.position[vertex * 3] === 0),
    (bone) => OPPOSITE_BONE[bone],
  );
  const index = new Uint32Array(triangles.length * 2);
  index.set(triangles.map((vertex) => leftSlot[vertex]));
  index.set(triangles.map((vertex) => rightSlot[vertex]).reverse(), triangles.length);
  const everyWeight = weights.flat();
  const everyMorph = morphs.flat();

  return {
    vertexCount: sources.length,
    index,
    position: gatherVectors(half.position),
    normal: gatherVectors(half.normal),
    twin: Uint32Array.from(sources, (vertex, slot) => (slot < left.length ? rightSlot : leftSlot)[vertex]),
    bone: Uint8Array.from(bones),
    muscleIds: MUSCLE_IDS,
    muscle: Int8Array.from(sources, (vertex) => half.near.label[vertex * MUSCLES_PER_VERTEX]),
    nearMuscle: new Int8Array(gather(half.near.label, MUSCLES_PER_VERTEX)),
    nearShare: new Uint8Array(gather(half.near.share, MUSCLES_PER_VERTEX).map((share) => Math.round(share * 255))),
    grain: gather(half.grain, 4),
    tone: gather(half.tone, 2),
    cover: gather(half.cover, 3),
    weightStart: startsOf(weights),
    weightBone: new Uint8Array(everyWeight.map(({ bone }) => bone)),
    weight: new Float32Array(everyWeight.map(({ share }) => share)),
    core: gatherVectors(half.core),
    morphStart: startsOf(morphs),
    morphDrive: new Uint8Array(everyMorph.map(({ drive }) => drive)),
    morphOffset: new Float32Array(everyMorph.flatMap(({ offset }) => offset)),
  };
}
