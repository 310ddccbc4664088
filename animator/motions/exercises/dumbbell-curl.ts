import { dumbbells, mirrored, standing, type Key, type Motion } from '../../motion';
import { firmWrists, stillTrunk, upperBody } from '../shared/arm-work';

const weights = dumbbells();

const hanging = { elbow: 8, pronate: 85 };
const left = (elbowL: number, pronateL: number) => ({
  elbowL,
  pronateL,
  elbowR: hanging.elbow,
  pronateR: hanging.pronate,
});
const palmUp: Key = { name: 'palm up', through: true, effort: 0.6, pose: left(85, 12) };
const oneArm: Key[] = [
  { name: 'palms in', base: standing({ x: 12 }), seconds: 0.75, pause: 0.1, effort: 0, pose: hanging },
  { ...palmUp, seconds: 0.65 },
  { name: 'curled', seconds: 0.55, pause: 0.15, effort: 1, pose: left(135, 0) },
  { ...palmUp, seconds: 0.6 },
];

export const motion: Motion = {
  props: [weights],
  cycle: true,
  always: {
    pose: { ...stillTrunk(), ...firmWrists, knee: 5, armTurn: 4 },
    place: { hand: { grip: weights.handle }, arm: { points: [0.22, -1, 0.08] } },
  },
  keys: [...oneArm, ...oneArm.map(mirrored)],
  view: { around: 30, above: 8, focus: upperBody },
  formView: { around: -50, above: 8 },
};
