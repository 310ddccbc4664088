// Solves each key in turn, starting from the one before.
import { Vector3 } from 'three';
import { PART } from '../rig/body-parts';
import { digitRotations } from '../rig/hand-shapes';
import { JOINTS, LIMB_JOINT, type Angles } from '../rig/joints';
import { anglesOf, type Pose, type SidedPose } from '../rig/pose';
import { SIDES, type Side } from '../rig/skeleton';
import { isAimed, isAt } from '../solver/aims';
import { miss, type Constraint, type Miss } from '../solver/miss';
import type { Digits, PosedBody } from '../solver/posed-body';
import { solve, type Problem, type Solution } from '../solver/solve';
import { DIRECTION_WORDS, type Placement } from './placements';
import { plantedAt, sharedPivots, type Scene } from './scene';
import type { ScriptedKey } from './script';
import { BETWEEN_STIFFNESS, RESTING_STIFFNESS, SLACK_STIFFNESS, STATED_STIFFNESS } from './stiffness';

export interface SolvedKey extends ScriptedKey {
  body: PosedBody;
  digits: Digits;
  /** How far the key ended from all that it asked for. */
  misses: Miss[];
}

const BIG_JOINTS = {
  arm: ['armLift', 'armSweep', 'armSpin', 'elbow', 'pronate'],
  leg: ['hipFlex', 'hipOut', 'hipTurn', 'knee'],
} as const;
/** These go back to their last given angle when nothing holds them, rather than staying as the last key left them. */
const RELAXING = /^(wrist|wristSide|ankle|ankleSide|shinTurn|toes|shrug|shoulderForward)[LR]$|^(lower|upper|chin)/;
/** Other places to start an arm from, when the direct way ends against a joint's limit. */
const ARM_STARTS = [
  { armRaise: 70, armPlane: 50, elbow: 70, pronate: 90 },
  { armRaise: 150, armPlane: 50, elbow: 90, pronate: 130 },
  { armRaise: 50, armPlane: -10, armTurn: 80, elbow: 110, pronate: 130 },
  { armRaise: 35, armPlane: -50, armTurn: -60, elbow: 70, pronate: 60 },
].map((pose: Pose) => anglesOf(pose));

function isStated(stated: SidedPose, joint: string) {
  const side = joint.slice(-1) as Side;
  if (/^arm(Lift|Sweep)/.test(joint)) return `armRaise${side}` in stated || `armPlane${side}` in stated;
  return (joint.startsWith('armSpin') ? `armTurn${side}` : joint) in stated;
}

/** The angles that a key wants, how firmly, and which joints it leaves to the solver. */
function wishesOf({ key, stated, carried, mentioned }: ScriptedKey, before?: SolvedKey) {
  const words = { ...carried };
  const raised = SIDES.filter((side) => isStated(stated, `armLift${side}`));
  for (const side of raised) words[`armTurn${side}`] = stated[`armTurn${side}`];
  const said = JOINTS.map(({ name }) => isStated(stated, name));
  const fromWords = (joint: number) =>
    said[joint] || RELAXING.test(JOINTS[joint].name) || raised.some((side) => joint === LIMB_JOINT[side].armSpin);
  const wanted = anglesOf(words).map((angle, joint) =>
    !before || key.base || fromWords(joint) ? angle : before.body.angles[joint],
  );
  const slack = SIDES.flatMap((side) =>
    (['arm', 'leg'] as const).flatMap((limb) => {
      const joints = BIG_JOINTS[limb].map((name) => LIMB_JOINT[side][name]);
      const placed = mentioned.some((name) => PART[name].side === side && PART[name].limb === limb);
      return placed || joints.some((joint) => said[joint]) ? joints.filter((joint) => !said[joint]) : [];
    }),
  );
  const stiffness = RESTING_STIFFNESS.map((resting, joint) =>
    said[joint] ? STATED_STIFFNESS : slack.includes(joint) ? SLACK_STIFFNESS : resting,
  );
  return { wanted, stiffness, slack, said };
}

/** The directions of a placement that aim it. On a rigid handle `thumb` only says which way round the hand goes. */
export const aimedWords = ({ support, directions }: Placement) =>
  DIRECTION_WORDS.filter(
    (word) => directions[word] && !(word === 'thumb' && support?.kind === 'handle' && support.mount !== 'loose'),
  );

function aimsOf(placement: Placement): Constraint[] {
  const { part, position, origin, directions } = placement;
  const aimed = aimedWords(placement).map((word) => isAimed(part, word, new Vector3(...(directions[word] ?? []))));
  return position ? [...aimed, isAt(part, position, origin)] : aimed;
}

/** Tries each arm that was placed from other starts, if the first solution is strained. */
function untangle(problem: Problem, first: Solution, { placements }: ScriptedKey) {
  let best = first;
  for (const side of SIDES) {
    const joints = [...BIG_JOINTS.arm, 'wrist', 'wristSide'] as const;
    const indices = joints.map((name) => LIMB_JOINT[side][name]);
    const isStrained = () =>
      best.misses.some(
        ({ kind, size, rows }) => kind === 'range' && size > 0.05 && indices.includes(rows[0].joint ?? -1),
      );
    if (!placements.some(({ part }) => part.side === side && part.limb === 'arm')) continue;
    for (const armStart of ARM_STARTS) {
      if (!isStrained()) break;
      const start = best.body.angles.map((angle, joint) => (indices.includes(joint) ? armStart[joint] : angle));
      const other = solve(problem, start);
      if (other.cost < best.cost * 0.95) best = other;
    }
  }
  return best;
}

function angleMisses(angles: Angles, wanted: Angles, said: boolean[]) {
  return JOINTS.flatMap(({ name }, joint) => {
    const value = angles[joint] - wanted[joint];
    const what = /^arm(Lift|Sweep)/.test(name)
      ? `arm${name.slice(-1)} is off its raise and plane`
      : `${name} is ${value > 0 ? 'over' : 'under'} its angle`;
    return said[joint] ? miss('angle', what, [{ value, levers: [] }]) : [];
  });
}

function solveKey(scene: Scene, scripted: ScriptedKey, before?: SolvedKey): SolvedKey {
  const { key, placements, hands } = scripted;
  const { wanted, stiffness, slack, said } = wishesOf(scripted, before);
  const digits = { L: digitRotations(hands.L), R: digitRotations(hands.R) };
  const planted = placements.flatMap((placement) =>
    !before || placement.moved || placement.slides
      ? []
      : sharedPivots(placement, before.placements).map((pivot) =>
          plantedAt(pivot, before.body.anchor(pivot), placement.support),
        ),
  );
  const stillHolding = before?.placements.some(({ part }) => part === PART.fistL) ? before.body : undefined;
  const held = [
    ...scene.contacts(placements, stillHolding),
    ...planted,
    ...(key.through ? [] : [scene.balance(placements)]),
  ];
  const solid = scene.solidity(placements);
  const aims = placements.flatMap(aimsOf);

  // First as a ghost, so that a rough start is not trapped on the wrong side of a bench or a limb.
  const ghostly = { samples: scene.samples, digits, wanted, stiffness, constraints: [...held, ...aims] };
  const rough = untangle(ghostly, solve(ghostly), scripted).body.angles;
  // A limb that has found its place no longer pulls the trunk back toward where it came from.
  const eased = wanted.map((angle, joint) => (slack.includes(joint) ? rough[joint] : angle));
  const fitted = solve({ ...ghostly, wanted: eased, constraints: [...held, ...aims, ...solid] }, rough).body.angles;
  // Last, without the aims, so that nothing is left straining to spring back in the frames on either side.
  const { body, misses } = solve({
    ...ghostly,
    wanted: fitted,
    stiffness: BETWEEN_STIFFNESS,
    constraints: [...held, ...solid],
  });
  const unmet = [...aims.flatMap((aim) => aim(body)), ...angleMisses(body.angles, wanted, said)];
  return { ...scripted, body, digits, misses: [...misses, ...unmet] };
}

export function solveKeys(scene: Scene, script: readonly ScriptedKey[]): SolvedKey[] {
  const solved: SolvedKey[] = [];
  for (const scripted of script) solved.push(solveKey(scene, scripted, solved.at(-1)));
  return solved;
}
