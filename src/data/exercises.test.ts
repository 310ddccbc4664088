import { catalogue } from './catalogue';
import { EQUIPMENT } from './schema';

const { muscles, exercises, exerciseMuscles } = catalogue;
const parts = muscles.filter(({ id }) => !muscles.some(({ parentId }) => parentId === id));
const mainMuscleIds = [
  ...muscles.filter(({ parentId }) => parentId).map(({ id }) => id),
  ...['biceps', 'triceps', 'lats', 'upper-back', 'abs', 'glutes', 'quads', 'hamstrings'],
];

const mainlyWorking = (muscleId) =>
  exerciseMuscles
    .filter((link) => link.muscleId === muscleId && link.role === 'primary')
    .map((link) => exercises.find(({ id }) => id === link.exerciseId));

describe('the exercises', () => {
  it('number 150', () => {
    expect(exercises).toHaveLength(150);
  });

  it.each(parts)('have $id as primary at least twice', ({ id }) => {
    expect(mainlyWorking(id).length).toBeGreaterThanOrEqual(2);
  });

  it.each(mainMuscleIds)('have %s as primary at least 5 times, on 3 kinds of equipment', (id) => {
    const found = mainlyWorking(id);
    expect(found.length).toBeGreaterThanOrEqual(5);
    expect(new Set(found.map(({ equipment }) => equipment)).size).toBeGreaterThanOrEqual(3);
  });

  it.each(EQUIPMENT)('include at least 20 for %s', (kind) => {
    expect(exercises.filter(({ equipment }) => equipment === kind).length).toBeGreaterThanOrEqual(20);
  });

  it.each([
    ['upper-chest', ['incline-bench-press', 'low-to-high-cable-fly', 'decline-push-up']],
    ['middle-chest', ['bench-press', 'cable-fly', 'push-up']],
    ['lower-chest', ['decline-bench-press', 'high-to-low-cable-fly', 'incline-push-up']],
  ])('reach %s by the direction of the push, whatever the name', (muscleId, ids) => {
    expect(mainlyWorking(muscleId).map(({ id }) => id)).toEqual(expect.arrayContaining(ids));
  });

  it('take a natural time over a repetition', () => {
    expect(exercises.filter(({ durationSec }) => durationSec < 2.4 || durationSec > 7)).toEqual([]);
  });
});
