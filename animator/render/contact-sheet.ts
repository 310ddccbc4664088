import { FRAMES_PER_SECOND, type Performance } from '../motion/performance';
import type { Direction } from './camera/camera';
import { anotherSide } from './camera/directions';
import type { Shot, ShotList } from './camera/shots';

export interface CaptionedShot extends Shot {
  /** The name of its key, if it is one. */
  key?: string;
  note: string;
}

export const describe = ({ around, above }: Direction) => `${around},${above}`;

/** Adds frames in the middle of the widest gaps until there are `count`. */
function fillGaps(frames: readonly number[], end: number, count: number) {
  const chosen = [...frames];
  while (chosen.length < count) {
    const gaps = chosen.map((frame, i) => (chosen[i + 1] ?? end) - frame);
    const widest = gaps.lastIndexOf(Math.max(...gaps));
    chosen.splice(widest + 1, 0, chosen[widest] + Math.floor(gaps[widest] / 2));
  }
  return chosen;
}

/**
 * Whole rows of shots that tell a motion: every key and some in-betweens from its main camera, then the peak from its
 * form camera, if it has one, and from another side.
 */
export function sheetShots(
  { keys, peak, kind, views }: Performance,
  plan: ShotList,
  { columns, leastTiles }: { columns: number; leastTiles: number },
) {
  const form = plan.clips.find(({ name }) => name === 'form');
  const firstSeen = new Map<number, CaptionedShot>();
  for (const { name, shots } of plan.clips.filter((clip) => clip !== form)) {
    shots.forEach((shot, i) => {
      const key = keys.find(({ moment }) => moment === shot.moment)?.name;
      if (firstSeen.has(shot.moment) || (name === 'hold' && !key)) return;
      firstSeen.set(shot.moment, { ...shot, key, note: `${name} ${(i / FRAMES_PER_SECOND).toFixed(1)} s` });
    });
  }
  const timeline = [...firstSeen.values()];

  const aside = anotherSide(plan.subject, plan.form ? [plan.main, plan.form] : [plan.main]);
  const extras: CaptionedShot[] = [
    ...(form ? [{ moment: peak, camera: form.shots[0].camera, note: 'form' }] : []),
    ...(kind === 'flow'
      ? []
      : [{ ...plan.peakFrom({ ...views.main, ...aside }), note: `not filmed: ${describe(aside)}` }]),
  ];
  const keyFrames = timeline.flatMap(({ key }, i) => (key || i === 0 ? [i] : []));
  const count = Math.max(leastTiles, Math.ceil((keyFrames.length + extras.length) / columns) * columns) - extras.length;
  return [...fillGaps(keyFrames, timeline.length - 1, count).map((frame) => timeline[frame]), ...extras];
}
