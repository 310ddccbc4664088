import type { Size } from '../look';

/** Averages RGBA of twice the width and height down to `size`. */
export function halve(rgba: Uint8Array, { width, height }: Size) {
  const large = new Int32Array(rgba.buffer, rgba.byteOffset, 4 * width * height);
  const small = new Int32Array(width * height);
  // Every other byte of a pixel is averaged at once, with room between for the carries.
  const pairOf = (at: number, shift: number) =>
    ((large[at] >> shift) & 0xff00ff) + ((large[at + 1] >> shift) & 0xff00ff);
  const mean = (at: number, shift: number) =>
    (((pairOf(at, shift) + pairOf(at + 2 * width, shift) + 0x20002) >> 2) & 0xff00ff) << shift;
  for (let row = 0, to = 0; row < height; row++) {
    for (let at = 4 * row * width, end = to + width; to < end; to++, at += 2) small[to] = mean(at, 0) | mean(at, 8);
  }
  return new Uint8Array(small.buffer);
}
