import { create } from 'zustand';

/** What the next rewarded ad does. */
export const BEHAVIOURS = {
  reward: 'rewards',
  close: 'is closed early',
  unavailable: 'is unavailable',
  long: 'rewards after 30 s',
  hang: 'never loads',
  throw: 'throws',
};

type Behaviour = keyof typeof BEHAVIOURS;

const ORDER = Object.keys(BEHAVIOURS) as Behaviour[];
const inAddress = new URLSearchParams(globalThis.location?.search).get('ad');

/** Starts from `?ad=` in a browser's address. A tap on the banner moves to the next. */
export const useBehaviour = create<Behaviour>(() => ORDER.find((name) => name === inAddress) ?? 'reward');

export const nextBehaviour = () => useBehaviour.setState((name) => ORDER[(ORDER.indexOf(name) + 1) % ORDER.length]);
