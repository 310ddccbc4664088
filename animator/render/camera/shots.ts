import type { Figure } from '../../figure/figure';
import { FRAMES_PER_SECOND, type ClipName, type ClipPlan, type Performance, type View } from '../../motion/performance';
import { smoothstep } from '../../rig/maths';
import { actionOf } from './action';
import { between, FILL, frameOn, reachOf, type Camera, type Cloud, type Direction } from './camera';
import { chooseDirections, type Directions } from './directions';
import { samplesOf } from './samples';

/** One picture: a moment, seen through a camera. */
export interface Shot {
  moment: number;
  camera: Camera;
}

export interface ShotList extends Directions {
  /** A shot for each video frame. */
  clips: { name: ClipName; shots: Shot[] }[];
  /** The peak alone, tightly framed. */
  peakFrom(direction: Direction, aspect?: number): Shot;
}

/** Framing looks at every third frame, as a contact sheet's checks do, so a sheet shows the real cameras cheaply. */
export const SAMPLE_EVERY = 3;
/** The camera stays still if the hold keeps this share of its size in the framing that its entry needs. */
const LARGE_ENOUGH = 0.86;
const REACH_WHILE_EASING = FILL + 0.03;
const SHORTEST_EASE = 0.8 * FRAMES_PER_SECOND;
const LONGEST_EASE = 4 * FRAMES_PER_SECOND;

/** Cameras that start wide enough for the moments and ease into `tight`, as early as the action allows. */
function closeIn(moments: number[], tight: Camera, actionAt: (moments: number[]) => Cloud[]) {
  const actions = moments.map((moment) => actionAt([moment]));
  const wide = frameOn(actions.flat(), tight);
  const last = moments.length - 1;
  const firstMove = moments.findIndex((moment) => moment !== moments[0]);
  for (let start = Math.max(firstMove, last - LONGEST_EASE); ; start += SAMPLE_EVERY) {
    const cameras = moments.map((_, i) => between(wide, tight, smoothstep(start, last, i)));
    const fits = actions.every((clouds, i) =>
      clouds.every((cloud) => reachOf(cloud, cameras[i]) <= REACH_WHILE_EASING),
    );
    if (fits || last - start <= SHORTEST_EASE) return cameras;
  }
}

export function planShots(performance: Performance, figure: Figure): ShotList {
  const { clips, keys, views, peak, fixedPieces } = performance;
  const { main, form } = chooseDirections(performance, figure);
  const everyMoment = [...new Set(clips.flatMap(({ moments }) => moments))];
  const sampled = new Set([
    ...everyMoment.filter((_, i) => i % SAMPLE_EVERY === 0),
    ...keys.map(({ moment }) => moment),
    peak,
  ]);
  function actionIn(view: View | undefined, moments: number[]) {
    const frames = [...new Set(moments)]
      .filter((moment) => sampled.has(moment))
      .map((moment) => performance.frameAt(moment));
    return actionOf(samplesOf(figure), frames, fixedPieces, view?.focus);
  }
  const mainAction = (moments: number[]) => actionIn(views.main, moments);

  const whole = frameOn(mainAction(everyMoment), main);
  const hold = mainAction(clips.find(({ name }) => name === 'hold')?.moments ?? []);
  const tight = hold.length ? frameOn(hold, main) : whole;
  const distance = ({ position }: Camera) => Math.hypot(...position.map((value, axis) => value - hold[0][axis]));
  const staysStill = tight === whole || distance(tight) / distance(whole) >= LARGE_ENOUGH;

  function camerasFor({ name, moments }: ClipPlan) {
    const steady = (camera: Camera) => moments.map(() => camera);
    if (name === 'form' && form) return steady(frameOn(actionIn(views.form, everyMoment), form));
    if (staysStill) return steady(whole);
    if (name === 'entry') return closeIn(moments, tight, mainAction);
    if (name === 'exit') return closeIn(moments.toReversed(), tight, mainAction).reverse();
    return steady(tight);
  }

  return {
    main,
    form,
    clips: clips.map((clip) => ({
      name: clip.name,
      shots: camerasFor(clip).map((camera, i) => ({ moment: clip.moments[i], camera })),
    })),
    peakFrom: (direction, aspect) => ({ moment: peak, camera: frameOn(mainAction([peak]), direction, aspect) }),
  };
}
