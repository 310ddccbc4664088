import { JOINTS, type Range } from '../rig/joints';
import { clamp } from '../rig/maths';
import { miss, type Constraint } from './miss';

export const jointsStayIn =
  (range: Range): Constraint =>
  ({ angles }) =>
    JOINTS.flatMap(({ name, limits }, joint) => {
      const value = angles[joint] - clamp(angles[joint], limits[range][0], limits[range][1]);
      return value ? miss('range', `${name} is past its ${range} range`, [{ value, levers: [], joint }]) : [];
    });
