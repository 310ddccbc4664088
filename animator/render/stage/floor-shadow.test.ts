import { expect, test } from 'vitest';
import { piecePatches } from '../patches';
import { castShadow, SHADOW_CELLS, SHADOW_SPAN } from './floor-shadow';

function shadowOfBlock(gap) {
  const shape = { kind: 'box', size: [20, 10, 20], rounding: 0 };
  const darkness = new Uint8Array(SHADOW_CELLS ** 2);
  castShadow([piecePatches({ shape, position: [50, 5 + gap, 0], rotation: [0, 0, 0, 1] })], 0, 0, darkness);
  return (x) => darkness[SHADOW_CELLS ** 2 / 2 + Math.floor((x / SHADOW_SPAN + 0.5) * SHADOW_CELLS)];
}

test('a shadow is dark and crisp at a contact, and fainter and wider under something raised', () => {
  const [resting, raised] = [shadowOfBlock(0), shadowOfBlock(40)];
  expect(resting(50)).toBeGreaterThan(220);
  expect(resting(70)).toBe(0);
  expect(raised(50)).toBeLessThan(100);
  expect(raised(70)).toBeGreaterThan(10);
});
