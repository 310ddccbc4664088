import { Vector3, type Quaternion } from 'three';
import { skin } from '../figure/skin';
import type { BodyPart } from '../rig/body-parts';
import type { Angles } from '../rig/joints';
import { directionOnBone, placeBones, placeDigits, pointOnBone } from '../rig/kinematics';
import type { Side } from '../rig/skeleton';
import type { SkinSamples } from './skin-samples';

export type Digits = Record<Side, readonly Quaternion[]>;
export type DirectionWord = 'points' | 'faces' | 'thumb';

/** Samples this near the nearest one share in a contact, so that it moves smoothly as a limb rolls. */
const CONTACT_SOFTNESS_CM = 0.2;

/** The figure in one pose, as the solver and the checks measure it. */
export class PosedBody {
  readonly bones: Float64Array;

  constructor(
    readonly samples: SkinSamples,
    readonly angles: Angles,
    digits: Digits,
  ) {
    this.bones = placeDigits(placeBones(angles), digits);
  }

  anchor(part: BodyPart) {
    return pointOnBone(this.bones, part.bone, part.anchor);
  }

  direction(part: BodyPart, word: DirectionWord) {
    return directionOnBone(this.bones, part.bone, part[word]);
  }

  /** The samples, skinned for this pose. They stay valid until another body is asked for its own. */
  get skin() {
    const { samples, bones } = this;
    if (samples.skinnedBones !== bones) {
      skin(samples.figure, { bones, chest: 0, belly: 0 }, samples.vertices, samples.position, samples.normal);
      samples.skinnedBones = bones;
    }
    return samples;
  }

  /** The place on some skin that is least by a signed distance. */
  nearest(vertices: Int32Array, distance: (point: Vector3) => number) {
    const { position } = this.skin;
    const sample = new Vector3();
    const distances = new Float64Array(vertices.length);
    let least = Infinity;
    for (let i = 0; i < vertices.length; i++) {
      distances[i] = distance(sample.fromArray(position, vertices[i] * 3));
      least = Math.min(least, distances[i]);
    }
    const point = new Vector3();
    let gap = 0;
    let total = 0;
    for (let i = 0; i < vertices.length; i++) {
      const beyond = (distances[i] - least) / CONTACT_SOFTNESS_CM;
      if (beyond > 8) continue;
      const share = Math.exp(-beyond);
      point.addScaledVector(sample.fromArray(position, vertices[i] * 3), share);
      gap += distances[i] * share;
      total += share;
    }
    return { point: point.divideScalar(total), gap: gap / total, least };
  }
}
