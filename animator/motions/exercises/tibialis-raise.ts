import { floor, standing, wall, type Motion } from '../../motion';
import { lowerLegs } from '../shared/leg-work';

const behind = wall({ side: 'behind', distance: 12 });

export const motion: Motion = {
  props: [behind],
  always: { pose: { knee: 2 }, place: { pelvis: { on: behind.face }, upperBack: { on: behind.face } } },
  keys: [
    { name: 'feet flat', base: standing({ z: 28, toesOut: 3 }) },
    { name: 'toes up', pause: 0.6, pose: { ankle: 18, toes: 10 }, place: { heel: { on: floor } } },
  ],
  view: { around: 50, above: 10, focus: lowerLegs },
  formView: { around: 75, above: 8 },
};
