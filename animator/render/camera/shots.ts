import { Vector3 } from 'three';
import type { Figure } from '../../figure/figure';
import { FRAMES_PER_SECOND, type ClipName, type ClipPlan, type Performance } from '../../motion/performance';
import { bodyView } from '../../rig/body-view';
import { smoothstep } from '../../rig/maths';
import { actionOf, type Framing } from './action';
import { between, FILL, frameOn, reachOf, type Camera, type Cloud } from './camera';
import { chooseDirections, type Angle, type Directions } from './directions';
import { samplesOf } from './samples';
import type { Subject } from './sight';

/** One picture: a moment, seen through a camera. */
export interface Shot {
  moment: number;
  camera: Camera;
}

export interface ShotList extends Directions {
  subject: Subject;
  /** A shot for each video frame. */
  clips: { name: ClipName; shots: Shot[] }[];
  /** The peak alone, tightly framed. */
  peakFrom(angle: Angle, aspect?: number): Shot;
}

/** Framing looks at every third frame, as a contact sheet's checks do, so a sheet shows the real cameras cheaply. */
export const SAMPLE_EVERY = 3;
/** How much larger the figure must become for it to be worth cropping its legs, or moving the camera. */
const CLOSE_UP_GAIN = 1.25;
const CLOSING_IN_GAIN = 1.15;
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
  const { clips, keys, peak, fixedPieces } = performance;
  const { subject, main, form } = chooseDirections(performance, figure);
  const everyMoment = [...new Set(clips.flatMap(({ moments }) => moments))];
  const sampled = new Set([
    ...everyMoment.filter((_, i) => i % SAMPLE_EVERY === 0),
    ...keys.map(({ moment }) => moment),
    peak,
  ]);
  function actionIn(framing: Framing, moments: number[]) {
    const frames = [...new Set(moments)]
      .filter((moment) => sampled.has(moment))
      .map((moment) => performance.frameAt(moment));
    return actionOf(samplesOf(figure), frames, fixedPieces, framing);
  }
  const throughout = (angle: Angle) => frameOn(actionIn(angle, everyMoment), angle);
  const mainAction = (moments: number[]) => actionIn(main, moments);

  const hips = bodyView(performance.frameAt(peak).stance.bones).joint('pelvis');
  const distance = ({ position }: Camera) => hips.distanceTo(new Vector3(...position));
  const ifWorthIt = (close: Camera, wide: Camera, gain: number) =>
    distance(wide) > gain * distance(close) ? close : wide;

  const framed = throughout(main);
  const whole = main.withLoad ? ifWorthIt(framed, throughout({ ...main, focus: undefined }), CLOSE_UP_GAIN) : framed;
  const hold = clips.find(({ name }) => name === 'hold');
  const tight = hold ? ifWorthIt(frameOn(mainAction(hold.moments), main), whole, CLOSING_IN_GAIN) : whole;

  function camerasFor({ name, moments }: ClipPlan) {
    const steady = (camera: Camera) => moments.map(() => camera);
    if (name === 'form' && form) return steady(throughout(form));
    if (tight === whole) return steady(whole);
    if (name === 'entry') return closeIn(moments, tight, mainAction);
    if (name === 'exit') return closeIn(moments.toReversed(), tight, mainAction).reverse();
    return steady(tight);
  }

  return {
    subject,
    main,
    form,
    clips: clips.map((clip) => ({
      name: clip.name,
      shots: camerasFor(clip).map((camera, i) => ({ moment: clip.moments[i], camera })),
    })),
    peakFrom: (angle, aspect) => ({ moment: peak, camera: frameOn(actionIn(angle, [peak]), angle, aspect) }),
  };
}
