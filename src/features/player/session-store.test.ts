import { sampleTimeline } from '../../../test/support/sample-routines';
import { countdownOf } from './moment';
import { createSessionStore } from './session-store';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the countdown changes on the second after a restart between two ticks', () => {
  const store = createSessionStore(sampleTimeline([['fold', 60]]));
  store.startTicks();
  jest.advanceTimersByTime(1030);
  store.send({ type: 'back' });

  jest.advanceTimersByTime(999);
  expect(countdownOf(store.getState().run).seconds).toBe(5);
  jest.advanceTimersByTime(1);
  expect(countdownOf(store.getState().run).seconds).toBe(4);
});

test('no tick follows a stop', () => {
  const store = createSessionStore(sampleTimeline([['fold', 60]]));
  const stopTicks = store.startTicks();
  jest.advanceTimersByTime(1000);
  stopTicks();

  jest.advanceTimersByTime(1000);
  expect(store.getState().run.elapsedMs).toBe(1000);
});
