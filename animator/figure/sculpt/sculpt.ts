// Distance field → dense half mesh → muscles and shorts → skin weights → simplified, mirrored figures.
import { MeshoptSimplifier } from 'meshoptimizer';
import { clamp, mix, smoothstep, type Vec3 } from '../../rig/maths';
import { MUSCLES_PER_VERTEX, type Detail, type Figure } from '../figure';
import { body } from '../shape/body';
import { JOINT_CORRECTIVES } from '../shape/correctives';
import { faceTint, hairDepth } from '../shape/head';
import { aboveHem, belowWaist, insideShorts } from '../shape/shorts';
import { assemble, type Half } from './assemble';
import { dress } from './cloth';
import { unmagnified } from './magnify';
import { musculature } from './musculature';
import { resculpt } from './resculpt';
import { axesOf, blur, fieldOf, interleave, normalsOf, surfaceOf, vectorAt, type Surface } from './surface';
import { meshHalf } from './surface-nets';
import { skinWeights } from './weights';

const CELL = 0.33;
const NAVEL_HEIGHT = 108;
const COLLAR_HEIGHT = 152;
const TRIANGLES: Record<Detail, number> = { clip: 80_000, fine: 220_000 };

/** How much light reaches the skin between bellies: less, the further it lies below its surroundings. */
function creaseShade(surface: Surface, height: Float32Array) {
  const nearby = blur(surface, height, 10);
  const around = blur(surface, nearby, 90);
  return fieldOf(surface, (v) => {
    const sunk = 2.8 * Math.max(nearby[v] - height[v], 0) + 1.6 * (around[v] - height[v]);
    return sunk > 0 ? mix(0.24, 1, Math.exp(-1.6 * sunk)) : 1 - 0.22 * Math.tanh(1.5 * sunk);
  });
}

function sculptHalf(surface: Surface): Half {
  const sampled = (valueAt: (point: Vec3) => number) => fieldOf(surface, (v) => valueAt(vectorAt(surface.position, v)));
  const { height, across, along, flesh, inside, near } = musculature(surface);
  const clothed = sampled((point) => smoothstep(-0.3, 0.3, insideShorts(point)));
  const smoothNormal = normalsOf(surface, surface.position, 12);
  const muscled = surface.position.map((value, at) => value + smoothNormal[at] * height[Math.floor(at / 3)]);
  const position = dress(surface, muscled, smoothNormal);
  const tint = sampled((point) => (point[1] > COLLAR_HEIGHT ? faceTint(point) : 1));
  const shade = creaseShade(surface, height);
  const light = fieldOf(surface, (v) => tint[v] * mix(shade[v], 1, clothed[v]));
  const hair = sampled((point) => (point[1] > COLLAR_HEIGHT ? clamp(hairDepth(point), -2, 2) : -2));
  const weights = skinWeights(surface, smoothNormal);
  return {
    ...weights,
    correctives: JOINT_CORRECTIVES.flatMap((joint) => resculpt({ ...surface, position }, weights, joint)),
    position,
    smoothNormal,
    near,
    normal: normalsOf(surface, position, 1),
    grain: interleave([across, along, fieldOf(surface, (v) => flesh[v] * smoothstep(0.3, 0.8, inside[v])), height]),
    tone: interleave([flesh, light]),
    cover: interleave([sampled(belowWaist), sampled(aboveHem), hair]),
  };
}

/** Spends triangles on what the eye would miss: shading, painted edges, muscle borders and bending joints. */
function simplify(surface: Surface, half: Half, triangles: number) {
  const guarded: [field: Float32Array, weight: number][] = [
    ...axesOf(surface, half.normal).map((axis): [Float32Array, number] => [axis, 0.3]),
    [fieldOf(surface, (v) => half.tone[v * 2 + 1]), 0.8],
    [fieldOf(surface, (v) => (1 - half.tone[v * 2 + 1]) * smoothstep(158, 161, half.position[v * 3 + 1])), 2.5],
    [fieldOf(surface, (v) => half.grain[v * 4 + 2]), 0.15],
    [fieldOf(surface, (v) => clamp(half.cover[v * 3 + 2], -0.5, 0.5)), 0.6],
    [fieldOf(surface, (v) => half.near.share[v * MUSCLES_PER_VERTEX]), 0.4],
    [fieldOf(surface, (v) => half.weights.reduce((sum, field) => sum + field[v] ** 2, 0)), 2],
  ];
  const attributes = interleave(guarded.map(([field]) => field));
  const weights = guarded.map(([, weight]) => weight);
  return MeshoptSimplifier.simplifyWithAttributes(
    surface.triangles,
    half.position,
    3,
    attributes,
    guarded.length,
    weights,
    null,
    (triangles / 2) * 3,
    1,
    ['LockBorder', 'RegularizeLight'],
  )[0];
}

export async function sculpt(): Promise<Record<Detail, Figure>> {
  await MeshoptSimplifier.ready;
  const { position: magnified, quads } = meshHalf((point) => body(unmagnified(point)), CELL, NAVEL_HEIGHT);
  const surface = surfaceOf({ position: magnified.slice(), quads });
  for (const vertex of surface.vertices) surface.position.set(unmagnified(vectorAt(magnified, vertex)), vertex * 3);
  const half = sculptHalf(surface);
  const figure = (detail: Detail) => assemble(half, simplify(surface, half, TRIANGLES[detail]));
  return { clip: figure('clip'), fine: figure('fine') };
}
