/** Numbers per bone in `Stance.bones`: its rotation from the bind pose (x, y, z, w), then where its joint is. */
export const BONE_STRIDE = 7;

/** All that the skin needs to know about one moment. */
export interface Stance {
  /** In the order of `BONES`. A bind point p on a bone moves to rotation × (p − bind joint) + joint. */
  bones: Float64Array;
  /** 0 at rest, 1 after a full breath in. */
  chest: number;
  /** −1 drawn in, 0 at rest, 1 fully out. */
  belly: number;
}
