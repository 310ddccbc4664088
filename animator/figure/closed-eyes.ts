import { Vector3 } from 'three';
import { mix } from '../rig/maths';
import type { Figure } from './figure';
import { sampleClosedLid } from './shape/head-face';

/** Returns a copy of `figure` whose eye vertices are moved and shaded to form closed lids. */
export function closeEyes(figure: Figure): Figure {
  const position = figure.position.slice();
  const normal = figure.normal.slice();
  const tone = figure.tone.slice();
  for (let vertex = 0; vertex < figure.vertexCount; vertex++) {
    const vectorIndex = vertex * 3;
    const point = new Vector3().fromArray(position, vectorIndex);
    const lid = sampleClosedLid([Math.abs(point.x), point.y, point.z]);
    if (lid.coverage === 0) continue;

    lid.normal.x *= Math.sign(point.x);
    point.addScaledVector(lid.normal, lid.offset).toArray(position, vectorIndex);
    new Vector3()
      .fromArray(normal, vectorIndex)
      .lerp(lid.normal, lid.coverage)
      .normalize()
      .toArray(normal, vectorIndex);
    const brightnessIndex = vertex * 2 + 1;
    tone[brightnessIndex] = mix(tone[brightnessIndex], lid.brightness, lid.coverage);
  }
  return { ...figure, position, normal, tone };
}
