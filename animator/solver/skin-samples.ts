// The few thousand skin vertices through which the solver feels the figure's real shape.
import { Vector3 } from 'three';
import type { Figure } from '../figure/figure';
import type { BodyPart } from '../rig/body-parts';
import type { Vec3 } from '../rig/maths';
import { BODY_BONES, BONE, BONES, MIRROR, type Side } from '../rig/skeleton';

const SPACING_CM = 2.3;
const FINE_SPACING_CM = 1.4;
const SPOT_RADIUS_CM = 3.5;

/** The bone of `BODY_BONES` that carries a bone: digits count as their hand. */
export const carrierOf = (bone: number) =>
  bone < BODY_BONES.length ? bone : BONE[`hand${BONES[bone].name.slice(-1) as Side}`];

const isFine = (bone: number) => /^(hand|foot|toes)/.test(BONES[carrierOf(bone)].name);

/** Evenly spaced vertices, the same on both sides so that a symmetric motion stays symmetric. */
function spreadVertices({ vertexCount, position, bone }: Figure) {
  const nearest = new Map<string, { vertex: number; offCentre: number }>();
  for (let vertex = 0; vertex < vertexCount; vertex++) {
    const spacing = (isFine(bone[vertex]) ? FINE_SPACING_CM : SPACING_CM) * 1.3;
    const x = Math.abs(position[vertex * 3]) / spacing;
    const y = position[vertex * 3 + 1] / spacing;
    const z = position[vertex * 3 + 2] / spacing;
    const [i, j, k] = [Math.floor(x), Math.floor(y), Math.floor(z)];
    const cell = `${position[vertex * 3] < 0} ${spacing} ${i} ${j} ${k}`;
    const offCentre = (x - i - 0.5) ** 2 + (y - j - 0.5) ** 2 + (z - k - 0.5) ** 2;
    if (offCentre < (nearest.get(cell)?.offCentre ?? Infinity)) nearest.set(cell, { vertex, offCentre });
  }
  return Int32Array.from(nearest.values(), ({ vertex }) => vertex).sort();
}

export class SkinSamples {
  readonly vertices: Int32Array;
  /** The samples that each of `BODY_BONES` carries. */
  readonly byBone: Int32Array[];
  /** Where the last body to be skinned has its samples, at three numbers a vertex. */
  readonly position: Float32Array;
  readonly normal: Float32Array;
  skinnedBones?: Float64Array;
  private readonly patches = new Map<BodyPart, Int32Array>();

  constructor(readonly figure: Figure) {
    this.vertices = spreadVertices(figure);
    this.byBone = BODY_BONES.map((_, bone) => this.vertices.filter((vertex) => this.boneOf(vertex) === bone));
    this.position = new Float32Array(figure.vertexCount * 3);
    this.normal = new Float32Array(figure.vertexCount * 3);
  }

  boneOf(vertex: number) {
    return carrierOf(this.figure.bone[vertex]);
  }

  private offsetFrom(origin: Vector3, vertex: number) {
    return new Vector3().fromArray(this.figure.position, vertex * 3).sub(origin);
  }

  /** The samples that make up a part's skin. */
  patch(part: BodyPart) {
    let patch = this.patches.get(part);
    if (!patch) {
      const anchor = new Vector3(...part.anchor);
      const length = new Vector3(...part.points);
      patch = this.vertices.filter((vertex) => {
        const offset = this.offsetFrom(anchor, vertex);
        const onItsSide = !part.side || this.figure.position[vertex * 3] * MIRROR[part.side] > 0;
        return onItsSide && offset.length() < part.reach && Math.abs(offset.dot(length)) < (part.band ?? Infinity);
      });
      this.patches.set(part, patch);
    }
    return patch;
  }

  /** The samples round the place where a ray from inside a part leaves the skin, nearest the ray first. */
  spot(part: BodyPart, facing: Vec3, alongCm: number) {
    const origin = new Vector3(...part.anchor).addScaledVector(new Vector3(...part.points), alongCm);
    const ray = new Vector3(...facing).normalize();
    const offRay = (vertex: number) => {
      const offset = this.offsetFrom(origin, vertex);
      const ahead = offset.dot(ray);
      return ahead > 0 ? offset.addScaledVector(ray, -ahead).length() + 0.25 * ahead : Infinity;
    };
    const hit = this.vertices.reduce((best, vertex) => (offRay(vertex) < offRay(best) ? vertex : best));
    const centre = origin.clone().addScaledVector(ray, this.offsetFrom(origin, hit).dot(ray));
    return this.vertices.filter(
      (vertex) => vertex === hit || this.offsetFrom(centre, vertex).length() < SPOT_RADIUS_CM,
    );
  }
}

const samplesByFigure = new WeakMap<Figure, SkinSamples>();

export function skinSamplesOf(figure: Figure) {
  const samples = samplesByFigure.get(figure) ?? new SkinSamples(figure);
  samplesByFigure.set(figure, samples);
  return samples;
}
