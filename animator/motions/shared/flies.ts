import { type Key, type Places, type Posture } from '../../motion';
import type { Handle } from '../../equipment/prop';
import type { Vec3 } from '../../rig/maths';

/** The one curve that the arms keep through a fly. */
export const softArms = { elbow: 24, pronate: 8, wrist: -6, wristSide: 0 };

/** Where the left upper arm points, and the way that its elbow bends. */
export const armsAlong = (points: Vec3, faces: Vec3): Places => ({ arm: { points, faces } });

export const lyingFly = (base: Posture): Key[] => [
  {
    name: 'above the chest',
    base: { ...base, pose: { ...base.pose, armRaise: 95, armPlane: 85, armTurn: -80 } },
    pose: softArms,
    place: armsAlong([0.1, 1, 0.1], [-1, 0.1, -0.1]),
  },
  { name: 'wide', pose: softArms, place: armsAlong([1, -0.02, 0.14], [0.02, 1, 0]) },
];

/** Still in a split stance, leaning against two cables. */
export const betweenCables = (grip: Handle, lean: number): Posture => ({
  pose: { ...softArms, lean, turn: 0, tilt: 0, lowerFlex: 0, upperFlex: -3, neckFlex: -lean / 3 },
  place: { hand: { grip }, pelvis: { x: 0, z: 2 } },
});
