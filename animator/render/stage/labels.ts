import { BufferAttribute, Mesh, ShaderMaterial, type BufferGeometry } from 'three';

const material = new ShaderMaterial({
  vertexShader: /* glsl */ `
    attribute float label;
    flat varying float shown;
    void main() {
      shown = label / 255.;
      gl_Position = projectionMatrix * modelViewMatrix * vec4(position, 1.);
    }`,
  fragmentShader: /* glsl */ `
    flat varying float shown;
    void main() { gl_FragColor = vec4(shown, 0., 0., 1.); }`,
});

/** The posed skin, with each vertex's label as its red. */
export const labelledSkin = (skin: BufferGeometry, labels: Uint8Array) =>
  Object.assign(new Mesh(skin.setAttribute('label', new BufferAttribute(Float32Array.from(labels), 1)), material), {
    frustumCulled: false,
  });
