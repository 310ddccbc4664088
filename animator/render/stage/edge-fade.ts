import { Mesh, RingGeometry, ShaderMaterial } from 'three';
import { FILL } from '../camera/camera';
import { STAGE_GLSL } from './colour';

const CLEAR = FILL + 0.02;

/** Fades whatever the picture crops into the stage, so that a clip has no visible border in the app. */
export function createEdgeFade() {
  const squareRing = new RingGeometry(CLEAR * Math.SQRT2, Math.SQRT2, 4, 1, Math.PI / 4);
  const material = new ShaderMaterial({
    transparent: true,
    depthTest: false,
    vertexShader: /* glsl */ `
      varying vec2 spot;
      void main() {
        spot = position.xy;
        gl_Position = vec4(spot, 0., 1.);
      }`,
    fragmentShader: /* glsl */ `
      varying vec2 spot;
      void main() {
        vec2 kept = 1. - smoothstep(${CLEAR}, .996, abs(spot));
        gl_FragColor = vec4(${STAGE_GLSL}, 1. - kept.x * kept.y);
      }`,
  });
  const mesh = new Mesh(squareRing, material);
  mesh.renderOrder = 1;
  mesh.frustumCulled = false;
  return mesh;
}
