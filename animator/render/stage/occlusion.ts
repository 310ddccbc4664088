// Soft shade from capsules inside the body, summed per vertex, so that no shadow pass is needed.
import { Vector3, Vector4 } from 'three';
import { onSide } from '../../rig/body-view';
import { pointOnBone } from '../../rig/kinematics';
import { ARM, LEG, type LimbFrame } from '../../rig/limb-frames';
import type { Vec3 } from '../../rig/maths';
import { BONE, SIDES, type BoneName, type LimbBone } from '../../rig/skeleton';
import type { Stance } from '../../rig/stance';

type Capsule = [bone: BoneName, from: Vec3, to: Vec3, radius: number];

const onLimbs = (limb: LimbFrame, bone: LimbBone, from: Vec3, to: Vec3, radius: number) =>
  SIDES.map((s): Capsule => [`${bone}${s}`, onSide(limb.toBind(from), s), onSide(limb.toBind(to), s), radius]);

const CAPSULES: Capsule[] = [
  ['head', [0, 166, 2], [0, 171, 0.5], 7],
  ['chest2', [-6, 134, 0], [6, 134, 0], 9.5],
  ['lumbar2', [-4, 114, 1], [4, 114, 1], 8.5],
  ['pelvis', [-6, 95, -2], [6, 95, -2], 9],
  ...onLimbs(ARM, 'arm', [0, 5, 0], [0, 27, 0], 3.9),
  ...onLimbs(ARM, 'forearm', [0, 32, 0], [0, 51, 0], 2.9),
  ...onLimbs(ARM, 'hand', [0, 59, 0], [0, 66, 0], 2.3),
  ...onLimbs(LEG, 'thigh', [0, 12, 0], [0, 36, 0], 6.6),
  ...onLimbs(LEG, 'shin', [0, 46, -1], [0, 74, -1], 4.2),
  ...onLimbs(LEG, 'foot', [0, 90, -1], [0, 91.5, 12], 3),
];

/** Spread these into the uniforms of any material that uses `OCCLUSION_GLSL`. The stage keeps them up to date. */
export const occlusionUniforms = {
  /** One end and the radius. */
  capsuleStarts: { value: CAPSULES.map(() => new Vector4()) },
  /** The way to the other end, and 1 over its squared length. */
  capsuleSpans: { value: CAPSULES.map(() => new Vector4()) },
};

// Written out for each capsule: a software renderer indexes uniforms in a loop slowly.
const SHADED_BY_EACH = CAPSULES.map((_, i) => `pastCapsule(place, facing, capsuleStarts[${i}], capsuleSpans[${i}])`);

/** `openness(position, normal)`, in stage space: 1 in the open, towards 0 where the body or the floor is close. */
export const OCCLUSION_GLSL = /* glsl */ `
  uniform vec4 capsuleStarts[${CAPSULES.length}];
  uniform vec4 capsuleSpans[${CAPSULES.length}];

  float pastCapsule(vec3 place, vec3 facing, vec4 start, vec4 span) {
    vec3 toward = start.xyz - place;
    toward += span.xyz * clamp(-dot(toward, span.xyz) * span.w, 0., 1.);
    float nearness = inversesqrt(dot(toward, toward) + .01);
    float width = min(start.w * nearness, .92);
    return 1. - max(dot(facing, toward), 0.) * nearness * width * min(width * 1.7, 1.);
  }

  float pastBody(vec3 place, vec3 facing) {
    return ${SHADED_BY_EACH.join(' * ')};
  }

  float openness(vec3 place, vec3 facing) {
    float height = max(place.y, 0.);
    return pastBody(place, facing) * (1. - (.4 - .4 * facing.y) / (1. + height * height * .02));
  }
`;

const from = new Vector3();
const to = new Vector3();

export function placeOccluders({ bones }: Stance) {
  CAPSULES.forEach(([bone, start, end, radius], i) => {
    pointOnBone(bones, BONE[bone], start, from);
    pointOnBone(bones, BONE[bone], end, to).sub(from);
    occlusionUniforms.capsuleStarts.value[i].set(from.x, from.y, from.z, radius);
    occlusionUniforms.capsuleSpans.value[i].set(to.x, to.y, to.z, 1 / to.lengthSq());
  });
}
