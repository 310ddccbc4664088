// Keeps limbs out of each other and out of the trunk, with tapered capsules standing in for the flesh.
import { Line3, Vector3 } from 'three';
import { onSide } from '../rig/body-view';
import { pointOnBone } from '../rig/kinematics';
import { ARM, LEG } from '../rig/limb-frames';
import { mix, type Vec3 } from '../rig/maths';
import { BONE, SIDES, type BoneName, type Side } from '../rig/skeleton';
import { lever, type Constraint, type Miss } from './miss';
import { carrierOf } from './skin-samples';

const GIVE_CM = 0.8;
/** How much further flesh presses together at a deep fold, such as a thigh against the belly. */
const FOLD_CM = 3.5;

interface Capsule {
  flesh: string;
  side: Side | '';
  bone: BoneName;
  ends: [Vec3, Vec3];
  radii: [number, number];
}

// prettier-ignore
const CAPSULES: Capsule[] = [
  { flesh: 'head', side: '', bone: 'head', ends: [[0, 171.5, 0], [0, 163, 3.5]], radii: [8.2, 5.8] },
  { flesh: 'pelvis', side: '', bone: 'pelvis', ends: [[6.5, 95, -1.5], [-6.5, 95, -1.5]], radii: [9.5, 9.5] },
  ...SIDES.flatMap((side): Capsule[] => {
    const ends = (...points: [Vec3, Vec3]) => points.map((point) => onSide(point, side)) as [Vec3, Vec3];
    const arm = (from: Vec3, to: Vec3) => ends(ARM.toBind(from), ARM.toBind(to));
    const leg = (from: Vec3, to: Vec3) => ends(LEG.toBind(from), LEG.toBind(to));
    return [
      { flesh: 'chest', side: '', bone: 'chest2', ends: ends([5.5, 128, 0.5], [6.5, 138, -0.5]), radii: [10.8, 10.8] },
      { flesh: 'waist', side: '', bone: 'lumbar2', ends: ends([4.8, 107, 1], [5, 119, 1]), radii: [8.6, 9.2] },
      { flesh: 'arm', side, bone: `arm${side}`, ends: arm([0, 14, 0], [0, 29, 0]), radii: [5.2, 4] },
      { flesh: 'forearm', side, bone: `forearm${side}`, ends: arm([0, 36, 0], [0, 55, 0]), radii: [4.3, 2.3] },
      { flesh: 'hand', side, bone: `hand${side}`, ends: arm([2.2, 63, 0], [-2.2, 63, 0]), radii: [1.9, 1.9] },
      { flesh: 'hand', side, bone: `middle2${side}`, ends: arm([2.8, 72, 0], [-1.5, 72, 0]), radii: [1.3, 1.3] },
      { flesh: 'thigh', side, bone: `thigh${side}`, ends: leg([0, 17, 0.5], [0, 42, 0]), radii: [8.5, 5.3] },
      { flesh: 'shin', side, bone: `shin${side}`, ends: leg([0, 55, -1.4], [0, 83, 0]), radii: [5.6, 3] },
      { flesh: 'foot', side, bone: `foot${side}`, ends: leg([0, 90.5, -2], [0, 91.5, 14]), radii: [3.4, 2.8] },
    ];
  }),
];

const ARM_FLESH = ['arm', 'forearm', 'hand'];
const FOLDS = ['arm chest', 'thigh waist', 'chest thigh', 'thigh thigh', 'pelvis shin', 'foot pelvis', 'foot thigh'];
const JOINED = ['pelvis thigh', 'hand hand'];

const PAIRS = CAPSULES.flatMap((a, first) =>
  CAPSULES.slice(0, first).flatMap((b, second) => {
    const names = [a.flesh, b.flesh].sort().join(' ');
    const sameLimb = a.side === b.side && ARM_FLESH.includes(a.flesh) === ARM_FLESH.includes(b.flesh);
    if (JOINED.includes(names) || sameLimb) return [];
    const what = `${a.flesh}${a.side} is inside ${b.flesh}${b.side}`;
    return { first, second, what, fold: FOLDS.includes(names) ? FOLD_CM : 0 };
  }),
);

interface Placed {
  bone: number;
  line: Line3;
  radii: [number, number];
  centre: Vector3;
  reach: number;
}

const SPHERE_SHARES = [0, 0.2, 0.4, 0.6, 0.8, 1];

/** Spheres along one capsule against the whole of another: unlike a nearest pair of points, these never jump. */
function spheresInside(one: Placed, other: Placed, what: string, fold: number, misses: Miss[]) {
  const [centre, nearest] = [new Vector3(), new Vector3()];
  for (const share of SPHERE_SHARES) {
    const along = other.line.closestPointToPointParameter(one.line.at(share, centre), true);
    const apart = other.line.at(along, nearest).distanceTo(centre);
    const size = mix(one.radii[0], one.radii[1], share) + mix(other.radii[0], other.radii[1], along) - apart - fold;
    if (size <= GIVE_CM) continue;
    const way = centre.clone().sub(nearest).normalize();
    const levers = [lever(one.bone, centre, way, -1), lever(other.bone, centre, way)];
    misses.push({ kind: 'overlap', what, size, rows: [{ value: size - GIVE_CM, levers }] });
  }
}

export const limbsStayApart: Constraint = ({ bones }) => {
  const placed = CAPSULES.map(({ bone, ends, radii }): Placed => {
    const line = new Line3(pointOnBone(bones, BONE[bone], ends[0]), pointOnBone(bones, BONE[bone], ends[1]));
    const reach = line.distance() / 2 + Math.max(...radii);
    return { bone: carrierOf(BONE[bone]), line, radii, centre: line.getCenter(new Vector3()), reach };
  });
  const misses: Miss[] = [];
  for (const { first, second, what, fold } of PAIRS) {
    const [a, b] = [placed[first], placed[second]];
    if (a.centre.distanceTo(b.centre) > a.reach + b.reach - fold) continue;
    spheresInside(a, b, what, fold, misses);
    spheresInside(b, a, what, fold, misses);
  }
  return misses;
};
