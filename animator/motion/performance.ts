import type { FlowCue } from '../../src/data/media-types';
import type { Piece } from '../equipment/prop';
import type { BoneName, Side } from '../rig/skeleton';
import type { Stance } from '../rig/stance';
import type { Miss } from '../solver/miss';
import type { PosedBody } from '../solver/posed-body';

export const FRAMES_PER_SECOND = 30;

/** One solved moment, as plain data. */
export interface Frame {
  stance: Stance;
  /** How hard the lit muscles work or stretch, from 0 to 1. */
  effort: number;
  /** The props' moving pieces: as many in every frame of a motion, in the same order. */
  pieces: Piece[];
}

export interface LitMuscle {
  muscleId: string;
  role: 'primary' | 'secondary';
  sides: readonly Side[];
}

/** Overrides the measured camera. What it leaves out is still measured. */
export interface View {
  /** Degrees round the stage: 0 looks from +z (a standing figure's front), 90 from +x (its left). */
  around?: number;
  /** Degrees above the level. */
  above?: number;
  /** Fills the picture with the skin of these bones rather than the whole figure. A hand includes its digits. */
  focus?: readonly BoneName[];
}

export type ClipName = 'muscle' | 'form' | 'entry' | 'hold' | 'exit' | 'loop' | 'flow';

export interface ClipPlan {
  name: ClipName;
  /** One for each video frame. Equal moments are the same picture from one camera, so they are drawn once. */
  moments: number[];
}

/** A motion whose keys are solved, ready to be drawn. */
export interface Performance {
  kind: 'repetition' | 'hold' | 'loop' | 'flow';
  clips: ClipPlan[];
  cues: FlowCue[];
  /** Each key in order, with how far it ended from what it asked for. */
  keys: { name: string; moment: number; body: PosedBody; misses: Miss[] }[];
  /** The moment that shows the movement best, for its thumbnail and cover. */
  peak: number;
  lit: LitMuscle[];
  eyesClosed?: boolean;
  /** `form` is a repetition's second camera. Every other clip is seen from `main`. */
  views: { main?: View; form?: View };
  fixedPieces: Piece[];
  /** Solves a moment, once. */
  frameAt(moment: number): Frame;
  /** How far that frame is from meeting its constraints. */
  missesAt(moment: number): Miss[];
}
