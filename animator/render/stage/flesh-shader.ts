// The attributes are described in figure/figure.ts. Lights are fixed to the camera.
import { OCCLUSION_GLSL } from './occlusion';

const VARYINGS = /* glsl */ `
  varying vec3 vNormal, vGrain, vCover;
  varying vec2 vTone, vLit;
  uniform float effort;
`;

export const FLESH_VERTEX_GLSL = /* glsl */ `
  ${OCCLUSION_GLSL}
  ${VARYINGS}
  attribute vec4 grain;
  attribute vec3 cover;
  attribute vec2 tone, lit;

  void main() {
    vNormal = normalMatrix * normal;
    vGrain = grain.xyz;
    vCover = cover;
    vTone = vec2(tone.x, tone.y * mix(.25, 1., openness(position, normal)));
    vLit = lit;
    float swell = .15 * effort * (lit.x + lit.y) * grain.w;
    gl_Position = projectionMatrix * modelViewMatrix * vec4(position + normal * swell, 1.);
  }
`;

export const FLESH_FRAGMENT_GLSL = /* glsl */ `
  ${VARYINGS}
  const vec3 KEY = normalize(vec3(-.5, .65, .6));

  void main() {
    vec3 facing = normalize(vNormal);
    float fibre = (sin(vGrain.x * 9.) * .6 + sin(vGrain.x * 14.3 + 1.) * .4) * vGrain.z * (1. - smoothstep(.15, .5, fwidth(vGrain.x)));
    float covered = smoothstep(-.1, .1, max(min(vCover.x, vCover.y), vCover.z));
    vec3 colour = mix(vec3(mix(.72, .56, vTone.x)), vec3(.09, .1, .125), covered);
    vec3 glow = mix(vec3(.92, .38, .2), vec3(.75, .04, .025), smoothstep(.35, .65, vLit.y / (vLit.x + .001)));
    colour = mix(colour, glow * (.8 + .2 * effort), smoothstep(.35, .6, vLit.x)) * (1. + .1 * fibre * (1. - covered));
    float key = max(dot(facing, KEY) * .8 + .2, 0.);
    gl_FragColor = vec4(sqrt(colour * (key * key + .22 + .07 * facing.y) * vTone.y), 1.);
  }
`;
