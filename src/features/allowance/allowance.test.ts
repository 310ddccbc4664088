import fc from 'fast-check';
import { DateTime } from 'luxon';

import { accessTo, allowanceAt, withAdUnlock, withFreeRoutine } from './allowance';

const at = (iso, zone = 'Europe/London') => DateTime.fromISO(iso, { zone });

test('the first routine of the day is free, and an ad opens one more', () => {
  const fresh = allowanceAt(at('2026-06-01T09:00'), null);
  expect(accessTo('neck', fresh)).toBe('free');
  const later = withAdUnlock('hips', withFreeRoutine('desk', withFreeRoutine('neck', fresh)));
  expect(['neck', 'hips', 'desk'].map((id) => accessTo(id, later))).toEqual(['unlocked', 'unlocked', 'locked']);
});

test('the day turns at local midnight', () => {
  const used = withFreeRoutine('neck', allowanceAt(at('2026-06-01T00:00', 'Pacific/Auckland'), null));
  expect(allowanceAt(at('2026-06-01T23:59:59.999', 'Pacific/Auckland'), used)).toBe(used);
  expect(allowanceAt(at('2026-06-02T00:00', 'Pacific/Auckland'), used)).toEqual({
    date: '2026-06-02',
    freeUsedRoutineId: null,
    adUnlockedRoutineIds: [],
  });
});

test.each([
  [23, '2026-03-29'],
  [25, '2026-10-25'],
])('Scenario 8: a %i-hour day has one free routine', (hours, date) => {
  let stored = null;
  const freeAtHours = [];
  for (let hour = 0; hour <= hours + 2; hour += 0.25) {
    const today = allowanceAt(at(date).plus({ minutes: hour * 60 }), stored);
    if (accessTo(`routine-${hour}`, today) === 'free') freeAtHours.push(hour);
    stored = withFreeRoutine(`routine-${hour}`, today);
  }
  expect(freeAtHours).toEqual([0, hours]);
});

test('in any order of starts, rewards and waits, just the first start and the rewards of that date are open', () => {
  const ids = ['a', 'b', 'c', 'd'];
  const event = fc.record({ id: fc.constantFrom(...ids), rewarded: fc.boolean(), minutes: fc.nat(900) });
  const zone = fc.constantFrom('Europe/London', 'America/Santiago', 'Australia/Lord_Howe', 'Asia/Kathmandu');

  fc.assert(
    fc.property(zone, fc.array(event, { maxLength: 40, size: 'max' }), (zoneName, events) => {
      let now = at('2026-03-27T12:00', zoneName);
      let stored = null;
      const days = {};
      for (const { id, rewarded, minutes } of events) {
        now = now.plus({ minutes });
        const day = (days[now.ordinal] ??= { open: new Set(), freeUsed: false });
        if (!rewarded && !day.freeUsed && !day.open.has(id)) {
          day.freeUsed = true;
          day.open.add(id);
        }
        if (rewarded) day.open.add(id);

        stored = (rewarded ? withAdUnlock : withFreeRoutine)(id, allowanceAt(now, stored));
        const otherwise = day.freeUsed ? 'locked' : 'free';
        expect(ids.map((each) => accessTo(each, stored))).toEqual(
          ids.map((each) => (day.open.has(each) ? 'unlocked' : otherwise)),
        );
      }
    }),
    { seed: 8 },
  );
});
