import { Matrix4, Euler, Vector3 } from 'three';
import { radians, smoothstep, type Vec3 } from '../../rig/maths';
import { mound } from './head-curves';
import { blend, carve, ellipsoid, length } from './solids';

/** To the ear's own axes: it leans back, and its rear edge stands off the skull. */
const TO_EAR = new Matrix4()
  .makeRotationFromEuler(new Euler(radians(-14), radians(-20), radians(-8)))
  .setPosition(7.65, 167.3, -0.6)
  .invert();
const local = new Vector3();

/** Joins the left ear to the skull: a dished plate with a rolled rim, an inner ridge, a bowl and a lobe. */
export function withEar(skull: number, p: Vec3) {
  const q = local.fromArray(p).applyMatrix4(TO_EAR).toArray();
  const [out, up, forward] = q;
  const outline = blend(length(up - 1.2, forward + 0.05) - 1.65, length(up + 1.9, forward - 0.25) - 0.9, 3.6);
  const fold =
    mound((outline + 0.62) / 0.24) * smoothstep(-1.7, -0.3, up) * smoothstep(1.3, 0.3, forward - 0.5 * up + 0.5);
  const plate = carve(outline, 0.32 - Math.abs(out + 0.2 * fold + 0.1) - 0.06 * fold, 0.4);
  const root = ellipsoid(q, [-0.8, 0, 0.3], [0.9, 1.9, 1.3]);
  const bowl = ellipsoid(q, [0.3, -0.25, 0.4], [0.8, 0.95, 0.62]);
  const tragus = ellipsoid(q, [0, -0.45, 1.15], [0.35, 0.48, 0.36]);
  return blend(carve(blend(skull, blend(plate, root, 0.3), 0.35), bowl, 0.3), tragus, 0.3);
}
