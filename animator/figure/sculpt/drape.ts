// Lays the muscle sheets on the body and finds where a point of skin lies on them.
import { CatmullRomCurve3, Vector3 } from 'three';
import type { Vec3 } from '../../rig/maths';
import type { Sheet } from '../muscles/sheet';
import { body } from '../shape/body';
import { towardsSurface } from '../shape/solids';

const SPACING = 0.6;

/** A sheet as a grid of points on the skin, one row to a fibre. */
export interface Drape {
  rows: Vector3[][];
  width: number;
  length: number;
}

function ontoBody(point: Vector3) {
  let landed: Vec3 = point.toArray();
  for (let i = 0; i < 4; i++) landed = towardsSurface(body, landed);
  return new Vector3(...landed);
}

const curveThrough = (points: Vector3[]) =>
  new CatmullRomCurve3(points.length > 1 ? points : [points[0], points[0]], false, 'catmullrom');

export function drape({ fibres }: Sheet): Drape {
  const guides = fibres.map((fibre) => curveThrough(fibre.map((point) => new Vector3(...point))));
  const length = Math.max(...guides.map((guide) => guide.getLength()));
  const steps = Math.ceil(length / SPACING);
  const ribs = Array.from({ length: steps + 1 }, (_, step) =>
    curveThrough(guides.map((guide) => ontoBody(guide.getPoint(step / steps)))),
  );
  const width = Math.max(...ribs.map((rib) => rib.getLength()));
  const gaps = Math.max(1, Math.ceil(width / SPACING));
  const rows = Array.from({ length: gaps + 1 }, (_, row) => ribs.map((rib) => ontoBody(rib.getPoint(row / gaps))));
  return { rows, width, length };
}

const STRIDES = [8, 3, 1];
const sideways = new Vector3();
const lengthways = new Vector3();
const offset = new Vector3();

/** A point's distance from a sheet, and its shares of the way across and along it, which run on past the edges. */
export function locate({ rows }: Drape, point: Vector3) {
  const lastRow = rows.length - 1;
  const lastStep = rows[0].length - 1;
  let nearest = Infinity;
  let row = 0;
  let step = 0;
  let reach = Infinity;
  for (const stride of STRIDES) {
    const rowEnd = Math.min(lastRow, row + reach);
    const stepStart = Math.max(0, step - reach);
    const stepEnd = Math.min(lastStep, step + reach);
    for (let r = Math.max(0, row - reach); r <= rowEnd; r += stride) {
      for (let s = stepStart; s <= stepEnd; s += stride) {
        const distance = rows[r][s].distanceToSquared(point);
        if (distance >= nearest) continue;
        nearest = distance;
        row = r;
        step = s;
      }
    }
    reach = stride + 2;
  }
  const [left, right] = [Math.max(row - 1, 0), Math.min(row + 1, lastRow)];
  const [before, after] = [Math.max(step - 1, 0), Math.min(step + 1, lastStep)];
  lengthways.subVectors(rows[row][after], rows[row][before]).divideScalar(after - before);
  sideways.subVectors(rows[right][step], rows[left][step]).divideScalar(right - left);
  offset.subVectors(point, rows[row][step]);
  const skew = sideways.dot(lengthways) / (lengthways.lengthSq() + 1e-6);
  sideways.addScaledVector(lengthways, -skew);
  const rowsOff = offset.dot(sideways) / (sideways.lengthSq() + 1e-4);
  const stepsOff = offset.dot(lengthways) / (lengthways.lengthSq() + 1e-6) - (row % lastRow ? rowsOff * skew : 0);
  // Measured to the fibre itself rather than to its nearest sample, so that borders are not scalloped.
  if (step % lastStep) offset.projectOnPlane(lengthways);
  return { distance: offset.length(), across: (row + rowsOff) / lastRow, along: (step + stepsOff) / lastStep };
}
