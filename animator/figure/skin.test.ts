import { Vector3 } from 'three';
import { describe, expect, it } from 'vitest';
import { JOINT, JOINTS } from '../rig/joints';
import { placeBones } from '../rig/kinematics';
import { ARM, LEG } from '../rig/limb-frames';
import { anglesOf } from '../rig/pose';
import { BODY_BONES, BONE, BONES } from '../rig/skeleton';
import { BONE_STRIDE } from '../rig/stance';
import { loadFigure } from './load';
import { skin } from './skin';

const figure = await loadFigure('clip');
const vertices = [...figure.bone.keys()].filter((vertex) => figure.bone[vertex] < BODY_BONES.length);
const point = (position, vertex) => new Vector3().fromArray(position, vertex * 3);
const largest = (list, measure) => list.reduce((most, vertex) => Math.max(most, measure(vertex)), -Infinity);
const furthestMove = (from, to, list = vertices) =>
  largest(list, (vertex) => point(from, vertex).distanceTo(point(to, vertex)));

function skinned(angles, breath = {}, list = vertices) {
  const position = new Float32Array(figure.position.length);
  skin(figure, { bones: placeBones(angles), chest: 0, belly: 0, ...breath }, list, position);
  return position;
}

const SPREAD = { armRaise: ARM.spread, armTurn: 0, hipOut: LEG.spread };

it('leaves the bind pose as it was sculpted', () => {
  const bones = Float64Array.from(BONES.flatMap(({ joint }) => [0, 0, 0, 1, ...joint]));
  const position = new Float32Array(figure.position.length);
  skin(figure, { bones, chest: 0, belly: 0 }, vertices, position);
  expect(furthestMove(figure.position, position)).toBeLessThan(0.01);
});

it('keeps a symmetric pose symmetric', () => {
  const pose = {
    armRaise: 160,
    armPlane: 60,
    elbow: 90,
    pronate: 170,
    hipFlex: 120,
    hipOut: 30,
    hipTurn: 40,
    knee: 140,
  };
  const position = skinned(anglesOf(pose), { chest: 1, belly: 1 });
  const mirrored = (vertex) => point(position, figure.twin[vertex]).multiply(new Vector3(-1, 1, 1));
  expect(largest(vertices, (vertex) => point(position, vertex).distanceTo(mirrored(vertex)))).toBeLessThan(0.001);
});

describe('volume', () => {
  /** Between a joint and the skin that lies within `reach` of it in the bind pose. */
  function volumeRound(bone, reach, pose) {
    const position = skinned(anglesOf(pose));
    const joint = new Vector3().fromArray(placeBones(anglesOf(pose)), BONE[bone] * BONE_STRIDE + 4);
    const bindJoint = new Vector3(...BONES[BONE[bone]].joint);
    let volume = 0;
    for (let at = 0; at < figure.index.length; at += 3) {
      if (point(figure.position, figure.index[at]).distanceTo(bindJoint) > reach) continue;
      const [a, b, c] = [0, 1, 2].map((corner) => point(position, figure.index[at + corner]).sub(joint));
      volume += a.dot(b.cross(c)) / 6;
    }
    return volume;
  }

  it.each([
    ['armL', 16, { armRaise: 0 }],
    ['armL', 16, { armRaise: 90, armPlane: 90 }],
    ['armL', 16, { armRaise: 175, armPlane: 40 }],
    ['forearmL', 10, { elbow: 150 }],
    ['thighL', 22, { hipFlex: 135, hipOut: 15 }],
    ['shinL', 14, { knee: 155 }],
  ])('is kept round %s (%i cm) at %o', (bone, reach, pose) => {
    const share = volumeRound(bone, reach, pose) / volumeRound(bone, reach, SPREAD);
    expect(share).toBeGreaterThan(0.85);
    expect(share).toBeLessThan(1.25);
  });
});

it.each([
  ['pronateL', {}],
  ['armSpinL', {}],
  ['armSpinL', { armRaise: 175, armPlane: 80 }],
  ['armSpinL', { armRaise: 90, armPlane: -45 }],
  ['armSpinL', { armRaise: 100, armPlane: 130 }],
  ['hipTurnL', { hipFlex: 150, hipOut: 40 }],
])('follows %s through its whole range without a jump, from %o', (joint, pose) => {
  const sample = vertices.filter((vertex) => vertex % 20 === 0);
  const [low, high] = JOINTS[JOINT[joint]].limits.advanced;
  const at = (angle) => skinned(anglesOf(pose).with(JOINT[joint], angle), {}, sample);
  for (let angle = low; angle < high; angle += 4)
    expect(furthestMove(at(angle), at(angle + 4), sample)).toBeLessThan(1.6);
});

describe('breathing', () => {
  const rest = skinned(anglesOf({}));
  const back = vertices.filter((vertex) => point(rest, vertex).z < -7);

  it.each([
    ['belly', 4],
    ['chest', 2],
  ])('moves the %s about %i cm forward and leaves the back where it lies', (part, distance) => {
    const full = skinned(anglesOf({}), { [part]: 1 });
    const forward = (vertex) => point(full, vertex).z - point(rest, vertex).z;
    expect(largest(vertices, forward)).toBeCloseTo(distance, 0);
    expect(largest(back, (vertex) => Math.abs(forward(vertex)))).toBeLessThan(0.1);
  });
});

it('squeezes the shoulder blades together and shrugs them up', () => {
  const blade = vertices.filter(
    (vertex) => figure.muscleIds[figure.muscle[vertex]] === 'rotator-cuff' && figure.position[vertex * 3] > 0,
  );
  const middle = (pose) => {
    const position = skinned(anglesOf(pose), {}, blade);
    return blade.reduce((sum, vertex) => sum.add(point(position, vertex)), new Vector3()).divideScalar(blade.length);
  };
  expect(middle({}).x - middle({ shoulderForward: -24 }).x).toBeGreaterThan(3);
  expect(middle({ shrug: 34 }).y - middle({}).y).toBeGreaterThan(4);
});
