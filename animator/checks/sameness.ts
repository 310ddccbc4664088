import { Vector3 } from 'three';
import type { Movement } from '../motion/library';
import type { Performance } from '../motion/performance';
import { BONES } from '../rig/skeleton';
import { BONE_STRIDE } from '../rig/stance';

const VISIBLE_DIFFERENCE_CM = 4;

/** What tells a movement from the others of its library: its props, and its joints at each key. */
export interface Likeness {
  asset: string;
  setting: string;
  shapes: Vector3[][];
}

export function likenessOf({ asset, motion }: Movement, { keys }: Performance): Likeness {
  const jointOf = (bones: Float64Array, bone: number) => new Vector3().fromArray(bones, bone * BONE_STRIDE + 4);
  return {
    asset,
    setting: [asset.split('/')[0], ...(motion.props ?? []).map(({ name }) => name).sort()].join(),
    shapes: keys.map(({ body }) => BONES.map((_, bone) => jointOf(body.bones, bone).sub(jointOf(body.bones, 0)))),
  };
}

const showsOnlyShapesOf = (one: Likeness, other: Likeness) =>
  one.shapes.every((shape) =>
    other.shapes.some((match) => shape.every((joint, bone) => joint.distanceTo(match[bone]) < VISIBLE_DIFFERENCE_CM)),
  );

export function samenessFaults(likenesses: readonly Likeness[]): string[] {
  return likenesses.flatMap((one, index) =>
    likenesses
      .slice(0, index)
      .filter(
        (other) => one.setting === other.setting && showsOnlyShapesOf(one, other) && showsOnlyShapesOf(other, one),
      )
      .map((other) => `${one.asset} is the same movement as ${other.asset}`),
  );
}
