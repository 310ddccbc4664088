import { standing, wall, type Motion } from '../../motion';

const behind = wall({ side: 'behind', distance: 12 });
const leaning = { on: behind.face, slides: true };

export const motion: Motion = {
  props: [behind],
  always: {
    hands: 'cup',
    place: {
      pelvis: leaning,
      upperBack: leaning,
      handL: { rides: 'chest', x: -12, y: 6, z: 12, faces: 'back' },
      handR: { rides: 'chest', x: 13, y: 7, z: 9.5, faces: 'back' },
      elbowL: { rides: 'chest', x: 12, y: -12, z: 24 },
      elbowR: { rides: 'chest', x: -12, y: -16, z: 17 },
    },
  },
  keys: [
    { name: 'leaning', base: standing({ x: 12, z: 43, toesOut: 3 }), pose: { knee: 22 }, place: { pelvis: { x: 0 } } },
    { name: 'sitting', effort: 1, place: { pelvis: { x: 0, y: 51 }, knee: { x: 12 } } },
    {
      name: 'breathing in',
      seconds: 1.6,
      pause: 0.4,
      effort: 1,
      breath: { chest: 0.4, belly: 0.5 },
      place: { pelvis: { x: 0, y: 51 } },
    },
  ],
  view: { around: -40, above: 15 },
  formView: { around: 78, above: 8 },
};
