import { CircleGeometry, DataTexture, LinearFilter, Mesh, RedFormat, ShaderMaterial, Vector2 } from 'three';
import type { Patches } from '../patches';
import { STAGE_GLSL } from './colour';
import { castShadow, SHADOW_CELLS, SHADOW_SPAN } from './floor-shadow';

const darkness = new Uint8Array(SHADOW_CELLS ** 2);
const texture = new DataTexture(darkness, SHADOW_CELLS, SHADOW_CELLS, RedFormat);
texture.magFilter = texture.minFilter = LinearFilter;

export const floorUniforms = { floorShadow: { value: texture }, floorCentre: { value: new Vector2() } };

/** `onFloor(place)` is where a place on the stage is in `floorShadow`. */
export const FLOOR_GLSL = /* glsl */ `
  uniform vec2 floorCentre;
  vec2 onFloor(vec3 place) { return (place.xz - floorCentre) / ${SHADOW_SPAN}. + .5; }
`;

/** The floor is the stage's own colour, so only its shadows show. */
export function createFloor() {
  const material = new ShaderMaterial({
    uniforms: floorUniforms,
    depthTest: false,
    depthWrite: false,
    vertexShader: /* glsl */ `
      ${FLOOR_GLSL}
      varying vec2 spot;
      void main() {
        vec3 place = position + vec3(floorCentre.x, 0., floorCentre.y);
        spot = onFloor(place);
        gl_Position = projectionMatrix * viewMatrix * vec4(place, 1.);
      }`,
    fragmentShader: /* glsl */ `
      uniform sampler2D floorShadow;
      varying vec2 spot;
      void main() {
        float shadow = texture2D(floorShadow, spot).r * clamp(2.4 - 10. * dot(spot - .5, spot - .5), 0., 1.);
        gl_FragColor = vec4(${STAGE_GLSL} * (1. - .78 * shadow), 1.);
      }`,
  });
  const mesh = new Mesh(new CircleGeometry(SHADOW_SPAN / 2, 16).rotateX(-Math.PI / 2), material);
  mesh.renderOrder = -1;
  mesh.frustumCulled = false;

  return {
    mesh,
    centreOn: (x: number, z: number) => floorUniforms.floorCentre.value.set(x, z),
    shade(casters: readonly Patches[]) {
      const { x, y } = floorUniforms.floorCentre.value;
      castShadow(casters, x, y, darkness);
      texture.needsUpdate = true;
    },
  };
}
