// The figure's path through its keys. Waypoints are solved a few times a second and joined by a smooth curve, which
// each frame then only has to touch up. No frame depends on another, so they can be solved in any order.
import type { Angles } from '../rig/joints';
import { mix, smoothstep } from '../rig/maths';
import { evaluate, solve } from '../solver/solve';
import { momentBetween } from './between';
import { glide, secondsOf } from './glide';
import type { Scene } from './scene';
import type { SolvedKey } from './solve-keys';
import { TOUCH_UP_STIFFNESS } from './stiffness';
import { waypointSolver } from './waypoints';

const WAYPOINTS_A_SECOND = 4.5;
const FEWEST_WAYPOINTS = 3;

export function pathThrough(scene: Scene, keys: readonly SolvedKey[]) {
  const waypoints = keys.flatMap(({ key }, index) => {
    const seconds = secondsOf(keys[(index + 1) % keys.length].key);
    const count = Math.max(FEWEST_WAYPOINTS, Math.round(seconds * WAYPOINTS_A_SECOND));
    return Array.from({ length: count }, (_, i) => ({
      moment: index + i / count,
      count,
      secondsToNext: seconds / count,
      through: i > 0 || key.through,
      angles: i > 0 ? undefined : (keys[index].body.angles as Angles | undefined),
    }));
  });
  const waypointAt = (index: number) => waypoints[(index + waypoints.length) % waypoints.length];
  const paceAt = (index: number) => ({
    through: waypointAt(index).through,
    seconds: waypointAt(index - 1).secondsToNext,
  });

  const solveWaypoint = waypointSolver(scene, keys);
  const anglesAt = (index: number) => (waypointAt(index).angles ??= solveWaypoint(waypointAt(index).moment).angles);

  return (moment: number) => {
    const { problem, balance, from, to, progress } = momentBetween(scene, keys, moment);
    const last = waypoints.findLastIndex((waypoint) => waypoint.moment <= moment);
    const { count } = waypoints[last];
    const along = last + (moment - waypoints[last].moment) * count;
    const wanted = problem.wanted.map((_, joint) => glide(paceAt, (index) => anglesAt(index)[joint], along));
    const touchedUp = solve({ ...problem, wanted, stiffness: TOUCH_UP_STIFFNESS });
    // The touch-up fades out toward a key, where the constraints change, so that the figure cannot twitch there.
    const share = smoothstep(0, 0.6, Math.abs(moment - Math.round(moment)) * count);
    const faded = touchedUp.body.angles.map((angle, joint) => mix(wanted[joint], angle, share));
    const { body, misses } = share < 1 ? evaluate(problem, faded) : touchedUp;
    return { body, misses: [...misses, ...balance(body)], from, to, progress };
  };
}
