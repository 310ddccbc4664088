/** Raise this on purpose, when a change to the figure, the stage or the camera should reach every clip. */
export const LOOK_VERSION = 1;

/** The app shows the media on this same charcoal. */
export const STAGE_COLOUR = '#27272a';

export interface Size {
  width: number;
  height: number;
}

export const square = (side: number): Size => ({ width: side, height: side });

export const CLIP_SIZE = square(1080);
