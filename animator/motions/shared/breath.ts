// How the figure sits and breathes in the breathing exercises, and breathes in a flow.
import type { Key } from '../../motion';

export const sittingTall = {
  ...{ turn: 0, lean: -2, tilt: 0, roll: 0, lowerFlex: 2, lowerSide: 0, lowerTwist: 0 },
  ...{ upperSide: 0, upperTwist: 0, neckSide: 0, neckTwist: 0 },
};

/** The breastbone sinks and lifts with the breath while the head stays level. */
export const emptyChest: Omit<Key, 'name'> = { pose: { upperFlex: 4, neckFlex: -2 }, breath: { belly: -0.4 } };
export const fullChest: Omit<Key, 'name'> = { pose: { upperFlex: -3, neckFlex: 5 }, breath: { chest: 1, belly: 0.7 } };

/** Spreads one breath over the keys of a pose, as the chest goes from one fullness to another. */
export function breathing(from: number, to: number, ...keys: Key[]): Key[] {
  const secondsTo = (count: number) => keys.slice(0, count).reduce((sum, { seconds = 0 }) => sum + seconds, 0);
  return keys.map((key, i) => ({
    ...key,
    breath: { chest: from + (to - from) * (secondsTo(i + 1) / secondsTo(keys.length)) },
  }));
}
