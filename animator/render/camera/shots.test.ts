import { describe, expect, test } from 'vitest';
import { loadFigure } from '../../figure/load';
import { loadMovement } from '../../motion/library';
import { perform } from '../../motion/perform';
import { actionOf } from './action';
import { axesOf, reachOf } from './camera';
import { chooseDirections } from './directions';
import { checkMuscleInView } from './muscle-in-view';
import { samplesOf } from './samples';
import { planShots } from './shots';

const figure = await loadFigure('clip');
const [squat, pullUp, benchPress, neckStretch] = await Promise.all(
  ['exercises/back-squat', 'exercises/pull-up', 'exercises/bench-press', 'stretches/neck-side-stretch'].map(
    async (asset) => perform(await loadMovement(asset), figure),
  ),
);

const lighting = (performance, muscleId, views = {}) => ({
  ...performance,
  views,
  lit: [{ muscleId, role: 'primary', sides: ['L', 'R'] }],
});
const bothFrom = (view) => ({ main: view, form: view });
const reachIn = (performance, { moment, camera }, focus) =>
  reachOf(actionOf(samplesOf(figure), [performance.frameAt(moment)], [], { focus })[0], camera);

describe('directions', () => {
  test('the muscle view goes to the side that the muscle is on', () => {
    const towards = (muscleId) => axesOf(chooseDirections(lighting(pullUp, muscleId), figure).main).back.z;
    expect(towards('abs')).toBeGreaterThan(0.5);
    expect(towards('upper-back')).toBeLessThan(-0.5);
  });

  test('the form view is clearly different', () => {
    const { main, form } = chooseDirections({ ...squat, views: {} }, figure);
    expect(axesOf(main).back.angleTo(axesOf(form).back)).toBeGreaterThan(0.7);
  });

  test('the camera keeps to the figure’s side of a wall', () => {
    for (const x of [-40, 40]) {
      const shape = { kind: 'box', size: [8, 260, 240], rounding: 0 };
      const wall = { shape, position: [x, 130, 0], rotation: [0, 0, 0, 1], finish: 'wall' };
      const { main } = chooseDirections({ ...squat, kind: 'loop', views: {}, fixedPieces: [wall] }, figure);
      expect(axesOf(main).back.x * x).toBeLessThan(0);
    }
  });

  test('a written view is obeyed', () => {
    const { main } = chooseDirections({ ...squat, views: { main: { around: 77, above: 3 } } }, figure);
    expect(main).toMatchObject({ around: 77, above: 3 });
  });
});

describe('framing', () => {
  test('a close muscle view holds the trunk, head and hands, and the form view the whole body', () => {
    const [muscle, form] = planShots({ ...pullUp, views: {} }, figure).clips;
    const most = ({ shots }, focus) => Math.max(...shots.map((shot) => reachIn(pullUp, shot, focus)));
    expect(most(muscle, ['pelvis', 'head', 'handL', 'handR'])).toBeCloseTo(0.9, 1);
    expect(most(muscle)).toBeGreaterThan(1);
    expect(most(form)).toBeCloseTo(0.9, 1);
  });

  test('an entry closes in on the first shot of its hold, and never loses the action', () => {
    const [entry, hold] = planShots(neckStretch, figure).clips;
    expect(entry.shots[0].camera).not.toEqual(hold.shots[0].camera);
    expect(entry.shots.at(-1)).toEqual(hold.shots[0]);
    for (const shot of entry.shots) expect(reachIn(neckStretch, shot, neckStretch.views.main.focus)).toBeLessThan(1);
  });
});

describe('a primary muscle must show', () => {
  const front = { around: 0, above: 8 };
  const back = { around: 180, above: 8 };

  test('a back muscle seen only from the front fails', () => {
    expect(checkMuscleInView(lighting(pullUp, 'lower-back', bothFrom(front)), figure)).toEqual([
      expect.stringContaining('lower-back'),
    ]);
  });

  test('one good view is enough', () => {
    expect(checkMuscleInView(lighting(pullUp, 'lower-back', { main: front, form: back }), figure)).toEqual([]);
  });

  test('a close view that crops the muscle fails', () => {
    expect(checkMuscleInView(lighting(pullUp, 'calves', bothFrom({ ...back, focus: ['head'] })), figure)).toHaveLength(
      1,
    );
  });

  test('a muscle that a pad covers is excused', () => {
    expect(checkMuscleInView(lighting(benchPress, 'upper-back', bothFrom({ around: 0, above: 60 })), figure)).toEqual(
      [],
    );
  });
});
