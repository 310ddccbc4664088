// Bakes correctives: poses a patch of skin, eases out its folds, lays the muscles back on and records the difference.
import { Matrix3, Vector3 } from 'three';
import { placeBones } from '../../rig/kinematics';
import { smoothstep } from '../../rig/maths';
import { anglesOf } from '../../rig/pose';
import type { Stance } from '../../rig/stance';
import { driveValues, leftDrive } from '../drives';
import type { JointCorrectives } from '../shape/correctives';
import { towardsSurface, type Solid } from '../shape/solids';
import { skin, type Skinned } from '../skin';
import { blurVectors, gather, normalsOf, patchOf, vectorAt, type Surface } from './surface';
import { packWeights, weightsAt, type SkinWeights } from './weight-lists';

export interface BakedMorph {
  drive: number;
  /** Where each vertex of the surface is in `offsets`, or −1. */
  slots: Int32Array;
  offsets: Float32Array;
}

const EASING_STEPS = 8;

const read = (vectors: Float32Array, vertex: number) => new Vector3().fromArray(vectors, vertex * 3);

function fillOut(position: Float32Array, vertices: Uint32Array, filler: Solid) {
  for (const vertex of vertices) {
    const point = vectorAt(position, vertex);
    if (filler(point) < 0) position.set(towardsSurface(filler, point), vertex * 3);
  }
}

function ease(patch: Surface, position: Float32Array, rounds: number, free: Uint32Array, filler?: Solid) {
  let eased: Float32Array = position.slice();
  for (let step = 0; step < EASING_STEPS; step++) {
    if (filler) fillOut(eased, free, filler);
    eased = blurVectors(patch, eased, rounds / EASING_STEPS, free);
  }
  return { position: eased, normal: normalsOf(patch, eased, 6) };
}

/** Where each vertex goes, and how it turns. */
function poseWithRotations(patch: Surface, skinned: Omit<Skinned, 'normal'>, stance: Stance) {
  const posed = new Float32Array(patch.count * 3);
  const axes = [0, 1, 2].map((axis) => {
    const turned = posed.map((_, at) => Number(at % 3 === axis));
    skin({ ...skinned, normal: turned }, stance, patch.vertices, posed, turned);
    return turned;
  });
  return {
    posed,
    rotationAt: (vertex: number) =>
      new Matrix3().fromArray([
        ...vectorAt(axes[0], vertex),
        ...vectorAt(axes[1], vertex),
        ...vectorAt(axes[2], vertex),
      ]),
  };
}

export function resculpt(surface: Surface, weights: SkinWeights, joint: JointCorrectives): BakedMorph[] {
  const centre = new Vector3(...joint.centre);
  const fromEdge = ({ position }: Surface, vertex: number) => joint.radius - read(position, vertex).distanceTo(centre);
  const { patch, sources, slots } = patchOf(surface, (vertex) => fromEdge(surface, vertex) > 0);
  const free = patch.vertices.filter((vertex) => fromEdge(patch, vertex) > 1);
  const carried = {
    ...packWeights(sources.map((vertex) => weightsAt(weights, vertex, false))),
    core: gather(weights.core, 3, sources),
    morphStart: new Uint32Array(patch.count + 1),
    morphDrive: new Uint8Array(),
    morphOffset: new Float32Array(),
  };
  const atRest = ease(patch, patch.position, joint.easing, free);

  const baked: BakedMorph[] = [];
  for (const { drive, pose, filler } of joint.correctives) {
    const stance = { bones: placeBones(anglesOf(pose)), chest: 0, belly: 0 };
    const drives = driveValues(stance).slice();
    const position = patch.position.map((value, at) =>
      baked.reduce((sum, morph) => sum + drives[morph.drive] * morph.offsets[at], value),
    );
    const { posed, rotationAt } = poseWithRotations(patch, { ...carried, position }, stance);
    const eased = ease(patch, posed, joint.easing, free, filler);
    const morph = { drive: leftDrive(drive), slots, offsets: new Float32Array(posed.length) };
    for (const vertex of free) {
      const rotation = rotationAt(vertex);
      const relief = read(patch.position, vertex).sub(read(atRest.position, vertex));
      const height = relief.dot(read(atRest.normal, vertex));
      const sideways = relief.projectOnPlane(read(atRest.normal, vertex)).applyMatrix3(rotation);
      const wanted = read(eased.position, vertex).add(sideways).addScaledVector(read(eased.normal, vertex), height);
      const strength = smoothstep(1, 6, fromEdge(patch, vertex)) / drives[morph.drive];
      wanted
        .sub(read(posed, vertex))
        .applyMatrix3(rotation.transpose())
        .multiplyScalar(strength)
        .toArray(morph.offsets, vertex * 3);
    }
    baked.push(morph);
  }
  return baked;
}
