import { expect, test } from 'vitest';
import { loadFigure } from '../figure/load';
import { PART } from '../rig/body-parts';
import { mirrored, skinOf, splitStance } from '.';
import { perform } from './perform';

test('a mirrored key solves to the mirror image', async () => {
  const figure = await loadFigure('clip');
  const key = {
    name: 'reach',
    base: splitStance(),
    pose: { upperSide: 15, neckTwist: 30, armRaiseR: 120, armPlaneR: 40 },
    place: { handL: { on: skinOf('thighL', 'forward', -10) }, forearmR: { points: [1, 1, 0] } },
  };
  const solved = (only) => {
    const motion = { keys: [only, { name: 'still' }] };
    return perform({ motion, timing: { kind: 'loop' }, primary: [], secondary: [] }, figure).keys[0].body;
  };
  const [left, right] = [solved(key), solved(mirrored(key))];
  for (const [one, other] of [
    ['head', 'head'],
    ['handL', 'handR'],
    ['handR', 'handL'],
    ['kneeL', 'kneeR'],
  ]) {
    const image = right.anchor(PART[other]);
    expect(left.anchor(PART[one]).distanceTo(image.setX(-image.x))).toBeLessThan(1);
  }
});
