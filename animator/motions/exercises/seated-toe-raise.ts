import { adjustableBench, floor, handsOnThighs, sittingOn, type Motion } from '../../motion';
import { lowerLegs } from '../shared/leg-work';

const bench = adjustableBench();

export const motion: Motion = {
  props: [bench],
  always: {
    pose: { lean: 0, lowerFlex: 2, upperFlex: 0 },
    place: { ...handsOnThighs, knee: { x: 13 }, elbow: { x: 23 } },
  },
  keys: [
    { name: 'feet flat', base: sittingOn(bench, { feet: [12, 55] }), pose: { pronate: 160 } },
    { name: 'toes up', seconds: 0.9, pause: 0.9, pose: { ankle: 19, toes: 8 }, place: { heel: { on: floor } } },
  ],
  view: { around: 45, above: 10, focus: [...lowerLegs, 'handL', 'handR'] },
  formView: { around: 75, above: 8 },
};
