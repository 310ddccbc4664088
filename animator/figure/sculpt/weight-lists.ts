// Turns a field of weights for each bone into a short list of bones for each vertex.
import { SKIN_BONES } from '../skin-bones';
import { startsOf } from './surface';

export interface SkinWeights {
  /** One field for each of `SKIN_BONES`. */
  weights: Float32Array[];
  core: Float32Array;
}

export type WeightList = { bone: number; share: number }[];

const LEAST_WEIGHT = 0.004;

/** For each name, the index of the same name on the other side. */
export const opposites = (names: readonly string[]) =>
  names.map((name) => names.indexOf(name.replace(/[LR]$/, (side) => (side === 'L' ? 'R' : 'L'))));
export const OPPOSITE_BONE = opposites(SKIN_BONES.map(({ name }) => name));

/** On the midline, left and right bones pull equally. */
export function weightsAt({ weights }: SkinWeights, vertex: number, onMidline: boolean): WeightList {
  const found: WeightList = [];
  for (let bone = 0; bone < weights.length; bone++) {
    const share = (weights[bone][vertex] + weights[onMidline ? OPPOSITE_BONE[bone] : bone][vertex]) / 2;
    if (share > LEAST_WEIGHT) found.push({ bone, share: share - LEAST_WEIGHT });
  }
  const total = found.reduce((sum, { share }) => sum + share, 0);
  return found.map(({ bone, share }) => ({ bone, share: share / total }));
}

export function packWeights(lists: WeightList[]) {
  const entries = lists.flat();
  return {
    weightStart: startsOf(lists),
    weightBone: new Uint8Array(entries.map(({ bone }) => bone)),
    weight: new Float32Array(entries.map(({ share }) => share)),
  };
}
