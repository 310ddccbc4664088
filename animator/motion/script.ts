// Reads a motion's keys in order and says in full what holds at each.
import { extremityOf, PART, type PartName } from '../rig/body-parts';
import type { HandShape } from '../rig/hand-shapes';
import { JOINT, JOINTS, type JointName, type Range } from '../rig/joints';
import { sidedPose, type SidedPose } from '../rig/pose';
import { SIDES, type Side } from '../rig/skeleton';
import { MotionError, type Goal, type Key, type Motion, type Posture } from './language';
import { isEven } from './mirror';
import { placementOf, sameSupport, sidedPlaces, type Placement, type SidedPlaces } from './placements';

export interface ScriptedKey {
  key: Key;
  /** The angles that this key asks for. */
  stated: SidedPose;
  /** Those, over every angle given since the last base. */
  carried: SidedPose;
  placements: Placement[];
  /** The parts that this key itself places. */
  mentioned: PartName[];
  hands: Record<Side, HandShape>;
  /** Both sides do the same. */
  even: boolean;
}

type Goals = Partial<Record<PartName, Goal>>;

const entriesOf = <Value>(record: Partial<Record<PartName, Value>>) => Object.entries(record) as [PartName, Value][];

function checkAngles(pose: SidedPose, range: Range, key: Key) {
  for (const [word, angle] of Object.entries(pose)) {
    if (/^arm(Raise|Plane|Turn)[LR]$/.test(word)) continue;
    if (!(word in JOINT)) throw new MotionError(`there is no joint "${word.replace(/[LR]$/, '')}"`, key);
    const [low, high] = JOINTS[JOINT[word as JointName]].limits[range];
    if (!(angle >= low && angle <= high)) {
      throw new MotionError(`${word} is ${angle}, outside its ${range} range of ${low} to ${high}`, key);
    }
  }
}

/** Lays new goals over old ones. Resting or placing any part of a hand or foot lifts the rest of it. */
function overlay(goals: Goals, places: SidedPlaces): Goals {
  const result = { ...goals };
  for (const [name, goal] of entriesOf(places)) {
    if (!(name in PART) || (goal !== 'free' && (goal.on ?? goal.grip ?? goal.x ?? goal.y ?? goal.z) === undefined))
      continue;
    for (const [other] of entriesOf(goals))
      if (extremityOf(PART[other]) === extremityOf(PART[name])) delete result[other];
  }
  for (const [name, goal] of entriesOf(places)) {
    if (goal === 'free') continue;
    const { grip } = goals[name] ?? {};
    const stillHeld = grip && !goal.on && { grip };
    result[name] = { ...result[name], ...stillHeld, ...goal };
  }
  return result;
}

/** What of a goal lasts into the next key. On a machine's moving part, so does its place across that part. */
function lasting({ on, grip, slides, x, from, rides }: Goal): Goal | undefined {
  const onMachine = (on?.kind === 'surface' && on.moves) || grip?.mount === 'guided';
  const across = onMachine && !from && !rides ? { x } : {};
  return (on && { on, slides, ...across }) ?? (grip && { grip, slides, ...across });
}

/** A key's own places, with what the motion says of every key. */
function placesAt(key: Key, always?: Posture) {
  const places = sidedPlaces(always?.place);
  for (const [name, goal] of entriesOf(sidedPlaces(key.place))) {
    const standing = places[name];
    places[name] = goal === 'free' || standing === 'free' ? goal : { ...standing, ...goal };
  }
  return places;
}

function handAt(side: Side, said: Posture['hands'][], placements: Placement[], before?: ScriptedKey): HandShape {
  const named = said.map((hands) => (typeof hands === 'object' ? hands[side] : hands)).find(Boolean);
  if (named) return named;
  const supportIn = (list: Placement[] = []) =>
    list.find(({ part }) => part.name === `hand${side}` || part.name === `fist${side}`)?.support;
  const [support, earlier] = [supportIn(placements), supportIn(before?.placements)];
  if (before && (support === earlier || sameSupport(support, earlier))) return before.hands[side];
  return support ? ({ handle: 'grip', surface: 'flat', spot: 'cup' } as const)[support.kind] : 'relaxed';
}

export function scriptOf({ keys, always, range = 'ordinary' }: Motion): ScriptedKey[] {
  if (keys.length < 2) throw new MotionError('a motion needs at least two keys');
  if (!keys[0].base) throw new MotionError('the first key needs a base', keys[0]);
  const script: ScriptedKey[] = [];
  let contacts: Goals = {};
  for (const key of keys) {
    const before = key.base ? undefined : script.at(-1);
    const stated = { ...sidedPose(always?.pose ?? {}), ...sidedPose(key.pose ?? {}) };
    checkAngles(stated, range, key);
    if (key.falling && !key.through) throw new MotionError('the figure cannot stop while it is falling', key);
    const places = placesAt(key, always);
    const goals = overlay(key.base ? overlay({}, sidedPlaces(key.base.place)) : contacts, places);
    const placements = entriesOf(goals).map(([name, goal]) => placementOf(name, goal, key));
    const [left, right] = SIDES.map((side) => {
      const baseHands = `hand${side}` in places ? undefined : key.base?.hands;
      return handAt(side, [key.hands, always?.hands, baseHands], placements, before);
    });
    script.push({
      key,
      stated,
      carried: { ...(before?.carried ?? sidedPose(key.base?.pose ?? {})), ...stated },
      placements,
      mentioned: entriesOf(places).map(([name]) => name),
      hands: { L: left, R: right },
      even: (before?.even ?? true) && isEven(key) && isEven(always ?? {}),
    });
    contacts = Object.fromEntries(
      entriesOf(goals).flatMap(([name, goal]) => (lasting(goal) ? [[name, lasting(goal)]] : [])),
    );
  }
  return script;
}
