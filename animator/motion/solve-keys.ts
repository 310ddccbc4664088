// Solves each key in turn, starting from the one before.
import { Vector3 } from 'three';
import { PART } from '../rig/body-parts';
import { digitRotations } from '../rig/hand-shapes';
import { isAimed, isAt } from '../solver/aims';
import type { Constraint, Miss } from '../solver/miss';
import type { Digits, PosedBody } from '../solver/posed-body';
import { solveWithRestarts } from '../solver/restarts';
import { solve } from '../solver/solve';
import { DIRECTION_WORDS, type Placement } from './placements';
import { plantedAt, sharedPivots, type Scene } from './scene';
import type { ScriptedKey } from './script';
import { BETWEEN_STIFFNESS } from './stiffness';
import { unmetAngles, wishesOf } from './wishes';

export interface SolvedKey extends ScriptedKey {
  body: PosedBody;
  digits: Digits;
  /** How far the key ended from all that it asked for. */
  misses: Miss[];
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

function solveKey(scene: Scene, scripted: ScriptedKey, before?: SolvedKey): SolvedKey {
  const { key, placements, hands, even } = scripted;
  const wishes = wishesOf(scripted, before?.body.angles);
  const { wanted, stiffness, slack } = wishes;
  const digits = { L: digitRotations(hands.L), R: digitRotations(hands.R) };
  if (before && !(key.base ?? key.pose ?? key.place)) return { ...before, key, hands, digits };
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
    ...(key.falling ? [] : [scene.balance(placements)]),
  ];
  const solid = scene.solidity(placements);
  const aims = placements.flatMap(aimsOf);

  // First as a ghost, so that a rough start is not trapped on the wrong side of a bench or a limb.
  const ghostly = { samples: scene.samples, digits, wanted, stiffness, even, constraints: [...held, ...aims] };
  const rough = solveWithRestarts(ghostly, slack).body.angles;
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
  const unmet = [...aims.flatMap((aim) => aim(body)), ...unmetAngles(wishes, body.angles)];
  return { ...scripted, body, digits, misses: [...misses, ...unmet] };
}

export function solveKeys(scene: Scene, script: readonly ScriptedKey[]): SolvedKey[] {
  const solved: SolvedKey[] = [];
  for (const scripted of script) solved.push(solveKey(scene, scripted, solved.at(-1)));
  return solved;
}
