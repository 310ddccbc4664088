import { floor, handsOnHips, standing, type Motion } from '../../motion';
import { flatBack, lowerLegs } from '../shared/leg-work';

export const motion: Motion = {
  always: { pose: { ...flatBack, lean: 2, knee: 2 }, place: handsOnHips },
  keys: [
    { name: 'standing', base: standing(), place: { pelvis: { z: 8 } } },
    { name: 'on the toes', pause: 0.6, pose: { ankle: -38 }, place: { ball: { on: floor } } },
  ],
  view: { around: 130, above: 8, focus: lowerLegs },
  formView: { around: 75, above: 8 },
};
