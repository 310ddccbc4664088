import { JOINT } from '../rig/joints';
import { solve } from '../solver/solve';
import { momentBetween } from './between';
import type { Scene } from './scene';
import type { SolvedKey } from './solve-keys';

/** The last key at the top of an easy breath: the chest lifts and the stretch eases a little. */
export function breathedIn(scene: Scene, keys: readonly SolvedKey[]): SolvedKey {
  const { from: held, problem, balance } = momentBetween(scene, keys, keys.length - 1);
  problem.wanted[JOINT.upperFlex] -= 1.2;
  problem.wanted[JOINT.neckFlex] += 0.6;
  const { body } = solve({ ...problem, constraints: [...problem.constraints, balance] });
  return { ...held, body, key: { name: 'breath in', effort: 0.7, breath: { chest: 0.6, belly: 0.35 } } };
}
