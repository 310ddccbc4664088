import type { Performance } from '../motion/performance';

/** A moment in the words of its motion's keys. */
export function when({ keys, kind }: Performance, moment: number) {
  const index = Math.floor(moment);
  const name = (at: number) => `"${(keys[at] ?? (kind === 'hold' ? { name: 'breath in' } : keys[0])).name}"`;
  return moment === index
    ? `at ${name(index)}`
    : `${Math.round((moment - index) * 100)}% from ${name(index)} to ${name(index + 1)}`;
}
