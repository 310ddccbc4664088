import type { Size } from '../look';

const luma = (pixel: number) =>
  (11966 * (pixel & 255) + 40254 * ((pixel >> 8) & 255) + 4064 * ((pixel >> 16) & 255) + 0x108000) >> 16;

let planes = new Uint8Array();

/**
 * Bottom-up RGBA to top-down yuv420p (BT.709, limited range). Doing this here rather than in ffmpeg sends under half the
 * bytes out of the browser, and converts a picture once however often it is shown.
 */
export function toYuv(rgba: Uint8Array, { width, height }: Size) {
  const count = width * height;
  const pixels = new Int32Array(rgba.buffer, rgba.byteOffset, count);
  if (planes.length !== count * 1.5) planes = new Uint8Array(count * 1.5);
  const yuv = planes;
  const quarter = count >> 2;
  let chroma = count;
  for (let row = 0; row < height; row += 2) {
    let from = (height - 1 - row) * width;
    for (let to = row * width, end = to + width; to < end; to += 2, from += 2, chroma++) {
      const a = pixels[from];
      const b = pixels[from + 1];
      const c = pixels[from - width];
      const d = pixels[from - width + 1];
      yuv[to] = luma(a);
      yuv[to + 1] = luma(b);
      yuv[to + width] = luma(c);
      yuv[to + width + 1] = luma(d);
      const redAndBlue = (a & 0xff00ff) + (b & 0xff00ff) + (c & 0xff00ff) + (d & 0xff00ff);
      const red = redAndBlue & 0xffff;
      const blue = redAndBlue >> 16;
      const green = ((a & 0xff00) + (b & 0xff00) + (c & 0xff00) + (d & 0xff00)) >> 8;
      yuv[chroma] = (28784 * blue - 6596 * red - 22188 * green + 0x2020000) >> 18;
      yuv[chroma + quarter] = (28784 * red - 26145 * green - 2639 * blue + 0x2020000) >> 18;
    }
  }
  return yuv;
}
