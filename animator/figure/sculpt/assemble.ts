// Turns the sculpted left half into a whole figure.
import type { Vec3 } from '../../rig/maths';
import { DRIVES, leftDrive } from '../drives';
import { MUSCLES_PER_VERTEX, type Figure } from '../figure';
import { MUSCLE_IDS } from '../muscles/sheets';
import { SWELLINGS } from '../shape/swellings';
import { SKIN_BONES } from '../skin-bones';
import type { BakedMorph } from './resculpt';
import { gather, startsOf, vectorAt, type Labels } from './surface';
import { OPPOSITE_BONE, opposites, packWeights, weightsAt, type SkinWeights, type WeightList } from './weight-lists';

export interface Half extends SkinWeights, Pick<Figure, 'position' | 'normal' | 'grain' | 'tone' | 'cover'> {
  /** The normals of the body under the muscles. */
  smoothNormal: Float32Array;
  correctives: BakedMorph[];
  near: Labels;
}

const LEAST_OFFSET = 0.01;
const OPPOSITE_DRIVE = opposites(DRIVES);
const LEFT_SWELLINGS = Object.entries(SWELLINGS).map(([name, offsetAt]) => ({ drive: leftDrive(name), offsetAt }));

function morphsAt({ position, smoothNormal, correctives }: Half, vertex: number) {
  const point = vectorAt(position, vertex);
  const normal = vectorAt(smoothNormal, vertex);
  const morphs = LEFT_SWELLINGS.map(({ drive, offsetAt }) => ({ drive, offset: offsetAt(point, normal) }));
  for (const { drive, slots, offsets } of correctives) {
    if (slots[vertex] >= 0) morphs.push({ drive, offset: vectorAt(offsets, slots[vertex]) });
  }
  return morphs.flatMap(({ drive, offset }): { drive: number; offset: Vec3 }[] => {
    if (offset.every((part) => Math.abs(part) < LEAST_OFFSET)) return [];
    if (point[0] !== 0) return [{ drive, offset }];
    return [drive, OPPOSITE_DRIVE[drive]].map((either) => ({
      drive: either,
      offset: [0, offset[1] / 2, offset[2] / 2],
    }));
  });
}

/** The rig bone with most of the weight, helpers counted with the bone they follow. The midline stays with the trunk. */
function mainBone(weights: WeightList, onMidline: boolean) {
  const totals = new Map([[0, 0]]);
  for (const { bone, share } of weights) {
    const { follows } = SKIN_BONES[bone];
    if (!onMidline || OPPOSITE_BONE[bone] === bone) totals.set(follows, (totals.get(follows) ?? 0) + share);
  }
  return [...totals].reduce((best, next) => (next[1] > best[1] ? next : best))[0];
}

/** Keeps the vertices that `triangles` use, and adds the mirror image of those off the midline. */
export function assemble(half: Half, triangles: Uint32Array): Figure {
  const onMidline = (vertex: number) => half.position[vertex * 3] === 0;
  const left = [...new Set(triangles)];
  const right = left.filter((vertex) => !onMidline(vertex));
  const sources = [...left, ...right];
  const leftSlot = new Uint32Array(half.position.length / 3);
  left.forEach((vertex, slot) => (leftSlot[vertex] = slot));
  const rightSlot = leftSlot.slice();
  right.forEach((vertex, slot) => (rightSlot[vertex] = left.length + slot));

  const gatherVectors = (vectors: Float32Array) =>
    gather(vectors, 3, sources).map((value, at) => (at >= left.length * 3 && at % 3 === 0 ? -value : value));
  function bothSides<T>(onLeft: (vertex: number) => T, mirrored: (value: T) => T) {
    const values = left.map(onLeft);
    return [...values, ...right.map((vertex) => mirrored(values[leftSlot[vertex]]))];
  }

  const weights = bothSides(
    (vertex) => weightsAt(half, vertex, onMidline(vertex)),
    (list) => list.map(({ bone, share }) => ({ bone: OPPOSITE_BONE[bone], share })),
  );
  const morphs = bothSides(
    (vertex) => morphsAt(half, vertex),
    (list) =>
      list.map(({ drive, offset: [x, y, z] }) => ({ drive: OPPOSITE_DRIVE[drive], offset: [-x, y, z] as const })),
  );
  const bones = bothSides(
    (vertex) => mainBone(weights[leftSlot[vertex]], onMidline(vertex)),
    (bone) => OPPOSITE_BONE[bone],
  );
  const index = new Uint32Array(triangles.length * 2);
  index.set(triangles.map((vertex) => leftSlot[vertex]));
  index.set(triangles.map((vertex) => rightSlot[vertex]).reverse(), triangles.length);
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
    nearMuscle: new Int8Array(gather(half.near.label, MUSCLES_PER_VERTEX, sources)),
    nearShare: new Uint8Array(
      gather(half.near.share, MUSCLES_PER_VERTEX, sources).map((share) => Math.round(share * 255)),
    ),
    grain: gather(half.grain, 4, sources),
    tone: gather(half.tone, 2, sources),
    cover: gather(half.cover, 3, sources),
    ...packWeights(weights),
    core: gatherVectors(half.core),
    morphStart: startsOf(morphs),
    morphDrive: new Uint8Array(everyMorph.map(({ drive }) => drive)),
    morphOffset: new Float32Array(everyMorph.flatMap(({ offset }) => offset)),
  };
}
