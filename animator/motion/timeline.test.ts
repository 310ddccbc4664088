import fc from 'fast-check';
import { expect, test } from 'vitest';
import { timelineOf } from './timeline';

const named = (...names) => names.map((name) => ({ name }));

test('a repetition lasts as long as the catalogue says, and its way back draws no new frame', () => {
  const tenths = (min, max) => fc.integer({ min, max }).map((count) => count / 10);
  const keys = fc.array(fc.record({ name: fc.constant('key'), seconds: tenths(5, 20), pause: tenths(0, 5) }), {
    minLength: 2,
    maxLength: 4,
  });
  fc.assert(
    fc.property(keys, tenths(24, 70), (written, seconds) => {
      const [{ moments }] = timelineOf({ keys: written }, { kind: 'repetition', seconds }).clips;
      const turn = moments.indexOf(written.length - 1) + 1;
      expect(moments).toHaveLength(Math.round(seconds * 30));
      expect(new Set(moments)).toEqual(new Set(moments.slice(0, turn)));
    }),
    { seed: 7 },
  );
});

test('an entry ends on the first frame of its hold, and an exit starts there', () => {
  const [entry, hold, exit] = timelineOf({ keys: named('start', 'half', 'pose'), exit: true }, { kind: 'hold' }).clips;
  expect([entry.moments.at(-1), hold.moments[0], exit.moments[0], exit.moments.at(-1)]).toEqual([2, 2, 2, 0]);
});

test('only a pose with an exit may take over 5 s to enter', () => {
  const keys = [{ name: 'start' }, { name: 'pose', seconds: 6 }];
  expect(() => timelineOf({ keys }, { kind: 'hold' })).toThrow('the entry takes 6.33 s');
});

test('a flow is cued as the figure starts into each pose', () => {
  const keys = [{ name: 'start' }, { name: 'reach', breath: { chest: 1 } }, ...named('hands down', 'lunge')];
  const items = [
    { refId: 'reach', seconds: 4 },
    { refId: 'lunge', seconds: 5, side: 'left' },
  ];
  const { clips, cues } = timelineOf({ keys }, { kind: 'flow', items });
  expect(cues).toEqual([
    { atSec: 0, poseId: 'reach', side: null, breath: 'inhale' },
    { atSec: 4, poseId: 'lunge', side: 'left', breath: 'exhale' },
  ]);
  expect(clips[0].moments).toHaveLength(9 * 30);
  expect(clips[0].moments.findIndex((moment) => moment > 1)).toBe(4 * 30 + 1);
});

test('breathing reaches each key as its phase ends, and pulses as often as the catalogue says', () => {
  const phases = [
    { kind: 'inhale', seconds: 3 },
    { kind: 'pulse', seconds: 5, count: 5 },
    { kind: 'rest', seconds: 2 },
  ];
  const [{ moments }] = timelineOf({ keys: named('rest', 'inhale', 'pulse') }, { kind: 'breathing', phases }).clips;
  expect([moments.length, moments[3 * 30], moments[8 * 30]]).toEqual([10 * 30, 1, 2]);
  expect(moments.filter((moment, i) => moment === 2 && moments[i - 1] < 2)).toHaveLength(5);
});
