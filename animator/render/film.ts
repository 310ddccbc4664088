import type { Figure } from '../figure/figure';
import { FRAMES_PER_SECOND, type Performance } from '../motion/performance';
import { planShots, type Shot } from './camera/shots';
import { encode } from './encoder';
import { CLIP_SIZE, square, type Size } from './look';
import { isCover } from './media/covers';
import { coverFile, posterFile, thumbnailFile, videoFile } from './media/files';
import { pictureOf } from './pictures';
import { settingOf } from './setting';
import type { Studio } from './studio';

const POSTER = square(720);
const THUMBNAIL = square(288);
const COVER = { width: 960, height: 600 };
const CRF = 29;
/** A hold is looked at longest and hardly moves, so a finer picture costs little. */
const HOLD_CRF = 25;
/** Pictures kept for a later showing, at 1.75 MB each. */
const MOST_KEPT = 300;

export async function shoot(
  studio: Studio,
  method: 'picture' | 'videoFrame',
  performance: Performance,
  shot: Shot,
  size: Size,
) {
  const posed = studio.call('pose', performance.frameAt(shot.moment));
  const [, pixels] = await Promise.all([posed, studio.call(method, shot.camera, size)]);
  return pixels;
}

/** Wraps `draw`, for shots that will be asked for in this order, so that one which repeats is drawn once. */
export function drawingOnce<Picture>(shots: readonly Shot[], draw: (shot: Shot) => Picture) {
  const lastShowing = new Map(shots.map((shot, i) => [JSON.stringify(shot), i]));
  const kept = new Map<string, Picture>();
  let showing = 0;
  return (shot: Shot) => {
    const key = JSON.stringify(shot);
    const picture = kept.get(key) ?? draw(shot);
    if (lastShowing.get(key) === showing++) kept.delete(key);
    else if (kept.size < MOST_KEPT) kept.set(key, picture);
    return picture;
  };
}

/** Every file of one asset, by its name, and the length of each clip. */
export async function film(studio: Studio, asset: string, performance: Performance, figure: Figure) {
  const plan = planShots(performance, figure);
  await studio.call('dress', settingOf(performance));

  const still = async (shot: Shot, size: Size) =>
    pictureOf(await shoot(studio, 'picture', performance, shot, size), size)
      .removeAlpha()
      .webp({ quality: 82 })
      .toBuffer();
  const peak = (size: Size) => still(plan.peakFrom(plan.main, size.width / size.height), size);
  const videoFrame = drawingOnce(
    plan.clips.flatMap(({ shots }) => shots),
    (shot) => shoot(studio, 'videoFrame', performance, shot, CLIP_SIZE),
  );
  async function* framesOf(shots: readonly Shot[]) {
    for (const shot of shots) yield videoFrame(shot);
  }

  const files = new Map<string, Buffer>();
  const seekSec = performance.cues.map(({ atSec }) => atSec);
  for (const { name, shots } of plan.clips) {
    const encoding = { frameCount: shots.length, crf: name === 'hold' ? HOLD_CRF : CRF, seekSec };
    files.set(videoFile(asset, name), await encode(framesOf(shots), encoding));
    files.set(posterFile(asset, name), await still(shots[0], POSTER));
  }
  files.set(thumbnailFile(asset), await peak(THUMBNAIL));
  if (isCover(asset)) files.set(coverFile(asset), await peak(COVER));

  const seconds = (frames: number) => Number((frames / FRAMES_PER_SECOND).toFixed(3));
  return { files, clips: plan.clips.map(({ name, shots }) => ({ name, durationSec: seconds(shots.length) })) };
}
