import { expect, test } from 'vitest';
import { check } from '../checks/check';
import { likenessOf, samenessFaults } from '../checks/sameness';
import { loadFigure } from '../figure/load';
import { ASSETS, loadMovement } from '../motion/library';
import { perform } from '../motion/perform';
import { checkMuscleInView } from '../render/camera/muscle-in-view';

const figure = await loadFigure('clip');
const likenesses = [];

test.each(ASSETS)('%s passes the checks', async (asset) => {
  const movement = await loadMovement(asset);
  const performance = perform(movement, figure);
  likenesses.push(likenessOf(movement, performance));
  expect([...check(performance, { every: 12 }), ...checkMuscleInView(performance, figure)]).toEqual([]);
});

test('no two movements of a library are the same', () => {
  expect(likenesses).toHaveLength(ASSETS.length);
  expect(samenessFaults(likenesses)).toEqual([]);
});
