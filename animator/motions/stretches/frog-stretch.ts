import { allFours, floor, mat, mirrored, type Motion, type Places } from '../../motion';
import { hipsLevel } from '../shared/floor-stretches';

const kneesAt = (x: number): Places => ({
  knee: { on: floor, slides: true, x, z: 0 },
  instep: { on: floor, slides: true },
  shin: { points: 'back' },
});
const toesOut = { ankle: 0, shinTurn: 18 };
const forearmDown = { elbowL: { on: floor, x: 16, z: 42 }, handL: { on: floor, x: 13, points: 'forward' } } as const;

export const motion: Motion = {
  props: [mat({ at: [0, 12], width: 150 })],
  always: { pose: { lowerFlex: 0, upperFlex: -2, neckFlex: -8 } },
  keys: [
    { name: 'all fours', base: allFours({ hands: 54 }), place: kneesAt(10) },
    { name: 'knees wide', seconds: 1.7, pose: toesOut, place: { ...kneesAt(43), pelvis: { z: 2 } } },
    {
      name: 'one forearm down',
      seconds: 0.9,
      pose: { elbowL: 85, wristL: 0 },
      place: { ...kneesAt(44), ...forearmDown, pelvis: { x: 0, z: 0 } },
    },
    {
      name: 'on the forearms',
      seconds: 0.7,
      pose: { ...hipsLevel, wrist: 0 },
      place: { ...kneesAt(44), ...mirrored({ place: forearmDown }).place, pelvis: { x: 0, z: -2 } },
    },
    { name: 'hips back', seconds: 1.3, pose: toesOut, place: { ...kneesAt(45), pelvis: { x: 0, z: -8 } } },
  ],
  view: { around: 122, above: 14 },
};
