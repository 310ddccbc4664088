// What the rows, pulldowns, hangs and shrugs have in common.
import { standing, type Key, type Posture } from '../../motion';

export const straightWrists = { wrist: 0 };

export const bladesSpread = { shoulderForward: 12, shrug: 0, elbow: 6 };
export const bladesTogether = { shoulderForward: -18, shrug: -2 };
export const bladesDown = { shoulderForward: -10, shrug: -6 };

/** A camera's focus for work of the back. */
export const upperBody = ['pelvis', 'chest2', 'head', 'armL', 'armR', 'handL', 'handR'] as const;

/** At arm's length under a bar, with the legs together. */
export const hangingFrom = (height: number): Posture => ({
  pose: { y: height - 120, armRaise: 165, armPlane: 50, pronate: 130, hipOut: -2, ankle: -30 },
});

export const shrugKeys: Key[] = [
  { name: 'shoulders down', base: standing({ x: 12 }), pose: { shrug: -7 } },
  { name: 'shoulders up', seconds: 0.9, pause: 0.5, pose: { shrug: 32 } },
];
