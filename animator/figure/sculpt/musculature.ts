// Shares the skin out among the muscle sheets and raises each into a belly.
import { Box3, Vector3 } from 'three';
import { clamp, mix, smoothstep, type Vec3 } from '../../rig/maths';
import { MUSCLES_PER_VERTEX } from '../figure';
import { LEG_SHEETS } from '../muscles/leg';
import type { Sheet } from '../muscles/sheet';
import { MUSCLE_IDS, SHEETS } from '../muscles/sheets';
import { head } from '../shape/head';
import { aboveHem, belowWaist, WAISTBAND } from '../shape/shorts';
import { neck } from '../shape/trunk';
import { drape, locate, type Drape } from './drape';
import { blur, fieldOf, meanAround, softenLabels, vectorAt, type Labels, type Surface } from './surface';

const BARE = -1;
/** Skin further than this from every sheet is bare. */
const REACH = 3.5;

/** Two sheets share a vertex when their distances from it differ by less than this. */
const TIE = 0.7;

function nearestSheets(surface: Surface, points: Vector3[], drapes: Drape[]): Labels {
  const label = new Int16Array(surface.count * 2).fill(BARE);
  const distances = new Float32Array(surface.count * 2).fill(REACH);
  const belowHead = surface.vertices.filter((vertex) => {
    const p = vectorAt(surface.position, vertex);
    return p[1] < 154 || (p[1] < 164 && neck(p) < head(p));
  });
  drapes.forEach((draped, sheet) => {
    const bounds = new Box3().setFromPoints(draped.rows.flat()).expandByScalar(REACH);
    for (const vertex of belowHead) {
      if (!bounds.containsPoint(points[vertex])) continue;
      const { distance } = locate(draped, points[vertex]);
      const first = vertex * 2;
      if (distance >= distances[first + 1]) continue;
      distances[first + 1] = distances[first];
      label[first + 1] = label[first];
      const place = distance < distances[first] ? first : first + 1;
      distances[place] = distance;
      label[place] = SHEETS[sheet].bulge ? sheet : BARE;
    }
  });
  return { label, share: distances.map((own, at) => smoothstep(-TIE, TIE, distances[at ^ 1] - own)) };
}

/** Inflates each sheet like a membrane pinned at its border, to a height of 1. */
function inflate(surface: Surface, sheetOf: Float32Array, inside: Float32Array) {
  const covered = surface.vertices.filter((vertex) => sheetOf[vertex] !== BARE);
  const free = inside.map((depth) => clamp(depth / 0.26));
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

/** Colour stops at the waistband and the centre seam, so that the shorts still read as shorts. */
function canLight(sheet: Sheet, point: Vec3) {
  const underShorts = belowWaist(point) > WAISTBAND / 2;
  if (LEG_SHEETS.includes(sheet)) return underShorts && point[0] > 1.2;
  return !underShorts || aboveHem(point) < 0;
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
  return bulge * mix(rounded, Math.tanh(7 * dome), 0.1) * profileAt(taper, along) * profileAt(lean, across);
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
    if (canLight(sheet, points[vertex].toArray())) muscle[vertex] = muscleAt(sheet, place.across);
    across[vertex] = clamp(place.across, -1, 2) * drapes[id].width;
    along[vertex] = place.along * drapes[id].length;
    flesh[vertex] = fleshAt(sheet, place.along) * smoothstep(0.1, 0.7, points[vertex].x);
    height[vertex] = heightAt(sheet, dome[vertex], place.across, place.along);
  });

  return {
    /** Centimetres by which the skin stands proud of the smooth body. */
    height: blur(surface, height, 3),
    across: blur(surface, across, 2),
    along: blur(surface, along, 2),
    flesh: blur(surface, flesh, 4),
    /** 0 on the border between two sheets, and 1 well inside one. */
    inside,
    near: softenLabels(surface, { label: muscle, share: fieldOf(surface, () => 1) }, 24, MUSCLES_PER_VERTEX),
  };
}
