import { Group, Mesh } from 'three';
import type { Piece } from '../../equipment/prop';
import { shapeGeometry } from '../piece-geometry';
import { FINISHES, finishMaterial } from './finishes';

/** Meshes for a list of pieces. A mesh is built again only when its shape changes, as a cable's does. */
export function createPieces() {
  const group = new Group();
  let meshes: Mesh[] = [];

  function meshFor({ shape, finish, position, rotation }: Piece, place: number) {
    const name = JSON.stringify([shape, finish]);
    const mesh =
      meshes[place]?.name === name
        ? meshes[place]
        : new Mesh(shapeGeometry(shape, FINISHES[finish].spacing), finishMaterial(finish));
    mesh.name = name;
    mesh.position.set(...position);
    mesh.quaternion.set(...rotation);
    return mesh;
  }

  return {
    group,
    show(pieces: readonly Piece[]) {
      const next = pieces.map(meshFor);
      meshes.filter((mesh, i) => mesh !== next[i]).forEach((mesh) => mesh.removeFromParent().geometry.dispose());
      next.filter((mesh) => !mesh.parent).forEach((mesh) => group.add(mesh));
      meshes = next;
    },
  };
}
