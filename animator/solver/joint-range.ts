import { JOINTS, LIMB_JOINT, type Angles, type Range } from '../rig/joints';
import { clamp } from '../rig/maths';
import { swingBeyondReach } from '../rig/shoulder';
import { SIDES, type Side } from '../rig/skeleton';
import { miss, type Constraint } from './miss';

const NUDGE = 0.01;

function shoulderMisses(angles: Angles, side: Side, range: Range) {
  const { armLift, armSweep } = LIMB_JOINT[side];
  const beyond = (lift = 0, sweep = 0) => swingBeyondReach(angles[armLift] + lift, angles[armSweep] + sweep, range);
  const value = beyond();
  if (value <= 0) return [];
  const slopes = { [armLift]: (beyond(NUDGE) - value) / NUDGE, [armSweep]: (beyond(0, NUDGE) - value) / NUDGE };
  return miss('range', `shoulder${side} is past its ${range} range`, [{ value, levers: [], slopes }]);
}

export const jointsStayIn =
  (range: Range): Constraint =>
  ({ angles }) => [
    ...JOINTS.flatMap(({ name, limits }, joint) => {
      const value = angles[joint] - clamp(angles[joint], limits[range][0], limits[range][1]);
      return value
        ? miss('range', `${name} is past its ${range} range`, [{ value, levers: [], slopes: { [joint]: 1 } }])
        : [];
    }),
    ...SIDES.flatMap((side) => shoulderMisses(angles, side, range)),
  ];
