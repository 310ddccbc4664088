import type { Digit } from '../../rig/hand-shapes';
import type { LimbBone, TrunkBone } from '../../rig/skeleton';
import type { HelperBone } from '../skin-bones';

/** A bone that can carry skin of the left half. Limb bones are the left ones, but for the far thigh at the crotch. */
export type Carrier = TrunkBone | LimbBone | HelperBone | `${Digit}${1 | 2 | 3}` | 'thighRootR';

/** The bones that carry a point of skin, each with its share. */
export type Shares = [bone: Carrier, share: number][];

/** Hands `share` down a chain of bones: each passes on its `onward` part and keeps the rest. */
export function chain(share: number, links: readonly (readonly [bone: Carrier, onward?: number])[]): Shares {
  const shares: Shares = [];
  for (let i = 0; i < links.length && share > 0; i++) {
    const onward = links[i][1] ?? 0;
    if (onward < 1) shares.push([links[i][0], share * (1 - onward)]);
    share *= onward;
  }
  return shares;
}
