import { catalogue } from './catalogue';
import inversions from './catalogue/poses/inversions.json';
import { LEVELS } from './schema';

const { poses, breathing, routines } = catalogue;
const flows = routines.filter(({ kind }) => kind === 'yogaFlow');
const poseNamed = (id) => poses.find((pose) => pose.id === id);

const WHO_AND_WHAT_INSTEAD = /leave (this|it) out if .+ instead\./i;
const DEEP_BACKBENDS = ['wheel', 'camel', 'bow', 'fish', 'upward-dog'];
const DEEP_KNEE_POSES = ['lotus', 'hero', 'pigeon', 'cow-face', 'garland'];

/** What may follow each deep pose. Plough continues shoulder stand, and fish counters both. */
const COUNTER_POSES = {
  wheel: ['supine-twist', 'happy-baby'],
  camel: ['childs-pose'],
  bow: ['childs-pose'],
  fish: ['supine-twist', 'corpse'],
  dancer: ['half-forward-fold', 'standing-forward-fold'],
  'upward-dog': ['downward-dog'],
  'wild-thing': ['downward-dog'],
  headstand: ['childs-pose'],
  handstand: ['childs-pose'],
  'forearm-stand': ['childs-pose'],
  crow: ['childs-pose'],
  'shoulder-stand': ['plough', 'fish'],
  plough: ['fish'],
  pigeon: ['downward-dog'],
  monkey: ['childs-pose', 'downward-dog'],
  hero: ['downward-dog'],
  'cow-face': ['staff'],
  lotus: ['staff'],
};

describe('the poses', () => {
  it('number 72, in 14 flows', () => {
    expect(poses).toHaveLength(72);
    expect(flows).toHaveLength(14);
  });

  it.each(LEVELS)('include at least 12 at %s level', (level) => {
    expect(poses.filter((pose) => pose.level === level).length).toBeGreaterThanOrEqual(12);
  });

  it('spell Sanskrit one way: plain letters, with sh, ch, ri and v', () => {
    const otherSpelling = /[^a-z ]|w|c(?!h)|sv|sirs|savas|vr[^i]/i;
    expect([...poses, ...breathing].filter(({ sanskritName }) => otherSpelling.test(sanskritName))).toEqual([]);
  });

  it('are each in a flow', () => {
    const taught = new Set(flows.flatMap(({ items }) => items).map(({ refId }) => refId));
    expect(poses.filter(({ id }) => !taught.has(id))).toEqual([]);
  });

  const advanced = poses.filter(({ level }) => level === 'advanced');
  const riskyIds = new Set([
    ...[...advanced, ...inversions].map(({ id }) => id),
    ...DEEP_BACKBENDS,
    ...DEEP_KNEE_POSES,
  ]);

  it.each([...riskyIds])('keep %s short, and say who should leave it out and what to do instead', (id) => {
    expect(poseNamed(id).safetyNote).toMatch(WHO_AND_WHAT_INSTEAD);
    expect(poseNamed(id).defaultSec).toBeLessThanOrEqual(30);
  });

  it('carry no safety note at beginner level', () => {
    expect(poses.filter(({ level, safetyNote }) => level === 'beginner' && safetyNote)).toEqual([]);
  });
});

describe('the flows', () => {
  it('include the everyday ones', () => {
    expect(flows.map(({ id }) => id)).toEqual(
      expect.arrayContaining(['morning-flow', 'hip-opening', 'spine', 'core', 'bedtime']),
    );
  });

  it.each(flows)('grade $id by its hardest pose', ({ level, items }) => {
    expect(level).toBe(LEVELS.findLast((grade) => items.some(({ refId }) => poseNamed(refId).level === grade)));
  });
});

describe.each(flows.filter(({ continuous }) => !continuous))('the $id flow', ({ items }) => {
  const sequence = items.map((item) => ({ ...poseNamed(item.refId), ...item }));

  it('warms up and ends at rest', () => {
    expect(sequence.slice(0, 3).map(({ level }) => level)).toEqual(['beginner', 'beginner', 'beginner']);
    expect(sequence.at(-1).id).toBe('corpse');
  });

  it('holds no risky pose for more than 30 s', () => {
    expect(sequence.filter(({ safetyNote, seconds }) => safetyNote && seconds > 30)).toEqual([]);
  });

  it('follows a deep pose with its counter-pose, once both sides are done', () => {
    const uncountered = sequence.filter(
      ({ id, side }, index) =>
        id in COUNTER_POSES && side !== 'left' && !COUNTER_POSES[id].includes(sequence[index + 1].id),
    );
    expect(uncountered).toEqual([]);
  });

  it('runs its standing poses on the left and then on the right', () => {
    const sides = sequence.filter(({ sided, position }) => sided && position === 'standing').map(({ side }) => side);
    expect(sides).toEqual(sides.map((_, index) => (index < sides.length / 2 ? 'left' : 'right')));
  });
});

describe('the sun salutation', () => {
  const { items } = flows.find(({ id }) => id === 'sun-salutation');

  it('is the only continuous routine', () => {
    expect(routines.filter(({ continuous, continuousVideoAsset }) => continuous || continuousVideoAsset)).toMatchObject(
      [{ id: 'sun-salutation', continuous: true, continuousVideoAsset: 'flows/sun-salutation' }],
    );
  });

  it('goes through the classical poses twice, at a breathing pace', () => {
    const down = ['raised-arms', 'standing-forward-fold', 'equestrian'];
    const floor = ['plank-pose', 'knees-chest-chin', 'cobra', 'downward-dog'];
    const halfRound = [...down, ...floor, ...[...down].reverse(), 'prayer'];
    expect(items.map(({ refId }) => refId)).toEqual(['prayer', ...halfRound, ...halfRound]);
    expect(new Set(items.map(({ seconds }) => seconds))).toEqual(new Set([4, 5]));
  });

  it('steps back and forward with the right leg, then with the left', () => {
    const frontLegs = items.filter(({ refId }) => refId === 'equestrian').map(({ side }) => side);
    expect(frontLegs).toEqual(['left', 'right', 'right', 'left']);
  });
});

describe('breathing', () => {
  const named = (id) => breathing.find((exercise) => exercise.id === id);

  it('has four exercises, each also a routine', () => {
    expect(breathing).toHaveLength(4);
    expect(routines.filter(({ kind }) => kind === 'breathing')).toMatchObject(
      breathing.map(({ id, name, defaultSec }) => ({ id, title: name, items: [{ refId: id, seconds: defaultSec }] })),
    );
  });

  it.each(breathing)('$id lasts a whole number of cycles', ({ phases, defaultSec }) => {
    expect(defaultSec % phases.reduce((sum, { seconds }) => sum + seconds, 0)).toBe(0);
  });

  it.each(breathing)(
    '$id has phases that keep its stated pace',
    ({ phases, paceInhaleSec, paceHoldSec, paceExhaleSec }) => {
      const pace = {
        inhale: paceInhaleSec,
        hold: paceHoldSec,
        exhale: paceExhaleSec,
        pulse: paceInhaleSec + paceExhaleSec,
      };
      const pulses = phases.filter(({ kind }) => kind === 'pulse');
      for (const { kind, seconds, count = 1 } of pulses.length > 0 ? pulses : phases) {
        expect(seconds / count).toBeCloseTo(pace[kind]);
      }
    },
  );

  it('changes nostril after each breath in', () => {
    expect(named('alternate-nostril-breathing').phases.map(({ label }) => label)).toEqual([
      'In through the left',
      'Out through the right',
      'In through the right',
      'Out through the left',
    ]);
  });

  it('runs skull-shining breath in rounds with rests, behind a safety note', () => {
    const { phases, safetyNote } = named('skull-shining-breath');
    expect(phases.map(({ kind }) => kind)).toEqual(['inhale', 'pulse', 'rest']);
    expect(safetyNote).toMatch(WHO_AND_WHAT_INSTEAD);
  });
});
