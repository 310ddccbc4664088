import fc from 'fast-check';
import { PerspectiveCamera, Vector3 } from 'three';
import { expect, test } from 'vitest';
import { FIELD_OF_VIEW, FILL, frameOn, orientation } from './camera';

test('a framed box is centred and fills the picture, from any direction', () => {
  const size = fc.integer({ min: 20, max: 220 });
  const direction = fc.record({ around: fc.integer({ min: -180, max: 180 }), above: fc.integer({ min: 0, max: 60 }) });
  const property = fc.property(size, size, size, direction, fc.constantFrom(1, 1.6), (x, y, z, from, aspect) => {
    const corners = [0, x].flatMap((a) => [0, y].flatMap((b) => [0, z].map((c) => [a, b, c])));
    const camera = frameOn([Float32Array.from(corners.flat())], from, aspect);
    const lens = new PerspectiveCamera(FIELD_OF_VIEW, aspect);
    lens.position.set(...camera.position);
    lens.quaternion.copy(orientation(camera));
    lens.updateMatrixWorld();
    const seen = corners.map((corner) => new Vector3(...corner).project(lens));
    const [across, up] = [seen.map((point) => point.x), seen.map((point) => point.y)];
    expect(Math.max(...across, ...up)).toBeCloseTo(FILL);
    for (const axis of [across, up]) expect(Math.abs(Math.min(...axis) + Math.max(...axis))).toBeLessThan(0.02);
  });
  fc.assert(property, { seed: 1, numRuns: 50 });
});
