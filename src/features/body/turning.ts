export const FRAME_COUNT = 36;
export const FRAME_DEG = 360 / FRAME_COUNT;

const SLOWEST_FLICK_DEG_PER_SEC = 150;
const FASTEST_FLICK_DEG_PER_SEC = 900;
const BRAKING_DEG_PER_SEC_SQUARED = 1100;

/** The frame for an angle, however many turns it has run to in either direction. */
export function frameAt(angleDeg: number): number {
  'worklet';
  return ((Math.round(angleDeg / FRAME_DEG) % FRAME_COUNT) + FRAME_COUNT) % FRAME_COUNT;
}

/** A drag across the picture is half a turn, at which rate the trunk's surface keeps pace with the finger. */
export function dragToDeg(distance: number, pictureWidth: number): number {
  'worklet';
  return (180 * distance) / pictureWidth;
}

/** Where a released body comes to rest under steady braking, always on a frame, and how long that takes. */
export function coast(angleDeg: number, degPerSec: number): { toDeg: number; durationMs: number } {
  'worklet';
  const speed = Math.min(Math.abs(degPerSec), FASTEST_FLICK_DEG_PER_SEC);
  const seconds = speed < SLOWEST_FLICK_DEG_PER_SEC ? 0 : speed / BRAKING_DEG_PER_SEC_SQUARED;
  const freeDeg = angleDeg + (Math.sign(degPerSec) * speed * seconds) / 2;
  return { toDeg: Math.round(freeDeg / FRAME_DEG) * FRAME_DEG, durationMs: seconds * 1000 };
}

/** The angle that shows `viewDeg` after the shortest turn from `fromDeg`. */
export function nearestTurn(fromDeg: number, viewDeg: number): number {
  return viewDeg + 360 * Math.round((fromDeg - viewDeg) / 360);
}

/** The closest frame that can be drawn, so that a turn shows no gap while pictures are still loading. */
export function nearestLoaded(frame: number, loaded: readonly boolean[]): number {
  'worklet';
  for (let away = 0; away <= FRAME_COUNT / 2; away++) {
    const before = (frame - away + FRAME_COUNT) % FRAME_COUNT;
    const after = (frame + away) % FRAME_COUNT;
    if (loaded[before]) return before;
    if (loaded[after]) return after;
  }
  return 0;
}
