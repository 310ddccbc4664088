// The arms of the poses that rest on the back.
import { floor, type Posture } from '../../motion';

/** The arms lie `degrees` out from the sides with the palms up. */
export const armsRestingOpen = (degrees: number): Posture => ({
  pose: { armRaise: degrees, armPlane: -15, armTurn: 60, elbow: 6, pronate: 64, wrist: 6, upperFlex: 0, neckFlex: 0 },
  place: { wrist: { on: floor, slides: true } },
  hands: 'relaxed',
});
