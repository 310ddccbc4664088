// Levenberg–Marquardt: the pose nearest the wanted angles at which the constraints hold.
import { CholeskyDecomposition, Matrix } from 'ml-matrix';
import { JOINTS, type Angles } from '../rig/joints';
import { evened } from '../rig/symmetry';
import { boneRates } from './bone-rates';
import { MISS_WEIGHT, type Constraint, type Miss } from './miss';
import { PosedBody, type Digits } from './posed-body';
import type { SkinSamples } from './skin-samples';

export interface Problem {
  samples: SkinSamples;
  digits: Digits;
  wanted: Angles;
  /** What a degree away from `wanted` costs, for each joint. */
  stiffness: ArrayLike<number>;
  constraints: readonly Constraint[];
  /** Both sides do the same, so the solution must too. */
  even: boolean;
}

export interface Solution {
  body: PosedBody;
  misses: Miss[];
  cost: number;
}

const SIZE = JOINTS.length;
const MOST_STEPS = 60;
const LARGEST_STEP = 20;
const SETTLED_STEP = 0.03;

export function evaluate({ samples, digits, wanted, stiffness, constraints, even }: Problem, trial: Angles): Solution {
  const angles = even ? evened(trial) : trial;
  const body = new PosedBody(samples, angles, digits);
  const misses = constraints.flatMap((constraint) => constraint(body));
  let cost = angles.reduce((sum, angle, joint) => sum + ((angle - wanted[joint]) * stiffness[joint]) ** 2, 0);
  for (const { kind, rows } of misses) for (const { value } of rows) cost += (value * MISS_WEIGHT[kind]) ** 2;
  return { body, misses, cost };
}

/** The normal equations of the problem, linearised at a solution. */
function linearise({ wanted, stiffness }: Problem, { body, misses }: Solution) {
  const rates = boneRates(body);
  const curvature = Array.from({ length: SIZE }, () => new Float64Array(SIZE));
  const gradient = body.angles.map((angle, joint) => (angle - wanted[joint]) * stiffness[joint] ** 2);
  curvature.forEach((row, joint) => (row[joint] = stiffness[joint] ** 2));
  const slope = new Float64Array(SIZE);
  for (const { kind, rows } of misses) {
    const weight = MISS_WEIGHT[kind];
    for (const row of rows) {
      slope.fill(0);
      for (const joint in row.slopes) slope[+joint] = row.slopes[+joint] * weight;
      for (const { bone, force, torque } of row.levers) {
        for (const { joint, turn, shift } of rates[bone])
          slope[joint] += (force.dot(shift) + torque.dot(turn)) * weight;
      }
      for (let i = 0; i < SIZE; i++) {
        if (!slope[i]) continue;
        gradient[i] += slope[i] * row.value * weight;
        for (let j = 0; j < SIZE; j++) curvature[i][j] += slope[i] * slope[j];
      }
    }
  }
  return { curvature, gradient };
}

function dampedStep({ curvature, gradient }: ReturnType<typeof linearise>, damping: number) {
  const damped = new Matrix(curvature);
  for (let i = 0; i < SIZE; i++) damped.set(i, i, curvature[i][i] + damping);
  return Float64Array.from(new CholeskyDecomposition(damped).solve(Matrix.columnVector(gradient)).to1DArray());
}

export function solve(problem: Problem, start = problem.wanted): Solution {
  let best = evaluate(problem, start);
  let equations = linearise(problem, best);
  let damping = 1e-4;
  for (let steps = 0; steps < MOST_STEPS;) {
    const freeStep = dampedStep(equations, damping);
    const step = problem.even ? evened(freeStep) : freeStep;
    const largest = Math.max(...step.map(Math.abs));
    if (largest < SETTLED_STEP) break;
    if (largest > LARGEST_STEP) {
      damping *= 4;
      continue;
    }
    const next = evaluate(
      problem,
      best.body.angles.map((angle, joint) => angle - step[joint]),
    );
    steps++;
    if (next.cost < best.cost) {
      best = next;
      equations = linearise(problem, best);
      damping = Math.max(damping / 4, 1e-5);
    } else {
      damping = Math.max(damping * 6, 5e-3);
    }
  }
  return best;
}
