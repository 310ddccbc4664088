import { PART } from '../rig/body-parts';
import { JOINTS, LIMB_JOINT } from '../rig/joints';
import { shoulderInWords } from '../rig/shoulder';
import { SIDES, type Side } from '../rig/skeleton';
import type { PosedBody } from '../solver/posed-body';

const LANDMARKS = ['shoulder', 'elbow', 'fist', 'knee', 'ankle', 'ball'] as const;
const SMALLEST_ANGLE = 3;

const inWords = (angles: [string, number][]) =>
  angles
    .flatMap(([word, angle]) => (Math.abs(angle) < SMALLEST_ANGLE ? [] : `${word} ${Math.round(angle)}`))
    .join(', ');

/** A solved pose in the motion language's own words, with the places of its main joints. */
export function describePose(body: PosedBody) {
  const place = (name: keyof typeof PART) => `${name} ${body.anchor(PART[name]).round().toArray().join(' ')}`;
  const limbAngles = (side: Side) => {
    const { armLift, armSweep, armSpin, ...others } = LIMB_JOINT[side];
    const shoulder = shoulderInWords(body.angles[armLift], body.angles[armSweep], body.angles[armSpin]);
    const rest = Object.entries(others).map(([word, joint]): [string, number] => [word, body.angles[joint]]);
    return inWords([...Object.entries(shoulder), ...rest]);
  };
  const trunk = JOINTS.flatMap(({ name }, joint): [string, number][] =>
    /^.$|[LR]$/.test(name) ? [] : [[name, body.angles[joint]]],
  );
  const isEven = Object.values(LIMB_JOINT.L).every(
    (joint, i) => Math.abs(body.angles[joint] - body.angles[Object.values(LIMB_JOINT.R)[i]]) < 1.5,
  );
  return [
    `${inWords(trunk)} | ${(['pelvis', 'chest', 'head'] as const).map(place).join(', ')}`,
    ...SIDES.slice(0, isEven ? 1 : 2).map(
      (side) =>
        `${isEven ? 'both' : side}: ${limbAngles(side)} | ${LANDMARKS.map((name) => place(`${name}${side}`)).join(', ')}`,
    ),
  ].join('\n      ');
}
