import { useCallback, useState } from 'react';
import { cancelAnimation, Easing, useReducedMotion, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { coast, frameAt, FRAME_DEG, nearestTurn } from '../turning';

const HALF_TURN_MS = 480;

/** The body's angle. It moves on the UI thread, and React hears only of the frame on which it comes to rest. */
export function useTurntable() {
  const angleDeg = useSharedValue(0);
  const coasting = useSharedValue(false);
  const [restFrame, setRestFrame] = useState(0);
  const reducedMotion = useReducedMotion();

  /** Turns the short way to a view, and says how many milliseconds that will take. */
  const turnTo = useCallback(
    (viewDeg: number) => {
      const toDeg = nearestTurn(angleDeg.get(), viewDeg);
      const duration = reducedMotion ? 0 : HALF_TURN_MS * Math.sqrt(Math.abs(toDeg - angleDeg.get()) / 180);
      angleDeg.set(withTiming(toDeg, { duration }));
      setRestFrame(frameAt(toDeg));
      return duration;
    },
    [angleDeg, reducedMotion],
  );

  /** Stops the body under a finger. */
  function hold() {
    'worklet';
    cancelAnimation(angleDeg);
  }

  function release(degPerSec: number) {
    'worklet';
    const { toDeg, durationMs } = coast(angleDeg.get(), reducedMotion ? 0 : degPerSec);
    coasting.set(true);
    angleDeg.set(
      withTiming(toDeg, { duration: durationMs, easing: Easing.out(Easing.quad) }, (finished) => {
        coasting.set(false);
        if (finished) scheduleOnRN(setRestFrame, frameAt(toDeg));
      }),
    );
  }

  const turnBy = (deg: number) => turnTo(restFrame * FRAME_DEG + deg);

  return { angleDeg, coasting, restFrame, turnTo, turnBy, hold, release };
}

export type Turntable = ReturnType<typeof useTurntable>;
