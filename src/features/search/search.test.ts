import fc from 'fast-check';

import { content } from '@/db/content';

import { listEntries } from './entries';
import { createSearch } from './search';
import { STARTER_IDS, SUGGESTIONS } from './suggestions';

const entries = listEntries();
const search = createSearch(entries);
const firstThree = (text) =>
  search(text)
    .slice(0, 3)
    .map(({ id }) => id);

const named = (kind, rows, namesOf) =>
  rows.flatMap((row) => [...namesOf(row), ...row.otherNames].map((name) => ({ id: `${kind}/${row.id}`, name })));
const routineOf = (breathing) =>
  content.routines.all.find(({ kind, items }) => kind === 'breathing' && items[0].refId === breathing.id);
const everyName = [
  ...named('muscle', content.muscles.all, ({ name }) => [name]),
  ...named('exercise', content.exercises.all, ({ name }) => [name]),
  ...named('stretch', content.stretches.all, ({ name }) => [name]),
  ...named('pose', content.poses.all, ({ englishName, sanskritName }) => [englishName, sanskritName]),
  ...named('routine', content.routines.all, ({ title }) => [title]),
  ...named(
    'routine',
    content.breathing.all.map((breathing) => ({ ...breathing, id: routineOf(breathing).id })),
    ({ name, sanskritName }) => [name, sanskritName],
  ),
];

const lostWhen = (rewrite, names) =>
  names
    .filter(({ id, name }) => !firstThree(rewrite(name)).includes(id))
    .map(({ id, name }) => `${rewrite(name)}: ${id}`);

/** Changes the middle of a name's longest word. */
const slip = (change) => (name) => {
  const [word] = name.match(/\p{L}+/gu).sort((a, b) => b.length - a.length);
  const middle = Math.floor(word.length / 2);
  return word.length < 5 ? name : name.replace(word, word.slice(0, middle) + change(word.slice(middle)));
};

test('every entry is in the first three by its name and by each of its other names', () => {
  expect(lostWhen((name) => name, everyName)).toEqual([]);
});

test.each([
  ['in capitals with stray spaces', (name) => `  ${name.toUpperCase().replaceAll(' ', '   ')}\n`],
  ['with hyphens for spaces', (name) => name.replaceAll(' ', '-')],
  ['with no spaces or hyphens', (name) => name.replace(/[ -]/g, '')],
  ['in the plural', (name) => name.replace(/(ss|ch|sh|x)$/, '$1e').replace(/([a-z]{2}[a-rt-z]|up)$/, '$1s')],
  ['with its words reversed', (name) => name.split(' ').reverse().join(' ')],
  ['with accents and curly quotes', (name) => name.replaceAll('a', 'ā').replaceAll('s', 'ṣ').replaceAll("'", '’')],
  ['with a letter missing', slip((rest) => rest.slice(1))],
  ['with a letter too many', slip((rest) => `q${rest}`)],
  ['with a wrong letter', slip((rest) => `q${rest.slice(1)}`)],
  ['with two letters swapped', slip((rest) => rest[1] + rest[0] + rest.slice(2))],
])('every entry is in the first three by its name %s', (_how, rewrite) => {
  expect(lostWhen(rewrite, entries)).toEqual([]);
});

test.each([
  ['OHP', 'exercise/overhead-press'],
  ['pullup', 'exercise/pull-up'],
  ['db row', 'exercise/one-arm-dumbbell-row'],
  ['shavasana', 'pose/corpse'],
  ['pecs', 'muscle/chest'],
  ['legs', 'muscle/quads'],
  ['arms', 'muscle/biceps'],
  ['bhramari pranayama', 'routine/humming-bee-breath'],
  ['pull ups', 'exercise/pull-up'],
  ['dead lift', 'exercise/deadlift'],
  ['lat pull down', 'exercise/lat-pulldown'],
  ['warrior 2', 'pose/warrior-two'],
  ['how to do a push up', 'exercise/push-up'],
  ['how to do a dead lift', 'exercise/deadlift'],
  ['bench p', 'exercise/bench-press'],
  ['bench pr', 'exercise/bench-press'],
  ['dumbell rwo', 'exercise/one-arm-dumbbell-row'],
])('"%s" finds %s in the first three', (text, id) => {
  expect(firstThree(text)).toContain(id);
});

test('a muscle and a kind of thing narrow each other', () => {
  const found = search('stretches for my hammies');
  expect(found.length).toBeGreaterThan(2);
  for (const { refId } of found.filter(({ kind }) => kind === 'stretch')) {
    expect(content.stretches.get(refId).muscleIds).toContain('hamstrings');
  }
  expect(found.map(({ kind }) => kind)).not.toContain('exercise');
});

test('a word that is spelt right is not taken for a typo', () => {
  expect(search('hack')).not.toEqual([]);
  expect(search('hack').filter(({ matchedName }) => !/hack/i.test(matchedName))).toEqual([]);
});

test('the entries shown before a search exist', () => {
  expect(entries.map(({ id }) => id)).toEqual(expect.arrayContaining(STARTER_IDS));
});

test.each(Object.values(SUGGESTIONS).flat())('the suggestion "%s" finds something', (text) => {
  expect(search(text)).not.toEqual([]);
});

test.each(['', '   ', '.*', '(((', '💪', 'приседания', 'xylophone', 'constructor', '__proto__'])(
  '"%s" finds nothing',
  (text) => expect(search(text)).toEqual([]),
);

test('a pasted page finds nothing, however long it is', () => {
  expect(search('It was a bright cold day, and the gym was shut. '.repeat(20_000))).toEqual([]);
  expect(search('x'.repeat(1_000_000))).toEqual([]);
});

test('any text gives each entry at most once', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), (text) => {
      const ids = search(text).map(({ id }) => id);
      expect(new Set(ids).size).toBe(ids.length);
    }),
    { seed: 8 },
  );
});
