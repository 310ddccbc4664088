import { EQUIPMENT } from '@/data/schema';
import { content } from '@/db/content';

import { exercisesFor, posesFor, stretchesFor } from './for-muscle';

const CHIP_SETS = Array.from({ length: 32 }, (_, bits) => EQUIPMENT.filter((_kind, index) => bits & (1 << index)));

const isWithin = (muscleId, chosenId) => [muscleId, content.muscles.get(muscleId).parentId].includes(chosenId);
const byName = (a, b) => a.name.localeCompare(b.name, 'en');
const summarise = (rows) => rows.map(({ id, role }) => `${role} ${id}`);

/** The list worked out the slow way, from each movement's muscles. */
function expectedList(movements, chosenId, musclesOf) {
  const works = (movement, role) => musclesOf(movement, role).some((muscleId) => isWithin(muscleId, chosenId));
  const primary = movements.filter((movement) => works(movement, 'primary'));
  const secondary = movements.filter((movement) => works(movement, 'secondary') && !primary.includes(movement));
  return [
    ...primary.sort(byName).map((movement) => ({ ...movement, role: 'primary' })),
    ...secondary.sort(byName).map((movement) => ({ ...movement, role: 'secondary' })),
  ];
}

describe.each(content.muscles.all)('$name', ({ id }) => {
  test('all 32 sets of chips give only the chosen equipment, once each, primary first and then by name', () => {
    const all = expectedList(content.exercises.all, id, (exercise, role) =>
      content.exerciseMuscles
        .filter((link) => link.exerciseId === exercise.id && link.role === role)
        .map((link) => link.muscleId),
    );
    expect(all.length).toBeGreaterThan(0);
    for (const chips of CHIP_SETS) {
      const expected = all.filter(({ equipment }) => chips.length === 0 || chips.includes(equipment));
      expect(summarise(exercisesFor(id, chips))).toEqual(summarise(expected));
    }
  });

  test('its stretches and poses are listed in the same order', () => {
    const musclesOf = (movement, role) => (role === 'primary' ? movement.muscleIds : movement.secondaryMuscleIds);
    const poses = content.poses.all.map((pose) => ({ ...pose, name: pose.englishName }));
    expect(summarise(stretchesFor(id))).toEqual(summarise(expectedList(content.stretches.all, id, musclesOf)));
    expect(summarise(posesFor(id))).toEqual(summarise(expectedList(poses, id, musclesOf)));
  });
});

test('in the list of a whole muscle, primary for one part wins over secondary for another', () => {
  const rolesIn = (muscleId) => summarise(exercisesFor(muscleId, []).filter(({ id }) => id === 'bench-press'));
  expect(rolesIn('upper-chest')).toEqual(['secondary bench-press']);
  expect(rolesIn('chest')).toEqual(['primary bench-press']);
});
