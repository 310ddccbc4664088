import type { Angles } from '../rig/joints';
import { mix } from '../rig/maths';
import { solve } from '../solver/solve';
import { momentBetween } from './between';
import type { Scene } from './scene';
import type { SolvedKey } from './solve-keys';

const BESIDE_KEY = 1e-6;

/** Solves moments in full, with steps lifted and the balance kept, from the keys' blend or from other angles. */
export function waypointSolver(scene: Scene, keys: readonly SolvedKey[]) {
  function setUp(moment: number) {
    const { problem, steps, balance, progress } = momentBetween(scene, keys, moment);
    return { progress, problem: { ...problem, constraints: [...problem.constraints, ...steps, balance] } };
  }

  // A key with a little strain left in it drifts when it is solved again. Aiming off by that much keeps it still.
  const drifts = new Map<number, Angles>();
  function driftAt(moment: number) {
    let drift = drifts.get(moment);
    if (!drift) {
      const { problem } = setUp(moment);
      drift = solve(problem).body.angles.map((angle, joint) => angle - problem.wanted[joint]);
      drifts.set(moment, drift);
    }
    return drift;
  }

  return (moment: number, near?: Angles) => {
    const { problem, progress } = setUp(moment);
    const ends = moment % 1 ? [Math.floor(moment) + BESIDE_KEY, Math.ceil(moment) - BESIDE_KEY] : [moment, moment];
    const [early, late] = ends.map(driftAt);
    const start = near ?? problem.wanted;
    const wanted = start.map((angle, joint) => angle - mix(early[joint], late[joint], progress));
    return solve({ ...problem, wanted }, start).body;
  };
}
