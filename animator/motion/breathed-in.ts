import { JOINT } from '../rig/joints';
import type { Scene } from './scene';
import type { SolvedKey } from './solve-keys';
import { waypointSolver } from './waypoints';

/** The last key at the top of an easy breath: the chest lifts and the stretch eases a little. */
export function breathedIn(scene: Scene, keys: readonly SolvedKey[]): SolvedKey {
  const held = keys[keys.length - 1];
  const lifted = held.body.angles.slice();
  lifted[JOINT.upperFlex] -= 1.2;
  lifted[JOINT.neckFlex] += 0.6;
  const body = waypointSolver(scene, keys)(keys.length - 1, lifted);
  return { ...held, body, key: { name: 'breath in', effort: 0.7, breath: { chest: 0.6, belly: 0.35 } } };
}
