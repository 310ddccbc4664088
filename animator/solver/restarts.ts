// A limb can be caught against a joint's limit far from the best pose, so it is tried again from other starts.
import { LIMB_JOINT, type Angles, type LimbJoint } from '../rig/joints';
import { anglesOf, type Pose } from '../rig/pose';
import { SIDES, type Side } from '../rig/skeleton';
import { solve, type Problem, type Solution } from './solve';

const ARM_JOINTS = ['armLift', 'armSweep', 'armSpin', 'elbow', 'pronate', 'wrist', 'wristSide'] as const;
const ARM_STARTS = [
  { armRaise: 70, armPlane: 50, elbow: 70, pronate: 90 },
  { armRaise: 150, armPlane: 50, elbow: 90, pronate: 130 },
  { armRaise: 50, armPlane: -10, armTurn: 80, elbow: 110, pronate: 130 },
  { armRaise: 35, armPlane: -50, armTurn: -60, elbow: 70, pronate: 60 },
].map((pose: Pose) => anglesOf(pose));
/** A straight knee or elbow cannot feel that bending would help. */
const STRAIGHT = 8;
const BENDS: [hinge: LimbJoint, Partial<Record<LimbJoint, number>>][] = [
  ['knee', { knee: 70, hipFlex: 35, ankle: 35 }],
  ['elbow', { elbow: 70 }],
];

/** `slack` lists the joints that are free to go wherever the constraints take them. */
export function solveWithRestarts(problem: Problem, slack: readonly number[]): Solution {
  let best = solve(problem);
  function retry(sides: readonly Side[], change: (start: Angles, side: Side) => void) {
    const start = best.body.angles.slice();
    for (const side of sides) change(start, side);
    const other = solve(problem, start);
    if (other.cost < best.cost * 0.95) best = other;
  }

  for (const sides of problem.even ? [SIDES] : [SIDES, ...SIDES.map((side) => [side])]) {
    const isStuck = (joint: number) => slack.includes(joint) && best.body.angles[joint] < STRAIGHT;
    for (const [hinge, bend] of BENDS) {
      if (!sides.every((side) => isStuck(LIMB_JOINT[side][hinge]))) continue;
      retry(sides, (start, side) => {
        for (const [name, angle] of Object.entries(bend)) start[LIMB_JOINT[side][name as LimbJoint]] += angle;
      });
    }
    const isStrained = (side: Side) =>
      best.misses.some(
        ({ size, rows }) => size > 0.05 && ARM_JOINTS.some((name) => rows[0].slopes?.[LIMB_JOINT[side][name]]),
      );
    for (const arm of ARM_STARTS) {
      if (!sides.every(isStrained)) break;
      retry(sides, (start, side) => {
        for (const name of ARM_JOINTS) start[LIMB_JOINT[side][name]] = arm[LIMB_JOINT[side][name]];
      });
    }
  }
  return best;
}
