import { Quaternion, type Vector3 } from 'three';
import type { BodyView, Piece } from '../prop';
import { vec } from './solids';

/** A rigid move: a rotation about the origin, then an offset. */
export class Shift {
  constructor(
    private readonly rotation: Quaternion,
    private readonly offset: Vector3,
  ) {}

  direction = (direction: Vector3) => direction.clone().applyQuaternion(this.rotation);
  point = (point: Vector3) => this.direction(point).add(this.offset);

  piece = (piece: Piece): Piece => ({
    ...piece,
    position: this.point(vec(piece.position)).toArray(),
    rotation: new Quaternion(...piece.rotation).premultiply(this.rotation).toArray(),
  });

  body = (body: BodyView): BodyView => ({
    joint: (bone) => this.point(body.joint(bone)),
    direction: (bone, standing) => this.direction(body.direction(bone, standing)),
    grip: (side) => {
      const { point, thumb, knuckles, palm } = body.grip(side);
      const turn = this.direction;
      return { point: this.point(point), thumb: turn(thumb), knuckles: turn(knuckles), palm: turn(palm) };
    },
  });

  inverse() {
    const back = this.rotation.clone().invert();
    return new Shift(back, this.offset.clone().negate().applyQuaternion(back));
  }
}
