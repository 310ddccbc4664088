import type { Vector3 } from 'three';
import type { Quat, Vec3 } from '../rig/maths';
import type { BoneName, Side } from '../rig/skeleton';

export type Finish =
  'steel' | 'frame' | 'iron' | 'pad' | 'rubber' | 'cable' | 'wood' | 'wall' | 'mat' | 'cork' | 'cloth';

/** Centred on the origin. Cylinders and turned shapes run along y. */
export type Shape =
  | { kind: 'box'; size: Vec3; rounding: number }
  | { kind: 'cylinder'; radius: number; length: number; sides?: number }
  | { kind: 'turned'; profile: readonly (readonly [radius: number, y: number])[]; sides?: number };

/** One rigid piece of a prop, as plain data: the stage draws it and the solver keeps the figure out of it. */
export interface Piece {
  shape: Shape;
  position: Vec3;
  rotation: Quat;
  finish: Finish;
  /** `held` is what a hand closes round, so hands may be in it. `soft` is cloth or cable that gives way. */
  contact?: 'held' | 'soft';
  /** The camera keeps it in the picture; other pieces may be cropped. */
  framed?: boolean;
}

/** What a prop may know of the figure at one moment. */
export interface BodyView {
  /** Where a bone's joint is: `shinL` is the left knee. */
  joint(bone: BoneName): Vector3;
  /** A direction that turns with a bone, given as it is when the figure stands with limbs down and palms forward. */
  direction(bone: BoneName, standing: Vec3): Vector3;
  /** The middle of a closed hand, with unit vectors to its thumb side, its knuckles and out of its palm. */
  grip(side: Side): { point: Vector3; thumb: Vector3; knuckles: Vector3; palm: Vector3 };
}

/** Something that a part of the body rests on. */
export interface Surface {
  kind: 'surface';
  name: string;
  /** It travels with the part that pushes it, as a sled does. */
  moves?: boolean;
  /** A still surface gives the nearest point of its plane; a moving one, the nearest point of the part's track. */
  locate(near: Vector3, side: Side): { point: Vector3; normal: Vector3 };
}

/** Something that a hand closes round. */
export type Handle = { kind: 'handle'; name: string } & (
  | {
      /** `fixed` bears weight and never moves. `guided` moves along a machine's track. */
      mount: 'fixed' | 'guided';
      /** The nearest place where that side's hand can hold it, and the handle's direction there. */
      locate(near: Vector3, side: Side): { point: Vector3; axis: Vector3 };
    }
  /** Carried level in both hands, across the stage (along x). `slant` is how far its grips are bent from straight. */
  | { mount: 'bar'; slant?: number }
  /** Follows one hand wherever it goes. */
  | { mount: 'loose' }
);

export interface Prop {
  name: string;
  /** What it was built with, as plain data, so that a change makes its clips stale. */
  settings: object;
  /** Pieces that never move. The solver keeps the figure out of these. */
  fixed: Piece[];
  /**
   * Pieces that follow the figure: always as many, in the same order. `keys` is the figure at each key of the motion,
   * from which a stack knows where it rests.
   */
  moving?(body: BodyView, keys: readonly BodyView[]): Piece[];
}
