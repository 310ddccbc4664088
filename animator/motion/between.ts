// What holds at a moment between two solved keys.
import { Quaternion, Vector3 } from 'three';
import { extremityOf, pivotsOf, type BodyPart } from '../rig/body-parts';
import { LIMB_JOINT, type Angles } from '../rig/joints';
import { degrees, mix, smoothstep } from '../rig/maths';
import { armDirection, swingTowards } from '../rig/shoulder';
import { SIDES, type Side } from '../rig/skeleton';
import { isAimed, isAt, positionOf } from '../solver/aims';
import type { Constraint } from '../solver/miss';
import type { PosedBody } from '../solver/posed-body';
import { glide } from './glide';
import { sameSupport, type Placement } from './placements';
import { plantedAt, sharedPivots, type Scene } from './scene';
import { aimedWords, type SolvedKey } from './solve-keys';
import { BETWEEN_STIFFNESS } from './stiffness';

/** A part that ends further than this from where it began has stepped. */
const STEP_CM = 2;
const HIGHEST_STEP_CM = 10;

/** One moment on the way from one key to the next. */
interface Passage {
  from: SolvedKey;
  to: SolvedKey;
  /** How much of the way is covered. */
  progress: number;
  /** Measures the body at the keys, and gives the measures at this moment. */
  blend(measure: (body: PosedBody) => ArrayLike<number>): number[];
}

function passageAt(keys: readonly SolvedKey[], moment: number): Passage {
  const at = (index: number) => keys[(index + keys.length * 4) % keys.length];
  const keyAt = (index: number) => at(index).key;
  const first = Math.floor(moment);
  return {
    from: at(first),
    to: at(Math.ceil(moment)),
    progress: glide(keyAt, (index) => index, moment) - first,
    blend(measure) {
      const measured: Record<number, ArrayLike<number>> = {};
      const valuesAt = (index: number) => (measured[index] ??= measure(at(index).body));
      return Array.from(valuesAt(first), (_, i) => glide(keyAt, (index) => valuesAt(index)[i], moment));
    },
  };
}

/** Bends an arm's path onto the great circle between its two directions, so that a raise or a fly stays in one plane. */
function straightenSwing(angles: Angles, { from, to, progress }: Passage, side: Side) {
  const joints = [LIMB_JOINT[side].armLift, LIMB_JOINT[side].armSweep];
  const [start, end] = [from, to].map(({ body }) => armDirection(body.angles[joints[0]], body.angles[joints[1]]));
  const certainty = smoothstep(165, 140, degrees(start.angleTo(end)));
  const swing = swingTowards(
    start.applyQuaternion(new Quaternion().slerp(new Quaternion().setFromUnitVectors(start, end), progress)),
  );
  joints.forEach((joint, i) => {
    angles[joint] += certainty * (swing[i] - mix(from.body.angles[joint], to.body.angles[joint], progress));
  });
}

const travelOf = ({ from, to }: Passage, part: BodyPart) => from.body.anchor(part).distanceTo(to.body.anchor(part));

/** The contacts that hold all the way. A flat foot that rises onto its ball keeps the ball's. */
function keptContacts(passage: Passage): Placement[] {
  const { from, to } = passage;
  const isPlanted = (placement: Placement, others: readonly Placement[]) => {
    const pivots = sharedPivots(placement, others);
    const stay = pivots.every((pivot) => pivot.rolls || travelOf(passage, pivot) < STEP_CM);
    return pivots.length === pivotsOf(placement.part).length && stay;
  };
  const arriving = to.placements.filter((placement) => {
    const same = from.placements.some(
      ({ part, support }) => part === placement.part && sameSupport(support, placement.support),
    );
    const travels = placement.slides || !sharedPivots(placement, [placement]).length;
    return (same && travels) || isPlanted(placement, from.placements);
  });
  const leaving = from.placements.filter(
    (placement) => isPlanted(placement, to.placements) && !arriving.some(({ part }) => part === placement.part),
  );
  return [...arriving, ...leaving].map((placement) => ({ ...placement, directions: {} }));
}

function plantings(passage: Passage, kept: readonly Placement[]): Constraint[] {
  return kept.flatMap((placement) =>
    (placement.slides ? [] : sharedPivots(placement, kept)).map((pivot) => {
      const place = new Vector3(...passage.blend((body) => body.anchor(pivot).toArray()));
      return plantedAt(pivot, place, placement.support);
    }),
  );
}

/** A part that leaves a surface and lands on one again travels in an arc. */
function steps(passage: Passage, kept: readonly Placement[]): Constraint[] {
  const { from, to, progress } = passage;
  return to.placements.flatMap(({ part, support }) => {
    const end = extremityOf(part);
    const rests = (placement: Placement) =>
      placement.support?.kind === 'surface' && extremityOf(placement.part) === end;
    if (support?.kind !== 'surface' || !from.placements.some(rests) || kept.some(rests)) return [];
    const travel = Math.max(...[end, ...pivotsOf(part)].map((point) => travelOf(passage, point)));
    const lift = Math.min(HIGHEST_STEP_CM, travel / 4) * Math.sin(Math.PI * progress);
    const place = new Vector3(...passage.blend((body) => body.anchor(end).toArray()));
    return isAt(end, place.addScaledVector(support.locate(place.clone(), part.side ?? 'L').normal, lift).toArray());
  });
}

/** What both keys aim is aimed all the way, so a load placed at both travels in a straight line. */
function sharedAims(passage: Passage): Constraint[] {
  return passage.to.placements.flatMap((arriving) => {
    const { part } = arriving;
    const leaving = passage.from.placements.find((placement) => placement.part === part);
    if (!leaving) return [];
    const aims = aimedWords(arriving)
      .filter((word) => aimedWords(leaving).includes(word))
      .filter((word) => passage.from.body.direction(part, word).dot(passage.to.body.direction(part, word)) > 0.5)
      .map((word) =>
        isAimed(part, word, new Vector3(...passage.blend((body) => body.direction(part, word).toArray()))),
      );
    if (!arriving.position || !leaving.position || (part.limb && arriving.support?.kind === 'surface')) return aims;
    const origin = arriving.origin?.part === leaving.origin?.part ? arriving.origin : undefined;
    const isShared = (axis: number) =>
      arriving.position?.[axis] !== undefined && leaving.position?.[axis] !== undefined;
    const position = passage.blend((body) => positionOf(body, part, origin));
    return [
      ...aims,
      isAt(
        part,
        position.map((value, axis) => (isShared(axis) ? value : undefined)),
        origin,
      ),
    ];
  });
}

export function momentBetween(scene: Scene, keys: readonly SolvedKey[], moment: number) {
  const passage = passageAt(keys, moment);
  const { from, to, progress } = passage;
  const wanted = Float64Array.from(passage.blend((body) => body.angles));
  for (const side of SIDES) straightenSwing(wanted, passage, side);
  const [left, right] = SIDES.map((side) =>
    from.digits[side].map((turn, i) => turn.clone().slerp(to.digits[side][i], progress)),
  );
  const kept = keptContacts(passage);
  const isSteady = [from, to].every(
    ({ key, placements }) =>
      !key.falling &&
      placements.every(({ part, support }) => support?.kind !== 'surface' || kept.some((held) => held.part === part)),
  );
  const problem = {
    samples: scene.samples,
    digits: { L: left, R: right },
    wanted,
    stiffness: BETWEEN_STIFFNESS,
    even: from.even && to.even,
    constraints: [
      ...scene.contacts(kept, from.body),
      ...plantings(passage, kept),
      ...sharedAims(passage),
      ...scene.solidity(kept),
    ],
  };
  return {
    from,
    to,
    progress,
    problem,
    steps: steps(passage, kept),
    balance: scene.balance(isSteady ? from.placements : []),
  };
}
