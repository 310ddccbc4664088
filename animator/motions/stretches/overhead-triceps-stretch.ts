import { skinOf, standing, type Motion } from '../../motion';
import { standingTall } from '../shared/standing-stretches';

const behindTheNeck = (y: number) => ({ x: 3, y, z: -13, faces: 'forward' }) as const;

export const motion: Motion = {
  always: standingTall,
  keys: [
    { name: 'standing', base: standing() },
    {
      name: 'arm rising',
      through: true,
      seconds: 0.9,
      pose: { armRaiseL: 95, armPlaneL: 75, armTurnL: -5, elbowL: 55 },
    },
    {
      name: 'hand behind the neck',
      through: true,
      seconds: 0.9,
      pose: { armRaiseL: 158, armPlaneL: 75, armTurnL: -15, elbowL: 125, armRaiseR: 85, armPlaneR: 50, elbowR: 55 },
    },
    {
      name: 'holding the elbow',
      seconds: 1.1,
      place: {
        handL: behindTheNeck(156),
        elbowL: { x: 16, z: 7 },
        handR: { on: skinOf('elbowL', [0, 0, -1]), points: [1, -0.2, -0.2] },
      },
      hands: { R: 'clasp' },
    },
    { name: 'elbow eased back', seconds: 1.3, place: { handL: behindTheNeck(151), elbowL: { x: 11, z: -1 } } },
  ],
  view: { around: 142, above: 8, focus: ['head', 'lumbar2', 'armL', 'armR', 'handL', 'handR'] },
};
