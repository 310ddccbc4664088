import { describe, expect, test } from 'vitest';
import { loadFigure } from '../figure/load';
import { floor, plyoBox, pullUpBar, standing } from '../motion';
import { perform } from '../motion/perform';
import { PART } from '../rig/body-parts';
import { digitRotations } from '../rig/hand-shapes';
import { anglesOf } from '../rig/pose';
import { balancesOn } from '../solver/balance';
import { PosedBody } from '../solver/posed-body';
import { limbsStayApart } from '../solver/self-overlap';
import { skinSamplesOf } from '../solver/skin-samples';
import { check } from './check';
import { likenessOf, samenessFaults } from './sameness';

const figure = await loadFigure('clip');
const upright = { name: 'upright', base: standing() };
const squat = { name: 'squat', pose: { lean: 30, knee: 80 } };

const movementOf = (motion, asset = 'exercises/trial', timing = { kind: 'repetition', seconds: 3 }) => ({
  asset,
  motion,
  timing,
  primary: ['quads'],
  secondary: [],
});
const faultsOf = (motion, every = 15) => check(perform(movementOf(motion), figure), { every }).join('\n');
const faultsAt = (key, rest = {}) => faultsOf({ keys: [upright, { name: 'bad', ...key }], ...rest });

/** The solver steers round these faults wherever it can, so they are shown to the check in a pose as it is written. */
function unsolvedFaults(pose, constraint) {
  const relaxed = digitRotations('relaxed');
  const body = new PosedBody(skinSamplesOf(figure), anglesOf(pose), { L: relaxed, R: relaxed });
  return check({ keys: [{ name: 'bad', moment: 0, misses: constraint(body) }], clips: [] }, { every: 1 }).join('\n');
}

test('a sound motion has no fault on any frame', () => {
  expect(faultsOf({ keys: [upright, squat] }, 1)).toBe('');
});

describe('a bad motion fails when', () => {
  const bar = pullUpBar();

  test('a contact cannot be reached', () => {
    const shelf = plyoBox({ height: 300, at: [0, 200] });
    expect(faultsAt({ place: { hand: { on: shelf.top } } })).toMatch(/at "bad": handL is off the/);
  });

  test('a planted foot is dragged', () => {
    const farBar = pullUpBar({ at: [0, 250] });
    expect(faultsAt({ place: { hand: { grip: farBar.handle, thumb: 'in' } } })).toMatch(/(ball|heel)L slides/);
  });

  test('a hand cannot reach its handle', () => {
    expect(faultsAt({ place: { hand: { grip: bar.handle, thumb: 'in' } } })).toMatch(/handL is off the pull-up bar/);
  });

  test('a hand cannot line up with its handle', () => {
    const alongTheArm = {
      kind: 'handle',
      name: 'pole',
      mount: 'fixed',
      locate: (near) => ({ point: near.clone().set(18, 219, 0), axis: near.clone().set(0, 1, 0) }),
    };
    const key = { pose: { armRaiseL: 170 }, place: { handL: { grip: alongTheArm, thumb: 'down' } } };
    expect(faultsAt(key)).toMatch(/handL is askew on the pole/);
  });

  test('the figure is inside a prop', () => {
    expect(faultsOf({ props: [plyoBox({ height: 30, at: [0, 0] })], keys: [upright, squat] })).toMatch(/is inside the/);
  });

  test('a limb passes through another', () => {
    expect(unsolvedFaults({ hipOut: 3, armRaise: 15 }, limbsStayApart)).toBe('');
    expect(unsolvedFaults({ hipOut: -9, armRaise: 15 }, limbsStayApart)).toMatch(/shinR is inside shinL/);
    expect(unsolvedFaults({ armTurn: -85, elbow: 90 }, limbsStayApart)).toMatch(/forearmL is inside waist/);
  });

  test('a joint is forced past its range', () => {
    const place = {
      foot: { on: floor },
      hand: { on: floor },
      head: { on: floor },
      pelvis: { on: floor },
      knee: { on: floor },
    };
    expect(faultsAt({ place })).toMatch(/is past its ordinary range/);
  });

  test('the weight is off the support', () => {
    const onBothFeet = balancesOn([PART.footL, PART.footR]);
    expect(unsolvedFaults({ lean: 2, ankle: 2 }, onBothFeet)).toBe('');
    expect(unsolvedFaults({ lean: 12, ankle: 12 }, onBothFeet)).toMatch(/the weight is off its support toward \+z/);
  });

  test('a key asks for what the body cannot do', () => {
    expect(faultsAt({ place: { hand: { y: 260 } } })).toMatch(/handL's y is under/);
  });

  test('it jerks', () => {
    const keys = [upright, { name: 'flung', seconds: 0.1, pause: 1.3, pose: { armRaise: 120 } }];
    expect(faultsOf({ keys }, 1)).toMatch(/the joint of hand[LR] jerks/);
  });

  test.each([
    ['a loop does not close', { kind: 'loop' }, /the loop clip does not join the loop clip/],
    ['an entry stops short of its hold', { kind: 'hold' }, /the entry clip does not join the hold clip/],
  ])('%s', (_, timing, fault) => {
    const performance = perform(movementOf({ keys: [upright, squat] }, 'stretches/trial', timing), figure);
    expect(check(performance, { every: 15 })).toEqual([]);
    performance.clips[0].moments.splice(-20);
    expect(check(performance, { every: 15 }).join('\n')).toMatch(fault);
  });

  test('it repeats another movement of its library', () => {
    const likenesses = [
      movementOf({ keys: [upright, squat] }, 'exercises/squat'),
      movementOf({ keys: [upright, { ...squat, pose: { lean: 31, knee: 81 } }] }, 'exercises/copy'),
      movementOf({ keys: [upright, { name: 'hinge', pose: { lean: 70, knee: 15 } }] }, 'exercises/hinge'),
      movementOf({ keys: [upright, squat] }, 'poses/chair'),
    ].map((movement) => likenessOf(movement, perform(movement, figure)));
    expect(samenessFaults(likenesses)).toEqual(['exercises/copy is the same movement as exercises/squat']);
  });
});

describe('a mistake in a motion names the motion, the key and the cause', () => {
  test.each([
    [{ pose: { knee: 175 } }, 'kneeL is 175, outside its ordinary range of -2 to 156'],
    [{ pose: { knees: 20 } }, 'there is no joint "knees"'],
    [{ place: { paw: { on: floor } } }, 'there is no part "paw"'],
    [{ place: { footL: { grip: pullUpBar().handle } } }, 'only a hand can grip, not footL'],
    [{ place: { head: { from: 'knee', y: 20 } } }, 'head must say which knee'],
    [{ through: true }, 'the figure must stop at the first and last keys'],
  ])('%j', (key, cause) => {
    expect(() => faultsAt(key)).toThrow(`exercises/trial: key "bad": ${cause}`);
  });

  test('the advanced range allows what the ordinary one refuses', () => {
    const backbend = { pose: { lowerFlex: -40 } };
    expect(() => faultsAt(backbend)).toThrow('outside its ordinary range');
    expect(faultsAt(backbend, { range: 'advanced' })).toBe('');
  });
});
