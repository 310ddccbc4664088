import { sampleFlow, sampleTimeline } from '../../../test/support/sample-routines';
import { formatClock } from './duration';
import { muscleWeights, plannedWorkMs } from './muscle-weights';

const layout = ({ steps }) => steps.map((step) => [step.item.movement.id, step.side, step.leadInMs, step.workMs]);
const saved = (refId, seconds) => ({ customTimes: [{ routineId: 'sample', itemIndex: 0, refId, seconds }] });
const NECK = [
  ['tilt', 30],
  ['rolls', 20],
];

test('a sided item runs left then right, and a transition leads into every item', () => {
  const timeline = sampleTimeline(NECK);
  expect(layout(timeline)).toEqual([
    ['tilt', 'left', 5000, 30_000],
    ['tilt', 'right', 0, 30_000],
    ['rolls', null, 5000, 20_000],
  ]);
  expect(formatClock(timeline.totalMs / 1000)).toBe('1:30');
});

test('the time to change sides is added before each right side', () => {
  expect(sampleTimeline(NECK, { sideChangeSec: 5 }).totalMs).toBe(95_000);
});

test('an item that names its side plays only that side', () => {
  expect(layout(sampleTimeline([['lunge', 20, 'right']]))).toEqual([['lunge', 'right', 5000, 20_000]]);
});

test('a custom time applies to both sides', () => {
  expect(sampleTimeline(NECK, saved('tilt', 45)).totalMs).toBe(120_000);
});

test('a time is never too short for the entry, a hold and the exit', () => {
  expect(sampleTimeline([['headstand', 30]], saved('headstand', 10)).items[0]).toMatchObject({
    seconds: 20,
    minSec: 20,
  });
  expect(sampleTimeline([['splits', 10]]).items[0].seconds).toBe(20);
  expect(sampleTimeline([['fold', 30]]).items[0].minSec).toBe(10);
});

test('breathing runs on to the end of its round', () => {
  expect(sampleTimeline([['belly', 25]]).steps[0].workMs).toBe(36_000);
  expect(sampleTimeline([['belly', 60]]).steps[0].workMs).toBe(60_000);
});

test('a continuous flow takes its times from its video, and ignores custom times', () => {
  const timeline = sampleFlow(saved('fold', 60));
  expect(layout(timeline)).toEqual([
    ['fold', null, 5000, 4200],
    ['lunge', 'left', 0, 5500],
    ['fold', null, 0, 3700],
    ['lunge', 'right', 0, 5100],
  ]);
  expect(timeline.totalMs).toBe(23_500);
});

test('muscles are weighed by how long they work, longest first', () => {
  const timeline = sampleTimeline(NECK);
  expect(Object.entries(muscleWeights(timeline, plannedWorkMs(timeline)))).toEqual([
    ['neck', 1],
    ['traps', 44 / 60],
  ]);
  expect(muscleWeights(timeline, { tilt: 0, rolls: 9000 })).toEqual({ traps: 1 });
});
