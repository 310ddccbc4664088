import { GRIP_CENTRE } from '../../rig/hand-shapes';
import { armRestSeat } from '../benches/preacher-bench';
import { placed, type Placement } from '../parts/placement';
import { ACROSS, along, atX, beams, FORWARD, framed, grip, handGrip, held, rod, UP } from '../parts/solids';
import { guidedHandle, pair } from '../parts/tracks';
import { LEVER_X, rotary } from './rotary';

const UPPER_ARM = 30;
const ELBOW_TO_GRIP = Math.hypot(GRIP_CENTRE[1] - UPPER_ARM, GRIP_CENTRE[2]);

/** Curling takes a bar across the machine; extending takes two upright grips that stand on one. */
function elbowMachine(name: string, options: Placement, slope: number, sense: 1 | -1) {
  const { pieces, features } = armRestSeat(slope, 19);
  const pivot = features.elbow;
  const curling = sense < 0;
  const rest = along(pivot, FORWARD, ELBOW_TO_GRIP).setX(curling ? 18.5 : 16);
  const bar = along(rest, UP, curling ? 0 : -10);
  const lever = [
    ...beams([atX(pivot, LEVER_X), atX(bar, LEVER_X)], { width: 4, depth: 5 }),
    ...(curling
      ? [framed(grip(atX(bar, LEVER_X), atX(bar, 28)))]
      : [held(rod(atX(bar, LEVER_X), atX(bar, 17.5), 1.5)), ...pair(handGrip(along(rest, UP, -1.5), UP, 17))]),
  ];
  const { built, track } = rotary({
    pivot,
    driver: (body) => body.grip('L').point,
    rest,
    lever,
    sense,
    frame: pieces,
    stackZ: -14,
  });
  return placed(name, options, built, {
    ...features,
    handle: guidedHandle('lever grips', track, curling ? ACROSS : UP),
  });
}

export const curlMachine = (options: Placement = {}) => elbowMachine('curl machine', options, 40, -1);
export const tricepsMachine = (options: Placement = {}) => elbowMachine('triceps machine', options, 30, 1);
