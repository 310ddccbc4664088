// A tile of muscle fibres. Red is their height, and green their slope from side to side.
import { DataTexture, LinearFilter, LinearMipmapNearestFilter, MathUtils, RepeatWrapping } from 'three';
import { clamp, mix, smoothstep } from '../../rig/maths';

/** Centimetres that the tile covers, across and along the fibres. */
export const FIBRE_TILE = [32, 64];

const WIDTH = 512;
const HEIGHT = 64;

/** Smooth noise from −1 to 1 that repeats over the unit square. */
function tiledNoise(columns: number, rows: number) {
  MathUtils.seededRandom(columns);
  const knots = Array.from({ length: columns * rows }, () => 2 * MathUtils.seededRandom() - 1);
  const knot = (column: number, row: number) => knots[(row % rows) * columns + (column % columns)];
  const down = (column: number, v: number) => {
    const staggered = v * rows + 1 + knot(column, 0);
    const row = Math.floor(staggered);
    return mix(knot(column, row), knot(column, row + 1), smoothstep(0, 1, staggered - row));
  };
  return (u: number, v: number) => {
    const column = Math.floor(u * columns);
    return mix(down(column, v), down(column + 1, v), smoothstep(0, 1, u * columns - column));
  };
}

export function fibreTexture() {
  const bundles = tiledNoise(64, 2);
  const strands = tiledNoise(140, 5);
  // Bundles are rounded, with a narrow crease wherever their noise crosses zero.
  const heightAt = (u: number, v: number) =>
    0.62 * (Math.hypot(bundles(u, v), 0.06) ** 0.6 - 0.56) + 0.2 * strands(u, v);
  const byte = (signed: number) => 255 * clamp(0.5 + signed);
  const texels = new Uint8Array(WIDTH * HEIGHT * 4);
  for (let texel = 0; texel < WIDTH * HEIGHT; texel++) {
    const u = 1 + (texel % WIDTH) / WIDTH;
    const v = Math.floor(texel / WIDTH) / HEIGHT;
    texels[texel * 4] = byte(heightAt(u, v));
    texels[texel * 4 + 1] = byte(heightAt(u + 2 / WIDTH, v) - heightAt(u - 2 / WIDTH, v));
  }
  const texture = new DataTexture(texels, WIDTH, HEIGHT);
  texture.wrapS = texture.wrapT = RepeatWrapping;
  texture.magFilter = LinearFilter;
  texture.minFilter = LinearMipmapNearestFilter;
  texture.generateMipmaps = true;
  texture.needsUpdate = true;
  return texture;
}
