import type { Side } from './schema';

/** What Metro gives for a bundled file. */
export type BundledFile = number;

export interface Clip {
  video: BundledFile;
  /** The clip's first frame. */
  poster: BundledFile;
  durationSec: number;
}

/** The moment at which the figure starts to move into a pose of a continuous flow. */
export interface FlowCue {
  atSec: number;
  poseId: string;
  side: Side | null;
  breath: 'inhale' | 'exhale';
}

/** All that is rendered for one `videoAsset`. A sided movement shows its left side. */
export type Media = { thumbnail: BundledFile } & (
  | { kind: 'repetition'; muscle: Clip; form: Clip }
  | { kind: 'hold'; entry: Clip; hold: Clip; exit?: Clip }
  | { kind: 'loop'; loop: Clip }
  | { kind: 'flow'; flow: Clip; cues: FlowCue[] }
);

/** One frame of the turning body: a sharp picture for rest and a small one for turning. */
export interface BodyPicture {
  sharp: BundledFile;
  small: BundledFile;
}

/** One frame's muscle mask, in the units of `BodyMasks.width` and `height`. */
interface BodyMask {
  /**
   * The mask's cells, row after row, as runs such as `120.4c`: a count, then `.` for no muscle or a letter, where `a`
   * is the first of `BodyMasks.muscleIds`.
   */
  runs: string;
  /** An SVG path round each muscle in view. */
  outlines: Record<string, string>;
}

export interface BodyMasks {
  width: number;
  height: number;
  muscleIds: string[];
  /** The angle from which each muscle is best seen. */
  bestAngleDeg: Record<string, number>;
  /** By `maskAsset`. */
  frames: Record<string, BodyMask>;
}
