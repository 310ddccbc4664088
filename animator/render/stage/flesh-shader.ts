// The attributes are described in figure/figure.ts. Lights are fixed to the camera.
import { HEM, WAISTBAND } from '../../figure/shape/shorts';
import { FIBRE_TILE } from './fibre-texture';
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
    vGrain = vec3(grain.xy / vec2(${FIBRE_TILE.join()}), grain.z);
    vCover = cover;
    vTone = vec2(tone.x, tone.y * mix(.25, 1., openness(position, normal)));
    vLit = lit;
    float swell = .15 * effort * (lit.x + lit.y) * grain.w;
    gl_Position = projectionMatrix * modelViewMatrix * vec4(position + normal * swell, 1.);
  }
`;

export const FLESH_FRAGMENT_GLSL = /* glsl */ `
  ${VARYINGS}
  uniform sampler2D fibres;

  const vec3 KEY = normalize(vec3(-.52, .66, .54));
  const vec3 GLINT = normalize(KEY + vec3(0., 0., 1.));
  const vec3 FILL = normalize(vec3(.75, -.3, .55));
  const vec3 TENDON = vec3(.76, .755, .75);
  const vec3 MUSCLE = vec3(.64, .635, .64);
  const vec3 CLOTH = vec3(.085, .098, .125);
  const vec3 HAIR = vec3(.11, .11, .12);
  const vec3 PRIMARY = vec3(.76, .024, .018);
  const vec3 SECONDARY = vec3(.92, .36, .15);

  float past(float depth, float pixel) {
    return clamp(depth / pixel + .5, 0., 1.);
  }

  void main() {
    float pixel = fwidth(vCover.x) + .02;
    float clothed = past(min(vCover.x, vCover.y), pixel);
    float waistband = clothed * past(float(${WAISTBAND}) - vCover.x, pixel);
    float trim = max(waistband, past(float(${HEM}) - vCover.y, pixel));
    float hair = past(vCover.z, .2);
    float lit = smoothstep(.36, .6, vLit.x) * (1. - waistband);
    float matt = max(clothed, hair);

    vec2 fibre = (texture2D(fibres, vGrain.xy).rg - .5) * vGrain.z * mix(1. + .8 * lit, .7 * lit, clothed);
    vec2 across = vec2(dFdx(vGrain.x), dFdy(vGrain.x));
    across *= inversesqrt(dot(across, across) + 1e-12);
    vec3 facing = normalize(vNormal - vec3(across * fibre.y * .11, 0.));

    vec3 colour = mix(mix(TENDON, MUSCLE, vTone.x), HAIR, hair);
    colour = mix(colour, CLOTH * (1. + .7 * trim), clothed);
    vec3 glow = mix(SECONDARY, PRIMARY, smoothstep(.38, .62, vLit.y / (vLit.x + .001))) * (.78 + .27 * effort);
    colour = mix(colour, glow * (1. - clothed * (.2 + .3 * trim)), lit) * (1. + .42 * fibre.x);

    float key = dot(facing, KEY) * .5 + .5;
    float edge = 1. - clamp(facing.z, 0., 1.);
    float light = key * (1.12 * key * key * key + .16) + .2 * max(dot(facing, FILL), 0.) + .085 + .09 * lit;
    float glint = max(dot(facing, GLINT), 0.);
    glint /= 22. - 21. * glint;
    float rim = edge * edge * edge * max(facing.x * .85 + facing.y * .4, 0.);
    colour = colour * light * (1. - .55 * edge * edge) + (.17 - .145 * matt) * glint * glint * (1. - lit * vec3(0., .45, .55)) + .2 * rim;
    gl_FragColor = vec4(sqrt(max(colour * vTone.y, 0.)), 1.);
  }
`;
