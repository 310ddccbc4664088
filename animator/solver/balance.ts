// Keeps the centre of mass over what bears the weight.
import { polygonContains, polygonHull } from 'd3-polygon';
import { Line3, Vector3 } from 'three';
import { PART, pivotsOf, type BodyPart, type LimbPart } from '../rig/body-parts';
import { SIDES } from '../rig/skeleton';
import { lever, type Constraint } from './miss';
import type { PosedBody } from './posed-body';

/** A part bears weight this far round its middle before the solver shifts the body. */
const SLACK_CM = 1.5;
/** Half the length of what the seat, the back or the head presses on. */
const BROAD_CM = 3;

const LIMB_MASS: [LimbPart, number][] = [
  ['arm', 0.03],
  ['forearm', 0.017],
  ['hand', 0.006],
  ['hip', 0.03],
  ['thigh', 0.105],
  ['shin', 0.045],
  ['instep', 0.014],
];
const MASS: [BodyPart, share: number][] = [
  [PART.head, 0.07],
  [PART.chest, 0.2],
  [PART.waist, 0.136],
  [PART.pelvis, 0.1],
  ...SIDES.flatMap((side) => LIMB_MASS.map(([name, share]): [BodyPart, number] => [PART[`${name}${side}`], share])),
];

/** The places at which a part can bear weight with ease. */
function bearingPoints(body: PosedBody, part: BodyPart) {
  const [first, second] = pivotsOf(part).map((pivot) => body.anchor(pivot));
  if (second) return [0.2, 0.7].map((share) => first.clone().lerp(second, share));
  if (!part.rolls) return [first];
  return [-BROAD_CM, BROAD_CM].flatMap((far) => [new Vector3(far, 0, 0).add(first), new Vector3(0, 0, far).add(first)]);
}

export function balancesOn(supports: readonly BodyPart[]): Constraint {
  return (body) => {
    if (!supports.length) return [];
    const masses = MASS.map(([part, share]) => ({ bone: part.bone, point: body.anchor(part), share }));
    const centre = masses.reduce((sum, { point, share }) => sum.addScaledVector(point, share), new Vector3()).setY(0);
    const bearings = supports.flatMap(({ bone }, i) =>
      bearingPoints(body, supports[i]).map((point) => ({ bone, point })),
    );
    const hull = polygonHull(bearings.map(({ point }) => [point.x, point.z]));
    if (hull && polygonContains(hull, [centre.x, centre.z])) return [];

    const edges = bearings.flatMap((from, i) =>
      bearings.slice(i).map((to) => {
        const line = new Line3(from.point.clone().setY(0), to.point.clone().setY(0));
        const along = line.distanceSq() ? line.closestPointToPointParameter(centre, true) : 0;
        return { from, to, along, beyond: centre.clone().sub(line.at(along, new Vector3())) };
      }),
    );
    const { from, to, along, beyond } = edges.reduce((a, b) => (b.beyond.lengthSq() < a.beyond.lengthSq() ? b : a));
    const size = beyond.length();
    if (size <= SLACK_CM) return [];
    beyond.normalize();
    const levers = [
      ...masses.map(({ bone, point, share }) => lever(bone, point, beyond, share)),
      lever(from.bone, from.point, beyond, along - 1),
      lever(to.bone, to.point, beyond, -along),
    ];
    const way =
      Math.abs(beyond.x) > Math.abs(beyond.z) ? `${beyond.x > 0 ? '+' : '-'}x` : `${beyond.z > 0 ? '+' : '-'}z`;
    return [
      {
        kind: 'balance',
        what: `the weight is off its support toward ${way}`,
        size,
        rows: [{ value: size - SLACK_CM, levers }],
      },
    ];
  };
}
