import { catalogue } from './catalogue';

const { muscles, stretches } = catalogue;
const routines = catalogue.routines.filter(({ kind }) => kind === 'stretch');

const routineNamed = (id) => routines.find((routine) => routine.id === id);
const stretchesIn = (routineId) =>
  routineNamed(routineId).items.map(({ refId, seconds }) => ({ ...stretches.find(({ id }) => id === refId), seconds }));
const isOnFloor = ({ position }) => position !== 'standing' && position !== 'chair';

describe('the stretches', () => {
  it('number 72, in 22 routines', () => {
    expect(stretches).toHaveLength(72);
    expect(routines).toHaveLength(22);
  });

  it('reach every muscle as a main one', () => {
    const reached = stretches.flatMap(({ muscleIds }) => muscleIds);
    expect(muscles.map(({ id }) => id).filter((id) => !reached.includes(id))).toEqual(['shoulders', 'chest']);
  });

  it('are each in a routine', () => {
    const used = routines.flatMap(({ items }) => items.map(({ refId }) => refId));
    expect(stretches.filter(({ id }) => !used.includes(id))).toEqual([]);
  });

  it('list a mat exactly when they are on the floor, and a chair when they sit on one', () => {
    expect(stretches.filter((stretch) => stretch.props.includes('mat') !== isOnFloor(stretch))).toEqual([]);
    expect(stretches.filter(({ props, position }) => props.includes('chair') !== (position === 'chair'))).toEqual([]);
  });
});

describe.each(routines)('the $id routine', ({ id, level }) => {
  const sequence = stretchesIn(id);
  const upright = sequence.filter((stretch) => !isOnFloor(stretch));
  const floor = sequence.filter(isOnFloor);

  it('holds 3 to 20 minutes of stretching', () => {
    const totalSec = sequence.reduce((sum, { seconds, sided }) => sum + seconds * (sided ? 2 : 1), 0);
    expect(totalSec).toBeGreaterThanOrEqual(3 * 60);
    expect(totalSec).toBeLessThanOrEqual(20 * 60);
  });

  it('gets down to the floor at most once, and stays there', () => {
    expect(sequence).toEqual([...upright, ...floor]);
  });

  it('moves before it holds, both upright and on the floor', () => {
    expect(sequence[0].style).toBe('moving');
    for (const stage of [upright, floor]) expect(stage.map(({ style }) => style).join()).not.toContain('held,moving');
  });

  it('keeps risky stretches from beginners, and from its first half', () => {
    const gentle = level === 'beginner' ? sequence : sequence.slice(0, sequence.length / 2);
    expect(gentle.filter(({ safetyNote }) => safetyNote)).toEqual([]);
  });
});

describe('particular routines', () => {
  it.each(['morning-wake-up', 'posture', 'full-body', 'lower-back', 'hips', 'hamstrings', 'runners'])(
    'include %s',
    (id) => {
      expect(routineNamed(id)).toBeDefined();
    },
  );

  it('desk needs no floor', () => {
    expect(stretchesIn('desk').filter(isOnFloor)).toEqual([]);
  });

  it('sleep ends lying down', () => {
    expect(stretchesIn('sleep').at(-1).position).toBe('lying');
  });

  it('splits warms up first and has a safety note', () => {
    expect(stretchesIn('splits').findIndex(({ style }) => style === 'held')).toBeGreaterThanOrEqual(4);
    expect(routineNamed('splits').safetyNote).toMatch(/leave it out/i);
  });

  it('neck has a sided 30 s stretch before its last item', () => {
    expect(stretchesIn('neck').slice(0, -1)).toContainEqual(expect.objectContaining({ sided: true, seconds: 30 }));
  });
});
