import { Color, ShaderMaterial } from 'three';
import type { Finish } from '../../equipment/prop';
import { FLOOR_GLSL, floorUniforms } from './floor';
import { OCCLUSION_GLSL, occlusionUniforms } from './occlusion';

interface Look {
  colour: string;
  /** The strength of its highlight and rim. */
  gloss: number;
  /** How much it mirrors a bright ceiling and a dark floor. */
  metal?: number;
  opacity?: number;
  /** Centimetres between vertices. What the body rests on needs them close, to carry its shadow. */
  spacing: number;
}

export const FINISHES: Record<Finish, Look> = {
  steel: { colour: '#c3c8d0', gloss: 0.55, metal: 0.8, spacing: 8 },
  frame: { colour: '#7d828c', gloss: 0.12, metal: 0.15, spacing: 12 },
  iron: { colour: '#585b64', gloss: 0.13, metal: 0.2, spacing: 12 },
  pad: { colour: '#5f5d5e', gloss: 0.05, spacing: 3 },
  rubber: { colour: '#46484f', gloss: 0.04, spacing: 4 },
  cable: { colour: '#a4a9b2', gloss: 0.1, spacing: 300 },
  wood: { colour: '#a08c70', gloss: 0.04, spacing: 3 },
  wall: { colour: '#70727c', gloss: 0, opacity: 0.3, spacing: 5 },
  mat: { colour: '#486066', gloss: 0, spacing: 300 },
  cork: { colour: '#a8957a', gloss: 0, spacing: 3 },
  cloth: { colour: '#7f93a8', gloss: 0, spacing: 4 },
};

const vertexShader = /* glsl */ `
  ${OCCLUSION_GLSL}
  ${FLOOR_GLSL}
  varying vec3 viewNormal;
  varying vec2 spot;
  varying float open;
  void main() {
    vec3 place = (modelMatrix * vec4(position, 1.)).xyz;
    viewNormal = normalMatrix * normal;
    #ifdef ON_FLOOR
      spot = onFloor(place);
    #else
      open = openness(place, mat3(modelMatrix) * normal);
    #endif
    gl_Position = projectionMatrix * viewMatrix * vec4(place, 1.);
  }`;

const fragmentShader = /* glsl */ `
  uniform sampler2D floorShadow;
  uniform vec3 colour;
  uniform float gloss, metal, alpha;
  varying vec3 viewNormal;
  varying vec2 spot;
  varying float open;
  const vec3 KEY = normalize(vec3(-.5, .65, .6));
  const vec3 HALFWAY = normalize(KEY + vec3(0., 0., 1.));
  void main() {
    #ifdef ON_FLOOR
      float reached = 1. - .7 * texture2D(floorShadow, spot).r;
    #else
      float reached = mix(.28, 1., open);
    #endif
    vec3 n = normalize(viewNormal);
    float key = max(dot(n, KEY) * .75 + .25, 0.);
    float matt = .27 + .95 * key * key + .2 * max(dot(n, vec3(.85, 0., .53)), 0.) + .1 * n.y;
    float skyward = 2. * n.z * (n.y - .45 * n.x);
    float mirrored = .07 + .95 * smoothstep(0., .6, skyward) + .2 * max(-skyward, 0.);
    float highlight = max(dot(n, HALFWAY), 0.);
    highlight /= 14. - 13. * highlight;
    float rim = 1. - abs(n.z);
    vec3 lit = colour * mix(matt, mirrored, metal) + gloss * (highlight * highlight + .35 * rim * rim * rim);
    gl_FragColor = vec4(sqrt(lit) * reached, alpha);
  }`;

const materials = new Map<Finish, ShaderMaterial>();

export function finishMaterial(finish: Finish) {
  const { colour, gloss, metal = 0, opacity = 1 } = FINISHES[finish];
  // The shader's gamma is 2, since a square root is far cheaper than a power without a GPU.
  const shown = new Color(colour).convertLinearToSRGB();
  const material =
    materials.get(finish) ??
    new ShaderMaterial({
      vertexShader,
      fragmentShader,
      defines: { ON_FLOOR: finish === 'mat' },
      transparent: opacity < 1,
      uniforms: {
        ...occlusionUniforms,
        ...floorUniforms,
        colour: { value: shown.multiply(shown) },
        gloss: { value: gloss },
        metal: { value: metal },
        alpha: { value: opacity },
      },
    });
  materials.set(finish, material);
  return material;
}
