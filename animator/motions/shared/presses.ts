import {
  recliningOn,
  type adjustableBench,
  type chestPress,
  type Goal,
  type Key,
  type Motion,
  type Posture,
} from '../../motion';
import type { Handle } from '../../equipment/prop';
import type { Vec3 } from '../../rig/maths';

type Bench = ReturnType<typeof adjustableBench>;
type PressMachine = ReturnType<typeof chestPress>;

export const at = ([x, y, z]: Vec3): Goal => ({ x, y, z });

/** Head on the bench, chest lifted and shoulder blades drawn back, with a weight in both hands. */
export const setOnBench = (bench: Bench, grip: Handle, thumb?: Goal['thumb']): Posture => ({
  pose: { shoulderForward: -10, shrug: -2, lowerFlex: -6, upperFlex: -3 },
  place: { hand: { grip, thumb }, head: { on: bench.back } },
});

export const hookedOn = (bench: Bench): Posture => {
  const { pose, place } = recliningOn(bench, { feet: false });
  return { pose: { ...pose, hipFlex: 15, hipOut: 2, knee: 90 }, place };
};

const armsUp = ({ pose, place }: Posture): Posture => ({
  pose: { ...pose, armRaise: 90, armPlane: 80, armTurn: -50, pronate: 125 },
  place,
});

/** `z` is where the shoulders lie along the bench. */
export const barOverShoulders = (base: Posture, z: number): Key => ({
  name: 'arms straight',
  base: armsUp(base),
  pose: { elbow: 7, wrist: -12 },
  place: { hand: { x: 36, z } },
});

/** Lying back, with the forearms upright throughout. `upperArm` is where the left one points at the bottom. */
export const dumbbellPress = (base: Posture, upperArm: Vec3, pause?: number): Key[] => [
  {
    name: 'arms straight',
    base: armsUp(base),
    pose: { elbow: 9, wrist: -10 },
    place: { arm: { faces: [-0.8, 0.1, -0.6] }, forearm: { points: [-0.08, 1, -0.04] } },
  },
  { name: 'lowered', pause, pose: { wrist: -10 }, place: { arm: { points: upperArm }, forearm: { points: 'up' } } },
];

/** Sitting back on the pad. `forearm` is where the left one points as the push starts. */
export const machinePress = (machine: PressMachine, forearm: Vec3): Motion => ({
  props: [machine],
  always: {
    pose: { lowerFlex: -2, upperFlex: 0, shrug: -2, wrist: -8 },
    place: { hand: { grip: machine.handle, thumb: 'in' }, head: { on: machine.back } },
  },
  keys: [
    {
      name: 'elbows bent',
      base: recliningOn(machine, { feet: [18, 44] }),
      pose: { shoulderForward: -8 },
      place: { hand: at(machine.start), forearm: { points: forearm } },
    },
    { name: 'arms long', pose: { shoulderForward: -6 }, place: { hand: at(machine.end) } },
  ],
  view: { around: 14, above: 20 },
  formView: { around: -72, above: 8 },
});

/** Against an upright bench, with a dumbbell in each hand. */
export const sittingTall = (bench: Bench, grip: Handle): Posture => ({
  pose: { lowerFlex: -2, upperFlex: -2, neckFlex: 4, wrist: -8 },
  place: { hand: { grip }, chest: { on: bench.back } },
});

export const dumbbellsOverhead: Key = {
  name: 'overhead',
  pose: { elbow: 10 },
  place: {
    arm: { points: [0.1, 1, 0.06], faces: [-0.85, 0.1, -0.5] },
    forearm: { points: [-0.06, 1, -0.02] },
    hand: { thumb: 'in' },
  },
};
