// The angles that a key wants, how firmly, and which it leaves to the solver.
import { PART, type BodyPart } from '../rig/body-parts';
import { JOINT, JOINTS, LIMB_JOINT, type Angles } from '../rig/joints';
import { anglesOf, type SidedPose } from '../rig/pose';
import { SIDES, type Side } from '../rig/skeleton';
import { miss, type Miss } from '../solver/miss';
import type { ScriptedKey } from './script';
import { FIRM_STIFFNESS, RESTING_STIFFNESS, SLACK_STIFFNESS, STATED_STIFFNESS } from './stiffness';

export interface Wishes {
  wanted: Angles;
  stiffness: number[];
  /** The joints that go wherever the key's goals take them. */
  slack: number[];
  /** Whether the key gives each joint's angle. */
  said: boolean[];
}

const REACHING_JOINTS = { arm: ['armLift', 'armSweep', 'elbow'], leg: ['hipFlex', 'hipOut', 'knee'] } as const;
/** These go back to their last given angle when nothing holds them, rather than staying as the last key left them. */
const RELAXING = /^(wrist|wristSide|ankle|ankleSide|shinTurn|toes|shrug|shoulderForward)[LR]$|^(lower|upper|chin)/;

function isStated(stated: SidedPose, joint: string) {
  const side = joint.slice(-1) as Side;
  if (/^arm(Lift|Sweep)/.test(joint)) return `armRaise${side}` in stated || `armPlane${side}` in stated;
  return (joint.startsWith('armSpin') ? `armTurn${side}` : joint) in stated;
}

function wantedAngles({ stated, carried }: ScriptedKey, said: boolean[], before?: Angles) {
  // `armTurn` means little once the arm has swung elsewhere, so it does not carry past a new raise or plane.
  const words = { ...carried };
  const swung = SIDES.filter((side) => said[LIMB_JOINT[side].armLift]);
  for (const side of swung) words[`armTurn${side}`] = stated[`armTurn${side}`];
  const fromWords = (joint: number) =>
    said[joint] || RELAXING.test(JOINTS[joint].name) || swung.some((side) => joint === LIMB_JOINT[side].armSpin);
  return anglesOf(words).map((angle, joint) => (!before || fromWords(joint) ? angle : before[joint]));
}

export function wishesOf(scripted: ScriptedKey, before?: Angles): Wishes {
  const { stated, mentioned, placements } = scripted;
  const said = JOINTS.map(({ name }) => isStated(stated, name));
  const limbs = SIDES.flatMap((side) =>
    (['arm', 'leg'] as const).map((limb) => {
      const joints = REACHING_JOINTS[limb].map((name) => LIMB_JOINT[side][name]);
      const owns = (part: BodyPart) => part.side === side && part.limb === limb;
      const isMoved = mentioned.some((name) => owns(PART[name])) || joints.some((joint) => said[joint]);
      return { limb, side, joints, isMoved, isPlaced: placements.some(({ part }) => owns(part)) };
    }),
  );
  const hipsMove =
    said.slice(0, JOINT.neckFlex).includes(true) ||
    mentioned.some((name) => !PART[name].side) ||
    limbs.some(({ limb, isMoved }) => limb === 'leg' && isMoved);
  const slack = limbs
    .flatMap(({ joints, isMoved, isPlaced }) => (isMoved && isPlaced ? joints : []))
    .filter((joint) => !said[joint]);
  // A leg with no reason to move is not drawn toward a reaching hand.
  const firm = limbs.flatMap(({ limb, side, joints, isPlaced }) =>
    limb === 'leg' && !(isPlaced && hipsMove) ? [...joints, LIMB_JOINT[side].hipTurn] : [],
  );
  const stiffness = RESTING_STIFFNESS.map((resting, joint) => {
    if (said[joint]) return STATED_STIFFNESS;
    return slack.includes(joint) ? SLACK_STIFFNESS : firm.includes(joint) ? FIRM_STIFFNESS : resting;
  });
  return { wanted: wantedAngles(scripted, said, scripted.key.base ? undefined : before), stiffness, slack, said };
}

/** How far a pose is from the angles that its key gave. */
export function unmetAngles({ wanted, said }: Wishes, angles: Angles): Miss[] {
  return JOINTS.flatMap(({ name }, joint) => {
    const value = angles[joint] - wanted[joint];
    const what = /^arm(Lift|Sweep)/.test(name)
      ? `arm${name.slice(-1)} is off its raise and plane`
      : `${name.replace('armSpin', 'armTurn')} is ${value > 0 ? 'over' : 'under'} its angle`;
    return said[joint] ? miss('angle', what, [{ value, levers: [] }]) : [];
  });
}
