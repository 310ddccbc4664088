// A figure as bytes: the length of a JSON header, the header, then each typed array in turn.
import type { Figure } from './figure';

const ARRAY_TYPES = { Float32Array, Uint32Array, Uint8Array, Int8Array };

interface Header {
  plain: Record<string, unknown>;
  arrays: { name: string; type: keyof typeof ARRAY_TYPES; byteLength: number }[];
}

export function encodeFigure(figure: Figure): Uint8Array {
  const header: Header = { plain: {}, arrays: [] };
  const arrays: Uint8Array[] = [];
  for (const [name, value] of Object.entries(figure)) {
    if (ArrayBuffer.isView(value)) {
      const type = value.constructor.name as keyof typeof ARRAY_TYPES;
      header.arrays.push({ name, type, byteLength: value.byteLength });
      arrays.push(new Uint8Array(value.buffer, value.byteOffset, value.byteLength));
    } else header.plain[name] = value;
  }
  const json = new TextEncoder().encode(JSON.stringify(header));
  const parts = [new Uint8Array(Uint32Array.of(json.length).buffer), json, ...arrays];
  const bytes = new Uint8Array(parts.reduce((sum, part) => sum + part.length, 0));
  let at = 0;
  for (const part of parts) {
    bytes.set(part, at);
    at += part.length;
  }
  return bytes;
}

export function decodeFigure(source: Uint8Array | ArrayBuffer): Figure {
  const bytes = ArrayBuffer.isView(source) ? source : new Uint8Array(source);
  let at = 0;
  const take = (length: number) => new Uint8Array(bytes.subarray(at, (at += length))).buffer;
  const [headerLength] = new Uint32Array(take(4));
  const { plain, arrays } = JSON.parse(new TextDecoder().decode(take(headerLength))) as Header;
  for (const { name, type, byteLength } of arrays) plain[name] = new ARRAY_TYPES[type](take(byteLength));
  return plain as unknown as Figure;
}
