// Which bones carry each point of skin, and the core point that it turns about.
import { ARM, LEG } from '../../rig/limb-frames';
import { mix, smoothstep, type Vec3 } from '../../rig/maths';
import { handShares } from '../shape/hand';
import { chain, type Shares } from '../shape/shares';
import { SKIN_BONE, SKIN_BONES } from '../skin-bones';
import { blur, blurVectors, vectorAt, type Surface } from './surface';
import type { SkinWeights } from './weight-lists';

function armShare(p: Vec3) {
  if (p[0] > 36) return p[1] > 72 ? 1 : 0;
  if (p[1] < 115) return 0;
  // The arm's pull fades slowly down the chest and lat, which stretch like webs as it rises.
  const [out, down] = ARM.toLocal(p);
  return smoothstep(-6, 10, down - 0.07 * Math.min(out, 0) ** 2);
}

function legShare(p: Vec3) {
  const [out, down, forward] = LEG.toLocal(p);
  const clearOfCrotch = smoothstep(-3, 8, p[0] + 1.5 * Math.max(0, 85 - p[1]) + 0.5 * Math.max(0, -forward));
  return clearOfCrotch * smoothstep(-7.5, 9, down + 0.3 * Math.min(out, 2) + 0.12 * Math.min(forward, 0));
}

function armShares(p: Vec3, share: number): Shares {
  const q = ARM.toLocal(p);
  const [, down, forward] = q;
  const elbow = mix(4.5, 2, smoothstep(-2, 2, forward));
  const inHand = smoothstep(54.3, 58.7, down);
  const shares = chain(share * (1 - inHand), [
    ['armRoot', smoothstep(1, 17, down)],
    ['armMid', smoothstep(11, 27, down)],
    ['arm', smoothstep(-elbow, elbow, down - 30)],
    ['forearm', smoothstep(30, 45, down)],
    ['forearmMid', smoothstep(40, 56, down)],
    ['forearmEnd'],
  ]);
  if (inHand) for (const [bone, part] of handShares(q)) shares.push([bone, part * inHand]);
  return shares;
}

function legShares(p: Vec3, share: number): Shares {
  const [, down, forward] = LEG.toLocal(p);
  const ownSide = smoothstep(-4, 4, p[0] + Math.max(0, 84 - p[1]));
  const knee = mix(2.5, 7, smoothstep(-4, 2, forward));
  return chain(share, [
    ['thighRootR', ownSide],
    ['thighRoot', smoothstep(2, 30, down)],
    ['thigh', smoothstep(-knee, knee, down - 43)],
    ['shin', smoothstep(82.5, 89, down + 0.2 * Math.max(forward, 0))],
    ['foot', smoothstep(11.5, 14.5, forward)],
    ['toes'],
  ]);
}

function trunkShares([x, y, z]: Vec3, share: number): Shares {
  const behind = smoothstep(3, -6, z);
  const girdle =
    smoothstep(0, mix(17, 11, behind), x) *
    smoothstep(mix(126, 120, behind), mix(148, 144, behind), y) *
    smoothstep(160, 150, y);
  return chain(share, [
    ['clavicle', 1 - girdle],
    ['pelvis', smoothstep(97, 110, y)],
    ['lumbar1', smoothstep(105, 119, y)],
    ['lumbar2', smoothstep(113, 128, y)],
    ['chest1', smoothstep(123, 139, y)],
    ['chest2', smoothstep(146, 154, y + 0.3 * z)],
    ['neck1', smoothstep(152, 160, y + 0.4 * z)],
    ['neck2', smoothstep(156.5, 162, y + 0.6 * z)],
    ['head'],
  ]);
}

function sharesAt(p: Vec3): Shares {
  const inArm = armShare(p);
  if (inArm === 1) return armShares(p, 1);
  if (inArm) return [...armShares(p, inArm), ...trunkShares(p, 1 - inArm)];
  const inLeg = legShare(p);
  return [...legShares(p, inLeg), ...trunkShares(p, 1 - inLeg)];
}

const between = (a: Vec3, b: Vec3, share: number): Vec3 => [
  mix(a[0], b[0], share),
  mix(a[1], b[1], share),
  mix(a[2], b[2], share),
];

function coreAt(p: Vec3): Vec3 {
  const inTrunk: Vec3 = [p[0] * 0.7 * smoothstep(158, 148, p[1]), p[1], mix(-2, p[2], 0.4)];
  const inArm = armShare(p);
  if (p[1] > 115 || inArm) {
    const [out, down, forward] = ARM.toLocal(p);
    const deep = between(inTrunk, ARM.toBind([0, down, 0]), smoothstep(0, 0.5, inArm));
    const nearShoulder = smoothstep(5, 12, p[0]) * smoothstep(15, 5, down) * smoothstep(115, 125, p[1]);
    const inCrookOfElbow = smoothstep(8, 4, Math.abs(down - 30)) * smoothstep(-1.5, 1.5, forward);
    // A core near the skin lets it stretch flat across the armpit and crease cleanly at the elbow.
    return between(
      deep,
      ARM.toBind([out * (1 - inCrookOfElbow), down, forward]),
      inCrookOfElbow + nearShoulder * mix(0.75, 0.4, smoothstep(-5, 0, out)),
    );
  }
  const inLeg = smoothstep(0, 0.5, legShare(p)) * smoothstep(0, 5, p[0] + Math.max(0, 83 - p[1]));
  return between(inTrunk, LEG.toBind([0, Math.max(0, LEG.toLocal(p)[1]), -1]), inLeg);
}

/** Fingers and toes are too far from their limb's axis to turn about it, so they turn about a point just under the skin. */
function extremity(p: Vec3) {
  if (p[1] < 72) return smoothstep(5, 10, p[2]) * smoothstep(20, 12, p[1]);
  return armShare(p) * smoothstep(58, 60, ARM.toLocal(p)[1]);
}

export function skinWeights(surface: Surface, normal: Float32Array): SkinWeights {
  const fields = SKIN_BONES.map(() => new Float32Array(surface.count));
  const core = new Float32Array(surface.count * 3);
  for (const vertex of surface.vertices) {
    const p = vectorAt(surface.position, vertex);
    for (const [bone, share] of sharesAt(p)) fields[SKIN_BONE[bone] ?? SKIN_BONE[`${bone}L`]][vertex] += share;
    const [x, y, z] = vectorAt(normal, vertex);
    core.set(between(coreAt(p), [p[0] - 0.9 * x, p[1] - 0.9 * y, p[2] - 0.9 * z], extremity(p)), vertex * 3);
  }
  const girdles = surface.vertices.filter((vertex) => {
    const [x, y] = vectorAt(surface.position, vertex);
    return x < 32 && y > 72 && y < 154;
  });
  return {
    weights: fields.map((field) =>
      girdles.some((vertex) => field[vertex] > 0) ? blur(surface, field, 16, girdles) : field,
    ),
    core: blurVectors(surface, core, 16, girdles),
  };
}
