// The words in which a motion is written. docs/animation.md explains them with examples.
import type { Handle, Prop, Surface } from '../equipment/prop';
import type { LimbPart, PartName } from '../rig/body-parts';
import type { HandShape } from '../rig/hand-shapes';
import type { Range } from '../rig/joints';
import type { Vec3 } from '../rig/maths';
import type { Pose } from '../rig/pose';
import type { Side } from '../rig/skeleton';
import type { View } from './performance';

/** `kneeL` is one knee. `knee` is both, mirrored, or, as a goal's reference, the one on the same side. */
export type PartWord = PartName | LimbPart;

/** On the stage: forward is +z and left is +x. `out` is left for a left limb and right for a right one. */
export type Direction = 'up' | 'down' | 'forward' | 'back' | 'left' | 'right' | 'in' | 'out' | Vec3;

export interface Spot {
  kind: 'spot';
  part: PartWord;
  facing: Direction;
  alongCm: number;
}

/** The skin on the side of a part that faces this way when the figure stands, `alongCm` toward where the part points. */
export const skinOf = (part: PartWord, facing: Direction, alongCm = 0): Spot => ({
  kind: 'spot',
  part,
  facing,
  alongCm,
});

/** What one part does. `on` and `grip` last until they are replaced; the rest speaks of one key. */
export interface Goal {
  on?: Surface | Spot;
  grip?: Handle;
  /** It may travel along its surface. Otherwise it stays where it landed until it is given a new place. */
  slides?: boolean;
  /** It lifts and lands wherever the pose needs it. */
  steps?: boolean;
  x?: number;
  y?: number;
  z?: number;
  /** Measures x, y and z from this part, along the stage's axes. */
  from?: PartWord;
  /** Measures x, y and z from this part, along axes that turn with it. */
  rides?: PartWord;
  /** Where the fingers, the toes, the crown or the far end of a limb point. */
  points?: Direction;
  /** Where the palm, the sole, the face, the chest or the front of a limb faces. */
  faces?: Direction;
  thumb?: Direction;
}

export type Places = Partial<Record<PartWord, Goal | 'free'>>;

export interface Posture {
  pose?: Pose;
  place?: Places;
  hands?: HandShape | Partial<Record<Side, HandShape>>;
}

/** A position that the figure passes. What it does not mention stays about as it was. */
export interface Key extends Posture {
  name: string;
  /** Starts afresh from this posture rather than from the key before. The first key needs one. */
  base?: Posture;
  /** Time taken to get here. */
  seconds?: number;
  /** Time spent still here. */
  pause?: number;
  /** The figure passes through without stopping. */
  through?: boolean;
  /** It passes through off balance, as in the middle of a stride. */
  falling?: boolean;
  /** How hard the lit muscles work, from 0 to 1. The first key with the most is the thumbnail. */
  effort?: number;
  /** How full the chest (0 to 1) and the belly (−1 to 1) are. */
  breath?: { chest?: number; belly?: number };
}

type LitSide = Side | 'both';

export interface Motion {
  props?: readonly Prop[];
  /** Lays a mat under an exercise. Stretches and poses get one when the catalogue lists it, unless `props` has one. */
  mat?: boolean;
  /** Added to every key. */
  always?: Posture;
  keys: readonly Key[];
  /** After the last key it goes on to the first, rather than back the way it came. */
  cycle?: boolean;
  /** A held pose also shows the way out, which is its entry reversed. */
  exit?: boolean;
  range?: Range;
  /** An exercise leans on a cable or a moving pad, so its weight need not be over its feet. */
  braced?: boolean;
  /** Which side is lit, for all muscles or by muscle id. Otherwise the left in a sided movement, else both. */
  lit?: LitSide | Record<string, LitSide>;
  /** The eyes are closed on every frame. */
  eyesClosed?: boolean;
  view?: View;
  /** An exercise's second camera. */
  formView?: View;
}

/** A mistake in how a motion is written. */
export class MotionError extends Error {
  constructor(cause: string, key?: Pick<Key, 'name'>) {
    super(key ? `key "${key.name}": ${cause}` : cause);
  }
}
