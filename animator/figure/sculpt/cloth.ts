import { smoothstep } from '../../rig/maths';
import { aboveHem, belowWaist, HEM, insideShorts, WAISTBAND } from '../shape/shorts';
import { blurVectors, fieldOf, vectorAt, type Surface } from './surface';

const THICKNESS = 0.16;
const TRIM_THICKNESS = 0.12;

/** Stretches the shorts over the muscled body: they lie on what stands proud and bridge the hollows. */
export function dress(surface: Surface, muscled: Float32Array, normal: Float32Array) {
  const depth = fieldOf(surface, (vertex) => insideShorts(vectorAt(surface.position, vertex)));
  const clothed = surface.vertices.filter((vertex) => depth[vertex] > -0.6);
  let cloth = muscled;
  for (let pull = 0; pull < 14; pull++) {
    cloth = blurVectors(surface, cloth, 24, clothed);
    for (const vertex of clothed) {
      let sunk = 0;
      for (let at = vertex * 3; at < vertex * 3 + 3; at++) sunk += (muscled[at] - cloth[at]) * normal[at];
      for (let at = vertex * 3; at < vertex * 3 + 3; at++) cloth[at] += Math.max(sunk, 0) * normal[at];
    }
  }
  cloth = blurVectors(surface, cloth, 12, clothed);
  for (const vertex of clothed) {
    const point = vectorAt(surface.position, vertex);
    const trim = smoothstep(0.3, -0.3, Math.min(belowWaist(point) - WAISTBAND, aboveHem(point) - HEM));
    const thickness = smoothstep(-0.4, 0.3, depth[vertex]) * (THICKNESS + TRIM_THICKNESS * trim);
    for (let at = vertex * 3; at < vertex * 3 + 3; at++) cloth[at] += thickness * normal[at];
  }
  return cloth;
}
