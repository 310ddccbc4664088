import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point } from '../mask';
import { dragToDeg, frameAt } from '../turning';
import type { Turntable } from './useTurntable';

/** A finger that moves further than this is dragging, not tapping. */
const SLOP = 8;
/** A finger that rests this long before it lifts gives no flick, though its last speed may still be reported. */
const REST_MS = 100;

function nowMs() {
  'worklet';
  return performance.now();
}

interface TurnGestureOptions {
  pictureWidth: number;
  onDragStart: () => void;
  onTap: (point: Point, frame: number) => void;
}

/** One finger on the body: a drag turns it, a tap picks a point, and a tap while it spins only stops it. */
export function useTurnGesture(
  { angleDeg, coasting, hold, release }: Turntable,
  { pictureWidth, onDragStart, onTap }: TurnGestureOptions,
) {
  const fingerX = useSharedValue(0);
  const movedAtMs = useSharedValue(0);
  const caught = useSharedValue(false);

  const drag = Gesture.Pan()
    .maxPointers(1)
    .activeOffsetX([-SLOP, SLOP])
    .onBegin(({ absoluteX }) => {
      fingerX.set(absoluteX);
      caught.set(coasting.get());
      if (caught.get()) {
        hold();
        release(0);
      }
    })
    .onStart(() => {
      hold();
      scheduleOnRN(onDragStart);
    })
    .onUpdate(({ absoluteX }) => {
      angleDeg.set(angleDeg.get() + dragToDeg(absoluteX - fingerX.get(), pictureWidth));
      fingerX.set(absoluteX);
      movedAtMs.set(nowMs());
    })
    .onEnd(({ velocityX }) => {
      release(nowMs() - movedAtMs.get() > REST_MS ? 0 : dragToDeg(velocityX, pictureWidth));
    });

  const tap = Gesture.Tap()
    .maxDistance(SLOP)
    .onEnd(({ x, y }, success) => {
      if (success && !caught.get()) scheduleOnRN(onTap, { x, y }, frameAt(angleDeg.get()));
    });

  return Gesture.Race(drag, tap);
}
