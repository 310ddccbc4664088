import { BufferAttribute, BufferGeometry, DynamicDrawUsage, Mesh, ShaderMaterial } from 'three';
import { closeEyes } from '../../figure/closed-eyes';
import { MUSCLES_PER_VERTEX, type Figure } from '../../figure/figure';
import { meshNormals } from '../../figure/mesh-normals';
import { skin } from '../../figure/skin';
import type { LitMuscle } from '../../motion/performance';
import { smoothstep } from '../../rig/maths';
import { MIRROR } from '../../rig/skeleton';
import type { Stance } from '../../rig/stance';
import { fibreTexture } from './fibre-texture';
import { FLESH_FRAGMENT_GLSL, FLESH_VERTEX_GLSL } from './flesh-shader';
import { occlusionUniforms } from './occlusion';

export interface Flesh {
  mesh: Mesh<BufferGeometry, ShaderMaterial>;
  /** Colours these muscles and no others. */
  light(lit: readonly LitMuscle[]): void;
  setEyesClosed(eyesClosed: boolean): void;
  /** Lit muscles swell and brighten as `effort` goes from 0 to 1. */
  pose(stance: Stance, effort: number): void;
}

/** Two a vertex: the share of it that is lit at all, and the share that is primary. */
export function litShares(figure: Figure, lit: readonly LitMuscle[]) {
  const shares = new Float32Array(figure.vertexCount * 2);
  for (const { muscleId, role, sides } of lit) {
    const muscle = figure.muscleIds.indexOf(muscleId);
    if (muscle < 0) throw new Error(`The figure has no muscle called "${muscleId}".`);
    figure.nearMuscle.forEach((near, at) => {
      if (near !== muscle) return;
      const vertex = Math.floor(at / MUSCLES_PER_VERTEX);
      for (const side of sides) {
        const share = (figure.nearShare[at] / 255) * smoothstep(-1, 1, MIRROR[side] * figure.position[vertex * 3]);
        shares[vertex * 2] += share;
        if (role === 'primary') shares[vertex * 2 + 1] += share;
      }
    });
  }
  return shares;
}

/** Stretched skin is shaded by its posed triangles, so only the sculpted detail that they lack is skinned. */
function subtractMeshNormals(figure: Figure): Figure {
  const faceted = meshNormals(figure.index, figure.position);
  return { ...figure, normal: figure.normal.map((value, index) => value - faceted[index]) };
}

export function createFlesh(figure: Figure): Flesh {
  const everyVertex = new Uint32Array(figure.vertexCount).map((_, vertex) => vertex);
  const position = figure.position.slice();
  const normal = figure.normal.slice();
  const faceted = new Float32Array(normal.length);
  let detailed = subtractMeshNormals(figure);
  const toneAttribute = new BufferAttribute(figure.tone.slice(), 2);
  const geometry = new BufferGeometry()
    .setIndex(new BufferAttribute(figure.index, 1))
    .setAttribute('position', new BufferAttribute(position, 3).setUsage(DynamicDrawUsage))
    .setAttribute('normal', new BufferAttribute(normal, 3).setUsage(DynamicDrawUsage))
    .setAttribute('grain', new BufferAttribute(figure.grain, 4))
    .setAttribute('tone', toneAttribute)
    .setAttribute('cover', new BufferAttribute(figure.cover, 3));
  const lighting = new BufferAttribute(litShares(figure, []), 2);
  geometry.setAttribute('lit', lighting);
  const uniforms = { ...occlusionUniforms, effort: { value: 0 }, fibres: { value: fibreTexture() } };
  const mesh = new Mesh(
    geometry,
    new ShaderMaterial({ uniforms, vertexShader: FLESH_VERTEX_GLSL, fragmentShader: FLESH_FRAGMENT_GLSL }),
  );
  mesh.frustumCulled = false;

  return {
    mesh,
    light(lit) {
      lighting.set(litShares(figure, lit)).needsUpdate = true;
    },
    setEyesClosed(eyesClosed) {
      const bindFigure = eyesClosed ? closeEyes(figure) : figure;
      detailed = subtractMeshNormals(bindFigure);
      toneAttribute.set(bindFigure.tone).needsUpdate = true;
    },
    pose(stance, effort) {
      skin(detailed, stance, everyVertex, position, normal);
      meshNormals(figure.index, position, faceted);
      for (let at = 0; at < normal.length; at++) normal[at] += faceted[at];
      geometry.attributes.position.needsUpdate = true;
      geometry.attributes.normal.needsUpdate = true;
      uniforms.effort.value = effort;
    },
  };
}
