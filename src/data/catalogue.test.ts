import { createHash } from 'node:crypto';
import * as v from 'valibot';

import { catalogue } from './catalogue';
import editions from './catalogue/editions.json';
import { catalogueSchema } from './schema';

const { muscles, exercises, exerciseMuscles, stretches, poses, breathing, routines, bodyFrames } = catalogue;
const libraries = Object.entries({ muscles, exercises, stretches, poses, breathing, routines });
const parentIds = [...new Set(muscles.flatMap(({ parentId }) => parentId ?? []))];
const partIds = muscles.map(({ id }) => id).filter((id) => !parentIds.includes(id));

const repeated = (values) => values.filter((value, index) => values.indexOf(value) !== index);
const isSettable = (seconds) => seconds >= 10 && seconds <= 180 && seconds % 5 === 0;
const movementOf = ({ refType, refId }) =>
  ({ stretch: stretches, pose: poses, breathing })[refType].find(({ id }) => id === refId);

describe('the catalogue', () => {
  it('fits the schema, with no stray fields', () => {
    expect(v.parse(catalogueSchema, catalogue)).toEqual(catalogue);
  });

  it('is the last edition (after changing content, append the expected value to editions.json)', () => {
    const fingerprint = createHash('sha256').update(JSON.stringify(catalogue)).digest('hex').slice(0, 12);
    expect(editions.at(-1)).toBe(fingerprint);
  });

  it.each(libraries)('repeats no id or name among its %s', (_, entries) => {
    const names = entries
      .flatMap((entry) => [entry.name, entry.title, entry.englishName, entry.sanskritName, ...entry.otherNames])
      .filter(Boolean)
      .map((name) => name.toLowerCase().replace(/[^\p{L}\p{N}]/gu, ''));
    expect(repeated(entries.map(({ id }) => id))).toEqual([]);
    expect(repeated(names)).toEqual([]);
  });

  it.each(Object.entries({ exercises, stretches, poses, breathing }))('keys %s media by id', (folder, entries) => {
    expect(entries.filter(({ id, videoAsset }) => videoAsset !== `${folder}/${id}`)).toEqual([]);
  });
});

describe('the body', () => {
  it('has 26 muscles, with the shoulders and chest in three parts each', () => {
    const partsOf = (parent) => muscles.filter(({ parentId }) => parentId === parent).map(({ name }) => name);
    expect(partIds).toHaveLength(26);
    expect(parentIds.map(partsOf)).toEqual([
      ['Front shoulder', 'Side shoulder', 'Rear shoulder'],
      ['Upper chest', 'Middle chest', 'Lower chest'],
    ]);
  });

  it('gives each muscle its own mask colour', () => {
    expect(repeated(muscles.map(({ maskColor }) => maskColor))).toEqual([]);
  });

  it('has a frame every 10°', () => {
    expect(bodyFrames.map(({ angleDeg }) => angleDeg)).toEqual(Array.from({ length: 36 }, (_, index) => index * 10));
    expect([bodyFrames[0].side, bodyFrames[18].side]).toEqual(['front', 'back']);
  });
});

describe('movements', () => {
  const timed = [...stretches, ...poses];
  const linked = (exerciseId, role) =>
    exerciseMuscles.filter((link) => link.exerciseId === exerciseId && link.role === role).map((link) => link.muscleId);
  const highlights = [
    ...exercises.map(({ id }) => ({ id, red: linked(id, 'primary'), orange: linked(id, 'secondary') })),
    ...timed.map(({ id, muscleIds, secondaryMuscleIds }) => ({ id, red: muscleIds, orange: secondaryMuscleIds })),
  ];

  it('name each muscle once, and never a parent', () => {
    const isSound = (ids) => repeated(ids).length === 0 && ids.every((id) => partIds.includes(id));
    expect(highlights.filter(({ red, orange }) => !isSound([...red, ...orange]))).toEqual([]);
  });

  it('light few enough muscles to read, and none only at rest', () => {
    expect(highlights.filter(({ red, orange }) => red.length > 3 || orange.length > 4)).toEqual([]);
    expect(highlights.filter(({ red }) => red.length === 0).map(({ id }) => id)).toEqual(['corpse']);
  });

  it('say what the side means exactly when they are sided', () => {
    expect(timed.filter(({ sided, sideNote }) => (sided ? !sideNote?.includes('{side}') : sideNote))).toEqual([]);
  });

  it('never say left or right, since a clip may be mirrored', () => {
    const namesASide = /\bleft\b|\bright\b(?! angle| back)/i;
    expect([...exercises, ...timed].filter((entry) => namesASide.test(JSON.stringify(entry)))).toEqual([]);
  });

  it('share no instructions or advice', () => {
    expect(repeated([...exercises, ...timed].map(({ steps }) => steps.join()))).toEqual([]);
    expect(repeated(exercises.flatMap(({ mistakes }) => mistakes.map(({ fault, cure }) => fault + cure)))).toEqual([]);
    expect(repeated(stretches.flatMap(({ tips }) => tips))).toEqual([]);
    expect(repeated(poses.map(({ easierOption }) => easierOption))).toEqual([]);
  });

  it('default to a time that plus and minus can set', () => {
    expect([...timed, ...breathing].filter(({ defaultSec }) => !isSettable(defaultSec))).toEqual([]);
  });
});

describe('routines', () => {
  const items = routines.flatMap((routine) => routine.items);

  it('refer to movements that exist, naming a side only of sided ones', () => {
    expect(items.filter((item) => !movementOf(item))).toEqual([]);
    expect(items.filter((item) => item.side && !movementOf(item).sided)).toEqual([]);
  });

  it('use times that plus and minus can set, unless continuous', () => {
    const adjustable = routines.filter(({ continuous }) => !continuous).flatMap((routine) => routine.items);
    expect(adjustable.filter(({ seconds }) => !isSettable(seconds))).toEqual([]);
  });

  it('share no cover', () => {
    expect(repeated(routines.map(({ coverRefId }) => coverRefId))).toEqual([]);
  });

  describe.each(routines)('$id', (routine) => {
    it('has a one-sentence purpose, a cover from its items and items of its own kind', () => {
      expect(routine.purpose).toMatch(/^[^.]+\.$/);
      expect(routine.items.map(({ refId }) => refId)).toContain(routine.coverRefId);
      const refType = routine.kind === 'yogaFlow' ? 'pose' : routine.kind;
      expect(routine.items.filter((item) => item.refType !== refType)).toEqual([]);
    });

    it('does on the right what it first did on the left', () => {
      const on = (side) => routine.items.filter((item) => item.side === side).map((item) => [item.refId, item.seconds]);
      expect(on('right')).toEqual(on('left'));
      expect(routine.items.find(({ side }) => side)?.side).not.toBe('right');
    });
  });
});
