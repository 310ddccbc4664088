// Finds jumps in the figure's movement, within a clip and where clips join.
import { Vector3 } from 'three';
import type { Performance } from '../motion/performance';
import { BODY_BONES } from '../rig/skeleton';
import { BONE_STRIDE } from '../rig/stance';
import { when } from './when';

/** The most that a joint may be from where its last three frames were taking it. */
const MOST_JERK_CM = 2;
/** These show the same moments as another clip. */
const REPEATS = ['form', 'exit'];
const THIRD_DIFFERENCE = [-1, 3, -3, 1];

function worstJerk(performance: Performance, moments: readonly number[]) {
  const frames = moments.map((moment) => performance.frameAt(moment).stance.bones);
  const [jerk, joint] = [new Vector3(), new Vector3()];
  let worst: { fault: string; size: number } | undefined;
  for (let first = 0; first + 3 < frames.length; first++) {
    for (const [bone, { name }] of BODY_BONES.entries()) {
      jerk.setScalar(0);
      THIRD_DIFFERENCE.forEach((weight, i) => {
        jerk.addScaledVector(joint.fromArray(frames[first + i], bone * BONE_STRIDE + 4), weight);
      });
      const size = jerk.length();
      if (size <= (worst?.size ?? MOST_JERK_CM)) continue;
      worst = {
        size,
        fault: `${when(performance, moments[first + 2])}: the joint of ${name} jerks by ${size.toFixed(1)} cm`,
      };
    }
  }
  return worst ? [worst.fault] : [];
}

export function jerkFaults(performance: Performance): string[] {
  return performance.clips.flatMap(({ name, moments }) =>
    REPEATS.includes(name) ? [] : worstJerk(performance, moments),
  );
}

/** An entry leads into its hold, and every clip but an exit or a flow leads into itself. */
export function joinFaults(performance: Performance): string[] {
  return performance.clips.flatMap((clip) => {
    const next = clip.name === 'entry' ? performance.clips.find(({ name }) => name === 'hold') : clip;
    if (!next || clip.name === 'exit' || clip.name === 'flow') return [];
    const join = [...clip.moments.slice(-2), ...next.moments.slice(0, 2)];
    return worstJerk(performance, join).map(
      (fault) => `the ${clip.name} clip does not join the ${next.name} clip ${fault}`,
    );
  });
}
