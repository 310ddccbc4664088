import type { Size } from '../look';
import { smoothEdges } from './smooth-edges';

const lumaOf = (pixel: number) =>
  (11966 * (pixel & 255) + 40254 * ((pixel >> 8) & 255) + 4064 * ((pixel >> 16) & 255) + 0x108000) >> 16;

/** Converts the four pixels whose top left one is at `from`. */
function convertBlock(
  pixels: Int32Array,
  from: number,
  width: number,
  luma: Uint8Array,
  to: number,
  yuv: Uint8Array,
  block: number,
) {
  const a = pixels[from];
  const b = pixels[from + 1];
  const c = pixels[from - width];
  const d = pixels[from - width + 1];
  luma[to] = lumaOf(a);
  luma[to + 1] = lumaOf(b);
  luma[to + width] = lumaOf(c);
  luma[to + width + 1] = lumaOf(d);
  const redAndBlue = (a & 0xff00ff) + (b & 0xff00ff) + (c & 0xff00ff) + (d & 0xff00ff);
  const red = redAndBlue & 0xffff;
  const blue = redAndBlue >> 16;
  const green = ((a & 0xff00) + (b & 0xff00) + (c & 0xff00) + (d & 0xff00)) >> 8;
  yuv[luma.length + block] = (28784 * blue - 6596 * red - 22188 * green + 0x2020000) >> 18;
  yuv[luma.length + (luma.length >> 2) + block] = (28784 * red - 26145 * green - 2639 * blue + 0x2020000) >> 18;
}

let buffers = { luma: new Uint8Array(), yuv: new Uint8Array() };

/**
 * Bottom-up RGBA to top-down yuv420p (BT.709, limited range) with smooth edges. Doing this here rather than in ffmpeg
 * sends under half the bytes out of the browser, and converts a picture once however often it is shown.
 */
export function toVideoFrame(rgba: Uint8Array, { width, height }: Size) {
  const count = width * height;
  const pixels = new Int32Array(rgba.buffer, rgba.byteOffset, count);
  if (buffers.luma.length !== count) buffers = { luma: new Uint8Array(count), yuv: new Uint8Array(1.5 * count) };
  const { luma, yuv } = buffers;

  // Most of a picture is the colour of its corner.
  const corner = pixels[count - width];
  convertBlock(pixels, count - width, width, luma, 0, yuv, 0);
  luma.fill(luma[0]);
  yuv.fill(yuv[count], count, 1.25 * count).fill(yuv[1.25 * count], 1.25 * count);

  for (let row = 0, block = 0; row < height; row += 2) {
    let from = (height - 1 - row) * width;
    for (let to = row * width, end = to + width; to < end; to += 2, from += 2, block++) {
      const differs =
        (pixels[from] ^ corner) |
        (pixels[from + 1] ^ corner) |
        (pixels[from - width] ^ corner) |
        (pixels[from - width + 1] ^ corner);
      if (differs) convertBlock(pixels, from, width, luma, to, yuv, block);
    }
  }
  smoothEdges(luma, width, yuv);
  return yuv;
}
