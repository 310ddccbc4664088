// Poses in which the skin round a left joint is sculpted again. Places are in the posed figure, which stands upright.
import { ARM } from '../../rig/limb-frames';
import type { Vec3 } from '../../rig/maths';
import type { Pose } from '../../rig/pose';
import type { Drive } from '../drives';
import { ellipsoid, type Solid } from './solids';

interface Corrective {
  drive: Drive;
  pose: Pose;
  /** Bunched muscle or bone that the skin must pass round. */
  filler?: Solid;
}

export interface JointCorrectives {
  /** The patch of skin, in the bind pose. */
  centre: Vec3;
  radius: number;
  /** Rounds of smoothing that ease out its folds. */
  easing: number;
  /** Each builds on those before it. */
  correctives: Corrective[];
}

export const JOINT_CORRECTIVES: JointCorrectives[] = [
  {
    centre: [21, 143, -1.5],
    radius: 20,
    easing: 160,
    correctives: [
      { drive: 'armDown', pose: { armRaise: 6 }, filler: (p) => ellipsoid(p, [19.4, 139.8, -1.5], [6.4, 8.6, 6.8]) },
      {
        drive: 'armForward',
        pose: { armRaise: 88, armPlane: 100 },
        filler: (p) => ellipsoid(p, [18.8, 146.8, 4.5], [5.7, 5.2, 9]),
      },
      {
        drive: 'armUp',
        pose: { armRaise: 168, armPlane: 40 },
        filler: (p) => ellipsoid(p, [17, 156, -0.6], [6.2, 9.5, 7]),
      },
    ],
  },
  {
    centre: ARM.toBind([0, 30, 2]),
    radius: 11,
    easing: 96,
    correctives: [{ drive: 'elbowBent', pose: { elbow: 140 } }],
  },
  {
    centre: [17, 94, 0],
    radius: 17,
    easing: 200,
    correctives: [
      { drive: 'hipOut', pose: { hipOut: 65, hipTurn: 30 } },
      { drive: 'hipBent', pose: { hipFlex: 120, hipOut: 14 } },
      { drive: 'hipOpen', pose: { hipFlex: 100, hipOut: 44, hipTurn: 60 } },
    ],
  },
];
