import { Box3, Vector3 } from 'three';
import type { Piece } from '../equipment/prop';
import type { Frame, LitMuscle, Performance } from '../motion/performance';
import { bodyView } from '../rig/body-view';

/** What stays the same through a motion. */
export interface Setting {
  lit: LitMuscle[];
  fixedPieces: Piece[];
  eyesClosed?: boolean;
  /** The middle of the floor that takes shadows. */
  centre: { x: number; z: number };
}

export function settingFor(frames: readonly Frame[], lit: LitMuscle[], fixedPieces: Piece[]): Setting {
  const hips = frames.map(({ stance }) => bodyView(stance.bones).joint('pelvis'));
  const { x, z } = new Box3().setFromPoints(hips).getCenter(new Vector3());
  return { lit, fixedPieces, centre: { x, z } };
}

export function settingOf(performance: Performance) {
  const frames = performance.keys.map(({ moment }) => performance.frameAt(moment));
  return { ...settingFor(frames, performance.lit, performance.fixedPieces), eyesClosed: performance.eyesClosed };
}
