import { allFours, floor, type Goal, type Motion } from '../../motion';
import { straightBody } from '../shared/face-down';

const toesBack = (x: number): Goal => ({ on: floor, x, z: -81, points: 'forward' });

export const motion: Motion = {
  view: { around: 76, above: 3 },
  always: { pose: { elbow: 4, turn: 0, tilt: 0, roll: 0 } },
  keys: [
    { name: 'all fours', base: allFours({ hands: 55, tucked: true }) },
    { name: 'right foot back', seconds: 1.5, pose: { kneeR: 8 }, place: { kneeR: 'free', ballR: toesBack(-8) } },
    { name: 'knee lifting', through: true, seconds: 0.6, pose: { lean: 84, kneeR: 3 }, place: { kneeL: 'free' } },
    { name: 'plank', seconds: 1.5, pose: { ...straightBody, shoulderForward: 6 }, place: { ballL: toesBack(8) } },
  ],
};
