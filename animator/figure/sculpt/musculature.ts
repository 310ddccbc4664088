// Shares the skin out among the muscle sheets and raises each into a belly.
import { Box3, Vector3 } from 'three';
import { clamp, mix, smoothstep, type Vec3 } from '../../rig/maths';
import { MUSCLES_PER_VERTEX } from '../figure';
import type { Sheet } from '../muscles/sheet';
import { MUSCLE_IDS, SHEETS } from '../muscles/sheets';
import { head } from '../shape/head';
import { neck } from '../shape/trunk';
import { drape, locate, type Drape } from './drape';
import { blur, fieldOf, meanAround, softenLabels, vectorAt, type Surface } from './surface';

const BARE = -1;
/** Skin further than this from every sheet is bare. */
const REACH = 4;

function nearestSheets(surface: Surface, points: Vector3[], drapes: Drape[]) {
  const sheets = new Int16Array(surface.count).fill(BARE);
  const nearest = fieldOf(surface, (vertex) => {
    const p = vectorAt(surface.position, vertex);
    return p[1] > 164 || (p[1] > 154 && head(p) < neck(p)) ? 0 : REACH;
  });
  drapes.forEach((draped, sheet) => {
    const bounds = new Box3().setFromPoints(draped.rows.flat()).expandByScalar(REACH);
    for (let vertex = 0; vertex < surface.count; vertex++) {
      if (!bounds.containsPoint(points[vertex])) continue;
      const { distance } = locate(draped, points[vertex]);
      if (distance >= nearest[vertex]) continue;
      nearest[vertex] = distance;
      sheets[vertex] = SHEETS[sheet].bulge ? sheet : BARE;
    }
  });
  return sheets;
}

/** Inflates each sheet like a membrane pinned at its border, to a height of 1. */
function inflate(surface: Surface, sheetOf: Float32Array, inside: Float32Array) {
  const covered = surface.vertices.filter((vertex) => sheetOf[vertex] !== BARE);
  const free = inside.map((depth) => clamp(depth / 0.3));
  const lift = new Float32Array(surface.count);
  for (let round = 0; round < 110; round++) {
    for (let i = 0; i < covered.length; i++) {
      const vertex = covered[i];
      lift[vertex] += 1.85 * ((meanAround(surface, lift, vertex) + 1) * free[vertex] - lift[vertex]);
    }
  }
  const peak = new Float32Array(SHEETS.length);
  for (const vertex of covered) peak[sheetOf[vertex]] = Math.max(peak[sheetOf[vertex]], lift[vertex]);
  return lift.map((height, vertex) => (height > 0 ? height / peak[sheetOf[vertex]] : 0));
}

function muscleAt({ muscle }: Sheet, across: number) {
  if (!muscle) return -1;
  if (typeof muscle === 'string') return MUSCLE_IDS.indexOf(muscle);
  return MUSCLE_IDS.indexOf(muscle[clamp(Math.floor(across * muscle.length), 0, muscle.length - 1)]);
}

function fleshAt({ muscle, flesh: [from, to] = [0, 1] }: Sheet, along: number) {
  if (!muscle) return 0;
  return (from > 0 ? smoothstep(-0.1, 0.1, along - from) : 1) * (to < 1 ? smoothstep(-0.1, 0.1, to - along) : 1);
}

const EVEN: Vec3 = [1, 1, 1];
const profileAt = (profile: Vec3, share: number) =>
  mix(profile[1], profile[share < 0.5 ? 0 : 2], smoothstep(0, 0.55, Math.abs(share - 0.5)));

function heightAt({ bulge, flat, taper = EVEN, lean = EVEN }: Sheet, dome: number, across: number, along: number) {
  const rounded = flat ? Math.tanh(2.2 * dome ** 0.9) : dome ** 0.8;
  return bulge * rounded * profileAt(taper, along) * profileAt(lean, across);
}

export function musculature(surface: Surface) {
  const points = Array.from(surface.vertices, (vertex) => new Vector3().fromArray(surface.position, vertex * 3));
  const drapes = SHEETS.map(drape);
  const soft = softenLabels(surface, nearestSheets(surface, points, drapes), 16, 2);
  const sheetOf = fieldOf(surface, (vertex) => soft.label[vertex * 2]);
  const inside = fieldOf(surface, (vertex) =>
    Math.min(soft.share[vertex * 2] - soft.share[vertex * 2 + 1], points[vertex].x * 0.8),
  );
  const dome = inflate(surface, sheetOf, inside);

  const [height, across, along, flesh] = Array.from({ length: 4 }, () => new Float32Array(surface.count));
  const muscle = new Int16Array(surface.count).fill(-1);
  sheetOf.forEach((id, vertex) => {
    if (id === BARE) return;
    const sheet = SHEETS[id];
    const place = locate(drapes[id], points[vertex]);
    muscle[vertex] = muscleAt(sheet, place.across);
    across[vertex] = clamp(place.across, -1, 2) * drapes[id].width;
    along[vertex] = place.along * drapes[id].length;
    flesh[vertex] = fleshAt(sheet, place.along) * smoothstep(0.1, 0.7, points[vertex].x);
    height[vertex] = heightAt(sheet, dome[vertex], place.across, place.along);
  });

  return {
    /** Centimetres by which the skin stands proud of the smooth body. */
    height: blur(surface, height, 4),
    across: blur(surface, across, 2),
    along: blur(surface, along, 2),
    flesh: blur(surface, flesh, 4),
    /** 0 on the border between two sheets, and 1 well inside one. */
    inside,
    near: softenLabels(surface, muscle, 24, MUSCLES_PER_VERTEX),
  };
}
