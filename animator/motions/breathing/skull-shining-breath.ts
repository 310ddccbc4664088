import { crossLegged, skinOf, type Key, type Motion } from '../../motion';
import { sittingTall } from '../shared/breath';

const easy = { chest: 0.5, belly: 0.7 };

export const motion: Motion = {
  eyesClosed: true,
  keys: [
    {
      name: 'rest',
      base: crossLegged(),
      pose: { ...sittingTall, pronate: 10, wrist: -15 },
      place: { wrist: { on: skinOf('knee', [-1, 0, 0.5], -5) }, hand: { faces: [-0.15, 1, 0.45] } },
      hands: 'pinch',
    },
    { name: 'inhale', breath: easy },
    { name: 'pulse', breath: { ...easy, belly: -1 } },
    ...[1, 2].flatMap((): Key[] => [
      { name: 'easy breath in', seconds: 2.3, breath: easy },
      { name: 'easy breath out', seconds: 3 },
    ]),
    { name: 'last breath in', seconds: 2.3, breath: easy },
  ],
  view: { around: 48, above: 8, focus: ['head', 'lumbar1', 'handL', 'handR'] },
};
