import { Vector3 } from 'three';
import { describe, expect, it } from 'vitest';
import {
  adjustableBench,
  cableTower,
  chestPress,
  distanceTo,
  hipMachine,
  legExtension,
  leverPulldown,
  pecDeck,
  reverseFly,
  rowMachine,
  seatedDip,
  seatedLegCurl,
  shoulderPress,
  tBar,
} from '.';
import { bodyView, onSide } from '../rig/body-view';
import { HANDLE_RADIUS } from '../rig/hand-shapes';
import { placeBones } from '../rig/kinematics';
import { anglesOf } from '../rig/pose';
import { SIDES } from '../rig/skeleton';

const posed = (pose) => bodyView(placeBones(anglesOf(pose)));

function gripping(pointOf) {
  const body = posed({});
  return { ...body, grip: (side) => ({ ...body.grip(side), point: pointOf(side).clone() }) };
}
const handsAt = (left) => gripping((side) => new Vector3(...onSide(left, side)));

const stackHeight = (prop, body, keys) =>
  prop.moving(body, keys).findLast(({ shape, finish }) => shape.kind === 'box' && finish === 'iron').position[1];
const stackRise = (prop, keys) => stackHeight(prop, keys[1], keys) - stackHeight(prop, keys[0], keys);

const depthInGrip = (pieces, point) =>
  -Math.min(...pieces.filter(({ contact }) => contact === 'held').map((piece) => distanceTo(piece)(point)));

const STACK_LEVERS = { chestPress, shoulderPress, seatedDip, rowMachine, leverPulldown, pecDeck, reverseFly };

describe('a weight stack', () => {
  it('rises by half the cable drawn from a tower', () => {
    const tower = cableTower({ attachment: 'bar', from: [0, 30] });
    expect(stackRise(tower, [handsAt([15, 140, 30]), handsAt([15, 90, 30])])).toBeCloseTo(25);
  });

  it('rests at the key that draws least, wherever that comes', () => {
    const tower = cableTower({ attachment: 'bar' });
    const [near, far] = [handsAt([15, 140, 30]), handsAt([15, 90, 30])];
    expect(stackHeight(tower, near, [far, near])).toBeCloseTo(stackHeight(tower, far, [far]));
  });

  it.each(Object.entries(STACK_LEVERS))('rises through the working stroke of %s', (_, build) => {
    const machine = build();
    expect(stackRise(machine, [handsAt(machine.start), handsAt(machine.end)])).toBeGreaterThan(8);
  });

  it.each([
    ['leg extension', legExtension(), { knee: 90 }, { knee: 5 }],
    ['leg curl', seatedLegCurl(), { knee: 5 }, { knee: 100 }],
    ['hip abduction', hipMachine({ push: 'out' }), { hipOut: 5 }, { hipOut: 40 }],
    ['hip adduction', hipMachine({ push: 'in' }), { hipOut: 40 }, { hipOut: 10 }],
  ])('rises through a %s', (_, machine, ...ends) => {
    const keys = ends.map((end) => posed({ y: machine.hip[1] + 2, hipFlex: 88, ...end }));
    expect(stackRise(machine, keys)).toBeGreaterThan(15);
  });
});

describe('a lever', () => {
  it.each(Object.entries({ ...STACK_LEVERS, tBar }))(
    'of %s keeps its grips in the hands, wherever the machine stands',
    (_, build) => {
      const machine = build({ at: [40, -25], turn: 70 });
      for (const share of [0, 0.4, 1]) {
        const near = new Vector3(...machine.start).lerp(new Vector3(...machine.end), share);
        const body = gripping((side) => machine.handle.locate(near, side).point);
        const pieces = machine.moving(body, [body]);
        for (const side of SIDES) expect(depthInGrip(pieces, body.grip(side).point)).toBeCloseTo(HANDLE_RADIUS);
      }
    },
  );

  it.each(['level', 'incline', 'decline'])('of the %s chest press swings through both ends of its stroke', (path) => {
    const { handle, start, end } = chestPress({ path });
    for (const point of [new Vector3(...start), new Vector3(...end)]) {
      expect(handle.locate(point, 'L').point.distanceTo(point)).toBeCloseTo(0);
    }
  });
});

describe('the bench', () => {
  it.each([-20, 0, 30, 85])('at %i° has a pad under each surface, equally far from the hips', (incline) => {
    const bench = adjustableBench({ incline, at: [10, 20], turn: 90 });
    const hip = new Vector3(...bench.hip);
    const pads = bench.fixed.filter(({ finish }) => finish === 'pad');
    for (const surface of [bench.seat, bench.back]) {
      const { point, normal } = surface.locate(hip, 'L');
      expect(hip.clone().sub(point).dot(normal)).toBeCloseTo(12);
      expect(Math.min(...pads.map((pad) => Math.abs(distanceTo(pad)(point))))).toBeLessThan(1.5);
    }
  });

  it('refuses an angle that no bench has', () => {
    expect(() => adjustableBench({ incline: 120 })).toThrow('from -30 to 85 degrees, not 120');
  });
});

it("gives a figure that faces a cable tower the rail on each hand's own side", () => {
  const { support } = cableTower({ from: [0, 60] });
  const near = new Vector3(0, 120, 50);
  expect(support.locate(near, 'L').point.x).toBeGreaterThan(0);
  expect(support.locate(near, 'R').point.x).toBeLessThan(0);
});
