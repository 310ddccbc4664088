// Constraints that put a part somewhere or point it some way. They give way to contacts.
import { Vector3 } from 'three';
import type { BodyPart } from '../rig/body-parts';
import { bindDirection } from '../rig/body-view';
import { directionOnBone } from '../rig/kinematics';
import { AXES, lever, miss, turnMiss, type Constraint } from './miss';
import type { DirectionWord, PosedBody } from './posed-body';

/** What a position is measured from. With `turns`, the axes turn with that part too. */
export interface Origin {
  part: BodyPart;
  turns: boolean;
}

function axesOf(body: PosedBody, origin?: Origin) {
  if (!origin?.turns) return AXES;
  const { bone } = origin.part;
  return AXES.map((axis) => directionOnBone(body.bones, bone, bindDirection(bone, axis.toArray())));
}

export function positionOf(body: PosedBody, part: BodyPart, origin?: Origin) {
  const offset = body.anchor(part).sub(origin ? body.anchor(origin.part) : new Vector3());
  return axesOf(body, origin).map((axis) => offset.dot(axis));
}

/** An axis that `wanted` leaves undefined is free. */
export function isAt(part: BodyPart, wanted: readonly (number | undefined)[], origin?: Origin): Constraint {
  return (body) => {
    const anchor = body.anchor(part);
    const position = positionOf(body, part, origin);
    return axesOf(body, origin).flatMap((axis, i) => {
      const target = wanted[i];
      if (target === undefined) return [];
      const levers = [
        lever(part.bone, anchor, axis),
        ...(origin ? [lever(origin.part.bone, origin.turns ? anchor : body.anchor(origin.part), axis, -1)] : []),
      ];
      const value = position[i] - target;
      return miss('position', `${part.name}'s ${'xyz'[i]} is ${value > 0 ? 'over' : 'under'}`, [{ value, levers }]);
    });
  };
}

export function isAimed(part: BodyPart, word: DirectionWord, wanted: Vector3): Constraint {
  const unit = wanted.clone().normalize();
  return (body) => [
    turnMiss('direction', `${part.name}'s "${word}" is off`, part.bone, body.direction(part, word), unit),
  ];
}
