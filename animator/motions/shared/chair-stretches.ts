import { chair, handsOnThighs, sittingOn, skinOf, type Goal, type Key, type Places } from '../../motion';

export const seat = chair();

export const levelHips = { turn: 0, tilt: 0, roll: 0 };
/** Keeps the trunk from giving way to the neck, arms and legs. */
export const tallBack = {
  ...levelHips,
  lean: 0,
  lowerFlex: 0,
  upperFlex: 0,
  lowerSide: 0,
  upperSide: 0,
  lowerTwist: 0,
  upperTwist: 0,
};

export const sittingTall: Key = {
  name: 'sitting tall',
  base: sittingOn(seat),
  pose: { ...tallBack, neckFlex: 0, armRaise: 18, armPlane: 34, armTurn: -37, elbow: 61, pronate: 145, wrist: -10 },
  place: handsOnThighs,
};

export const headAndShoulders = ['head', 'chest2', 'clavicleL', 'clavicleR'] as const;

/** A hand round the seat's side edge at `z`, thumb on top and fingers underneath. Requires the `clasp` hand shape. */
export const createSeatEdgeGrip = (z: number): Goal => ({ grip: seat.edge, thumb: 'forward', points: 'down', z });

export const handsBehindHead: Places = { hand: { on: skinOf('head', [0.75, 0.15, -1]) } };

/** From the thighs to beside the ears, on the way to the back of the head. */
export const handsRising: Key[] = [
  {
    name: 'hands lifting',
    through: true,
    seconds: 0.7,
    effort: 0,
    pose: { ...tallBack, armRaise: 45, armPlane: 65, armTurn: 0, elbow: 100, pronate: 110, wrist: 0 },
    place: { hand: 'free' },
  },
  {
    name: 'hands by the ears',
    through: true,
    seconds: 0.7,
    effort: 0,
    pose: { ...tallBack, armRaise: 108, armPlane: 58, armTurn: 28, elbow: 125, pronate: 90 },
  },
];
