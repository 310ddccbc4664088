import { bodyView } from '../../rig/body-view';
import { BODY_BONES, SIDES } from '../../rig/skeleton';
import { samplesOn, type Framing } from './action';
import type { Subject } from './sight';

const ABOVE_THE_LEGS = BODY_BONES.map(({ name }) => name).filter((name) => !/^(thigh|shin|foot|toes)/.test(name));
const ABOVE_THE_HIPS = ABOVE_THE_LEGS.filter((name) => name !== 'pelvis');
/** In centimetres: how far below the hips the feet are when upright, and how little an idle leg moves. */
const UPRIGHT_DROP = 30;
const IDLE_TRAVEL = 8;

/** Crops the legs from a muscle's view when they are idle and only make an upright figure small. */
export function closeUpOf({ samples, glimpses, primary }: Subject): Framing {
  const high = samplesOn(samples, ABOVE_THE_HIPS);
  const worksUpperBody =
    primary.filter((isPrimary, i) => isPrimary && high[i]).length > 0.9 * primary.filter(Boolean).length;
  const bodies = glimpses.map(({ frame }) => bodyView(frame.stance.bones));
  const legsIdle = SIDES.every((side) => {
    const legs = bodies.map(({ joint }) => joint(`foot${side}`).sub(joint('pelvis')));
    return legs.every((leg) => leg.y < -UPRIGHT_DROP && Math.abs(leg.length() - legs[0].length()) < IDLE_TRAVEL);
  });
  const upright = bodies.every(({ direction }) => direction('chest1', [0, 1, 0]).y > 0.4);
  return worksUpperBody && legsIdle && upright ? { focus: ABOVE_THE_LEGS, withLoad: true } : {};
}
