import { Quaternion, Vector3 } from 'three';
import { radians, type Vec3 } from '../../rig/maths';
import type { Handle, Prop, Surface } from '../prop';
import { Shift } from './shift';
import { UP, vec } from './solids';

export interface Placement {
  /** Where the prop's own origin stands on the floor. */
  at?: readonly [x: number, z: number];
  /** Degrees about the vertical: at 90 its front faces +x. */
  turn?: number;
}

export const shiftTo = ({ at: [x, z] = [0, 0], turn = 0 }: Placement) =>
  new Shift(new Quaternion().setFromAxisAngle(vec(UP), radians(turn)), new Vector3(x, 0, z));

/** What a prop offers to motions. A `Vec3` is a position. */
type Feature = Surface | Handle | Vec3 | number;

function shiftFeature(feature: Feature, out: Shift, back: Shift): Feature {
  if (typeof feature === 'number') return feature;
  if (!('kind' in feature)) return out.point(vec(feature)).toArray();
  if (feature.kind === 'surface') {
    const locate: Surface['locate'] = (near, side) => {
      const { point, normal } = feature.locate(back.point(near), side);
      return { point: out.point(point), normal: out.direction(normal) };
    };
    return { ...feature, locate };
  }
  if (!('locate' in feature)) return feature;
  const locate: typeof feature.locate = (near, side) => {
    const { point, axis } = feature.locate(back.point(near), side);
    return { point: out.point(point), axis: out.direction(axis) };
  };
  return { ...feature, locate };
}

/** Makes a prop from pieces and features built about the origin, and stands it where its settings say. */
export function placed<Features extends Record<string, Feature>>(
  name: string,
  settings: Placement,
  { fixed, moving }: Pick<Prop, 'fixed' | 'moving'>,
  features: Features,
): Prop & Features {
  if (!settings.at && !settings.turn) return { ...features, name, settings, fixed, moving };
  const out = shiftTo(settings);
  const back = out.inverse();
  const shifted = Object.entries(features).map(([key, feature]) => [key, shiftFeature(feature, out, back)]);
  return {
    ...(Object.fromEntries(shifted) as Features),
    name,
    settings,
    fixed: fixed.map(out.piece),
    moving: moving && ((body, keys) => moving(back.body(body), keys.map(back.body)).map(out.piece)),
  };
}
