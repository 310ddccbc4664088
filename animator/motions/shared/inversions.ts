// The ways into the poses that stand on the forearms or the shoulders.
import { floor, lyingOnBack, type Key, type Places } from '../../motion';

/** Parallel, palms down, with the elbows at z = 46. */
export const forearmsDown: Places = {
  elbow: { on: floor, x: 18, z: 46 },
  hand: { on: floor, x: 17, points: 'forward' },
};

export const palmsPressing: Places = { hand: { on: floor, slides: true, x: 24 } };

/** From lying with the knees bent to the knees drawn in, with the arms pressing down. */
export const readyToRoll: Key[] = [
  { name: 'lying', base: lyingOnBack({ kneesBent: true }), place: palmsPressing },
  {
    name: 'legs lifted',
    through: true,
    seconds: 1.3,
    pose: { lean: -98, lowerFlex: 12, hipFlex: 105, hipOut: -2, knee: 65, ankle: -30 },
    place: { foot: 'free', ...palmsPressing },
  },
];
