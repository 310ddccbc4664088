/** `clip` is lean enough to draw thousands of times; `fine` is for large stills. */
export type Detail = 'clip' | 'fine';

/** How many muscles may share a vertex, where they meet. */
export const MUSCLES_PER_VERTEX = 3;

/** The sculpted body in its bind pose, in centimetres. It is exactly symmetric, and a vertex's side is the sign of x. */
export interface Figure {
  vertexCount: number;
  index: Uint32Array;
  position: Float32Array;
  normal: Float32Array;
  /** Each vertex's twin on the other side; itself on the midline. */
  twin: Uint32Array;
  /** The index in `BONES` of the bone that mostly carries each vertex. */
  bone: Uint8Array;

  muscleIds: string[];
  /** Each vertex's index in `muscleIds`, or −1. */
  muscle: Int8Array;
  /** The muscles near each vertex and their shares of 255. A set of muscles ends where its shares sum to a half. */
  nearMuscle: Int8Array;
  nearShare: Uint8Array;

  /** Four a vertex: centimetres across and along the fibres, how plainly they show, and the belly's fullness. */
  grain: Float32Array;
  /** Two a vertex: 1 on muscle and 0 on tendon, bone and skin; then how much light reaches it. */
  tone: Float32Array;
  /** Three a vertex: centimetres below the shorts' waist, above their hem and inside the hair. */
  cover: Float32Array;

  /** Vertex v is carried by entries `weightStart[v]` up to `weightStart[v + 1]`, which index `SKIN_BONES`. */
  weightStart: Uint32Array;
  weightBone: Uint8Array;
  weight: Float32Array;
  /** The point under each vertex that it turns about. */
  core: Float32Array;

  /** Likewise, how far each vertex moves in the bind pose when one of `DRIVES` is at 1. */
  morphStart: Uint32Array;
  morphDrive: Uint8Array;
  morphOffset: Float32Array;
}
