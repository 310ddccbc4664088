import { Triangle, Vector3 } from 'three';
import { describe, expect, it } from 'vitest';
import { BONES } from '../rig/skeleton';
import { decodeFigure, encodeFigure } from './codec';
import { loadFigure } from './load';

const MUSCLES =
  `neck traps front-shoulder side-shoulder rear-shoulder upper-chest middle-chest lower-chest biceps triceps
  forearms abs obliques serratus lats upper-back rotator-cuff lower-back glutes abductors hip-flexors quads adductors
  hamstrings calves shins`.split(/\s+/);

const figures = { clip: await loadFigure('clip'), fine: await loadFigure('fine') };

describe.each(Object.entries(figures))('the %s figure', (_, figure) => {
  const point = (vertex) => new Vector3().fromArray(figure.position, vertex * 3);
  const vertices = [...figure.twin.keys()];
  const triangles = Array.from({ length: figure.index.length / 3 }, (_, i) => [
    ...figure.index.subarray(i * 3, i * 3 + 3),
  ]);

  it('shows at least 30 cm² of each of the 26 muscles on each side', () => {
    expect(figure.muscleIds.toSorted()).toEqual(MUSCLES.toSorted());
    const areas = new Map();
    for (const [a, b, c] of triangles) {
      const key = `${figure.muscleIds[figure.muscle[a]]} ${Math.sign(point(a).x)}`;
      areas.set(key, (areas.get(key) ?? 0) + new Triangle(point(a), point(b), point(c)).getArea());
    }
    for (const key of MUSCLES.flatMap((id) => [`${id} 1`, `${id} -1`])) expect(areas.get(key), key).toBeGreaterThan(30);
  });

  it('is its own mirror image', () => {
    const mirror = new Vector3(-1, 1, 1);
    expect(vertices.filter((vertex) => !point(vertex).multiply(mirror).equals(point(figure.twin[vertex])))).toEqual([]);
  });

  it('has no holes', () => {
    const edges = triangles.flatMap((corners) => corners.map((from, i) => [from, corners[(i + 1) % 3]]));
    const known = new Set(edges.map(([from, to]) => from * figure.vertexCount + to));
    expect(edges.filter(([from, to]) => !known.has(to * figure.vertexCount + from))).toEqual([]);
  });

  it('is about 180 cm tall', () => {
    const height = vertices.reduce((highest, vertex) => Math.max(highest, point(vertex).y), 0);
    expect(Math.abs(height - 180)).toBeLessThan(1.5);
  });

  it('has skin on every bone', () => {
    expect(new Set(figure.bone).size).toBe(BONES.length);
  });
});

it('decodes what it encodes, wherever the bytes start', () => {
  const figure = { muscleIds: ['abs'], muscle: Int8Array.of(-1, 0, 0), position: Float32Array.of(1.5, -2, 3) };
  expect(decodeFigure(Uint8Array.of(9, ...encodeFigure(figure)).subarray(1))).toEqual(figure);
});
