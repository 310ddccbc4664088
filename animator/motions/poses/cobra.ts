import { type Motion } from '../../motion';
import { cobraLift, createLegsFlatPosture, longMat, palmsByChest } from '../shared/face-down';

export const motion: Motion = {
  props: [longMat],
  view: { around: 102, above: 22 },
  always: createLegsFlatPosture(3),
  keys: [palmsByChest(46), { name: 'cobra', seconds: 3, pose: cobraLift, place: { chest: 'free', elbow: { x: 23 } } }],
};
