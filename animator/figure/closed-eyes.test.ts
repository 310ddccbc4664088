import { expect, it } from 'vitest';
import { closeEyes } from './closed-eyes';
import { loadFigure } from './load';

const openFigure = await loadFigure('clip');
const closedFigure = closeEyes(openFigure);
const vertices = [...Array(openFigure.vertexCount).keys()];

const getBrightness = (figure, vertex) => figure.tone[vertex * 2 + 1];

function getDistanceFromPupil(vertex) {
  const [x, y, z] = openFigure.position.subarray(vertex * 3, vertex * 3 + 3);
  return Math.hypot(Math.abs(x) - 3.15, y - 168.45, z - 8.1);
}

it('covers the pupils with skin', () => {
  const pupilVertices = vertices.filter((vertex) => getDistanceFromPupil(vertex) < 0.3);
  expect(Math.min(...pupilVertices.map((vertex) => getBrightness(openFigure, vertex)))).toBeLessThan(0.3);
  expect(Math.min(...pupilVertices.map((vertex) => getBrightness(closedFigure, vertex)))).toBeGreaterThan(0.7);
});

it('shades no vertex outside the eyes', () => {
  const changedVertices = vertices.filter(
    (vertex) => getBrightness(closedFigure, vertex) !== getBrightness(openFigure, vertex),
  );
  expect(Math.max(...changedVertices.map(getDistanceFromPupil))).toBeLessThan(3);
});
