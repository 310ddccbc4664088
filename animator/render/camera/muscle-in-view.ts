import { Vector3 } from 'three';
import { distanceTo } from '../../equipment/distance';
import type { Piece } from '../../equipment/prop';
import type { Figure } from '../../figure/figure';
import type { Performance } from '../../motion/performance';
import { actionOf, samplesOn } from './action';
import { frameOn, reachOf } from './camera';
import { chooseDirections, enoughMuscle, type Angle } from './directions';
import { look, type Subject } from './sight';

/** Skin is covered if it faces the floor or a pad from this near, in centimetres. */
const FLOOR_REACH = 25;
const PAD_REACH = 6;
const COVERED_SHARE = 0.4;

function shows(subject: Subject, angle: Angle) {
  const { samples, glimpses } = subject;
  let inPicture = samplesOn(samples);
  if (angle.focus) {
    const camera = frameOn(
      actionOf(
        samples,
        glimpses.map(({ frame }) => frame),
        [],
        angle,
      ),
      angle,
    );
    inPicture = inPicture.map(
      (_, i) => subject.primary[i] && reachOf(glimpses[0].skin.position.subarray(3 * i, 3 * i + 3), camera) <= 1,
    );
  }
  return look(subject, angle, inPicture).some(({ muscle }) => muscle >= enoughMuscle(subject));
}

function isCovered({ glimpses: [{ frame, skin }], primary }: Subject, fixedPieces: readonly Piece[]) {
  const pads = [...fixedPieces, ...frame.pieces].filter(({ finish }) => finish === 'pad').map(distanceTo);
  let [whole, covered] = [0, 0];
  skin.area.forEach((area, i) => {
    if (!primary[i]) return;
    const ahead = (reach: number) =>
      new Vector3().fromArray(skin.position, 3 * i).addScaledVector(new Vector3().fromArray(skin.normal, 3 * i), reach);
    whole += area;
    if (ahead(FLOOR_REACH).y < 0 || pads.some((distance) => distance(ahead(PAD_REACH)) < PAD_REACH / 2))
      covered += area;
  });
  return covered >= COVERED_SHARE * whole;
}

/** A fault if no camera shows a primary muscle, unless the floor or a pad covers it. It needs no browser. */
export function checkMuscleInView(performance: Performance, figure: Figure): string[] {
  const { lit, fixedPieces } = performance;
  const { subject, main, form } = chooseDirections(performance, figure);
  const shown = shows(subject, main) || (form && shows(subject, form));
  if (shown || isCovered(subject, fixedPieces)) return [];
  const names = lit.filter(({ role }) => role === 'primary').map(({ muscleId }) => muscleId);
  return [`No view shows a primary muscle (${names.join(', ')}): change or remove the motion's view.`];
}
