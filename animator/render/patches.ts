import { BufferAttribute, Triangle } from 'three';
import type { Piece } from '../equipment/prop';
import { placementOf, shapeGeometry } from './piece-geometry';

/** A surface as small patches, which is all that shadows and the camera need of it. */
export interface Patches {
  position: Float32Array;
  normal: Float32Array;
  /** In square centimetres. */
  area: Float32Array;
}

const SPACING = 2.5;

/** Each vertex's share of the triangles round it. */
export function vertexAreas(position: Float32Array, index: ArrayLike<number>) {
  const corners = new BufferAttribute(position, 3);
  const area = new Float32Array(corners.count);
  const triangle = new Triangle();
  for (let i = 0; i < index.length; i += 3) {
    const third = triangle.setFromAttributeAndIndices(corners, index[i], index[i + 1], index[i + 2]).getArea() / 3;
    for (let corner = i; corner < i + 3; corner++) area[index[corner]] += third;
  }
  return area;
}

const byShape = new Map<string, Patches>();

/** Cables and straps are too slight to cast a shadow or to hide anything. */
export const isSolid = ({ finish, contact }: Piece) => finish !== 'cable' && contact !== 'soft';

export function piecePatches(piece: Piece): Patches {
  const key = JSON.stringify(piece.shape);
  let atOrigin = byShape.get(key);
  if (!atOrigin) {
    const { attributes, index } = shapeGeometry(piece.shape, SPACING);
    const position = new Float32Array(attributes.position.array);
    atOrigin = {
      position,
      normal: new Float32Array(attributes.normal.array),
      area: vertexAreas(position, index!.array),
    };
    if (isSolid(piece)) byShape.set(key, atOrigin);
  }
  const placed = { position: atOrigin.position.slice(), normal: atOrigin.normal.slice(), area: atOrigin.area };
  const placement = placementOf(piece);
  new BufferAttribute(placed.position, 3).applyMatrix4(placement);
  new BufferAttribute(placed.normal, 3).transformDirection(placement);
  return placed;
}
