import sharp, { type OverlayOptions } from 'sharp';
import type { Size } from './look';

export interface Tile {
  /** As the stage gives them. */
  pixels: Buffer;
  caption?: string;
}

const GAP = 2;

/** The stage's bottom-up RGBA as an upright picture. */
export const pictureOf = (pixels: Buffer, size: Size) =>
  sharp(pixels, { raw: { ...size, channels: 4, premultiplied: true } }).flip();

function upright(pixels: Buffer, { width, height }: Size) {
  const row = (y: number) => pixels.subarray(4 * width * y, 4 * width * (y + 1));
  return Buffer.concat(Array.from({ length: height }, (_, y) => row(height - 1 - y)));
}

const escaped = (text: string) => text.replace(/[&<>]/g, (sign) => `&#${sign.charCodeAt(0)};`);

/** Lays out rows of equal tiles as one PNG. */
export async function saveGrid(file: string, rows: readonly (readonly Tile[])[], size: Size) {
  const layers = rows.flatMap((tiles, row) =>
    tiles.flatMap(({ pixels, caption }, column): OverlayOptions[] => {
      const [left, top] = [column * (size.width + GAP), row * (size.height + GAP)];
      const picture = { input: upright(pixels, size), raw: { ...size, channels: 4 as const }, left, top };
      if (!caption) return [picture];
      const text = `<span foreground="#d4d4d8">${escaped(caption)}</span>`;
      return [
        picture,
        {
          input: { text: { text, font: 'sans 14', width: size.width - 12, rgba: true } },
          left: left + 6,
          top: top + 4,
        },
      ];
    }),
  );
  const width = Math.max(...rows.map((tiles) => tiles.length)) * (size.width + GAP) - GAP;
  const height = rows.length * (size.height + GAP) - GAP;
  await sharp({ create: { width, height, channels: 3, background: '#09090b' } })
    .composite(layers)
    .removeAlpha()
    .png({ compressionLevel: 2 })
    .toFile(file);
}

export const inRowsOf = <Item>(length: number, items: readonly Item[]) =>
  Array.from({ length: Math.ceil(items.length / length) }, (_, row) => items.slice(row * length, (row + 1) * length));
