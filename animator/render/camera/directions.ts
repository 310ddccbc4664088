import { greatest } from 'd3-array';
import { Box3, Vector3 } from 'three';
import type { Figure } from '../../figure/figure';
import type { Performance, View } from '../../motion/performance';
import { bodyView } from '../../rig/body-view';
import { clamp, degrees, mix, radians, smoothstep } from '../../rig/maths';
import { samplesOn, type Framing } from './action';
import { axesOf, type Direction } from './camera';
import { closeUpOf } from './close-up';
import { readPosture, shareAcross, travelOf } from './posture';
import { samplesOf } from './samples';
import { look, subjectOf, type Subject } from './sight';

const AROUND = Array.from({ length: 24 }, (_, i) => 180 - 15 * i);
const ABOVE = [8, 18, 30, 42];

/** What each kind of clip is for. */
const PURPOSES = {
  muscle: { muscle: 1.2, movement: 0.5, limbs: 0.4, bends: 0.15, skin: 0.15, front: 0.1 },
  form: { muscle: 0.1, movement: 0.8, limbs: 0.9, bends: 0.75, skin: 0.35, front: 0.15 },
  both: { muscle: 0.4, movement: 0.5, limbs: 0.8, bends: 0.55, skin: 0.4, front: 0.17 },
};
const THREE_QUARTER_BONUS = 0.09;
/** A sided movement shows its left, and an even one might as well match. */
const LEFT_BONUS = 0.025;
const CROTCH_COST = 1.2;
const CROWN_COST = 0.6;
const HIDDEN_COST = 10;
const NO_MUSCLE_COST = 0.4;
const SAME_VIEW_COST = 3;

/** Square centimetres of primary muscle that count as showing it. */
export function enoughMuscle({ primary, glimpses }: Subject) {
  const area = glimpses[0].skin.area.reduce((sum, patch, i) => (primary[i] ? sum + patch : sum), 0);
  return Math.min(0.08 * area, 60);
}

/** A figure that is low, or lies on its back, is best seen from higher up. */
function naturalHeight({ glimpses: [{ skin, frame }] }: Subject) {
  const { y } = new Box3().setFromArray(skin.position).getSize(new Vector3());
  const chest = bodyView(frame.stance.bones).direction('chest1', [0, 0, 1]);
  return mix(8, 24, Math.max(smoothstep(120, 35, y), smoothstep(0.5, 1, chest.y)));
}

/** Scores every direction that a view leaves open. */
function rate(subject: Subject, view: View, purpose: keyof typeof PURPOSES) {
  const height = naturalHeight(subject);
  const heights = view.above === undefined ? ABOVE.filter((above) => Math.abs(above - height) <= 22) : [view.above];
  const candidates = (view.around === undefined ? AROUND : [view.around]).flatMap((around) =>
    heights.map((above) => ({ around, above })),
  );
  const { glimpses, samples, primary } = subject;
  const focused = samplesOn(samples, view.focus);
  const counted = focused.map((isFocused, i) => isFocused || primary[i]);
  const travel = travelOf(glimpses, focused);
  const postures = glimpses.map(({ frame }) => readPosture(frame.stance, view.focus));
  const mean = <Key extends string>(readings: Record<Key, number>[], key: Key) =>
    readings.reduce((sum, reading, i) => sum + reading[key] * glimpses[i].weight, 0);

  const sights = candidates.map((direction) => look(subject, direction, counted));
  const most = (key: 'muscle' | 'skin') => Math.max(1, ...sights.map((sight) => mean(sight, key)));
  const [mostMuscle, mostSkin] = [most('muscle'), most('skin')];
  const needed = purpose === 'form' ? 0 : enoughMuscle(subject);
  const worth = PURPOSES[purpose];

  return candidates.map((direction, i) => {
    const { back } = axesOf(direction);
    const sight = sights[i];
    const posture = postures.map((read) => read(back));
    const around = radians(direction.around);
    const merit =
      (worth.muscle * mean(sight, 'muscle')) / mostMuscle +
      (worth.skin * mean(sight, 'skin')) / mostSkin +
      worth.movement * shareAcross(travel, back) +
      worth.limbs * mean(posture, 'limbs') +
      worth.bends * mean(posture, 'bends') +
      worth.front * mean(posture, 'front') +
      THREE_QUARTER_BONUS * Math.abs(Math.sin(2 * around)) +
      LEFT_BONUS * Math.sin(around);
    const cost =
      ((direction.above - height) / 35) ** 2 +
      CROTCH_COST * mix(mean(posture, 'crotch'), Math.max(...posture.map(({ crotch }) => crotch)), 0.5) +
      HIDDEN_COST * Math.max(...sight.map(({ hidden, skin }) => hidden / (hidden + skin + 1))) ** 1.5 +
      (sight.some(({ muscle }) => muscle >= needed) ? 0 : NO_MUSCLE_COST) +
      CROWN_COST * mean(posture, 'crown');
    return { angle: { ...view, ...direction }, score: merit - cost };
  });
}

const best = <Rated extends { score: number }>(options: Rated[]) => greatest(options, ({ score }) => score)!;
const apart = (one: number, other: number) => degrees(Math.acos(Math.cos(radians(one - other))));

/** 0 for clearly different views. An even movement looks the same from its left and its right, so those are alike too. */
function likeness(one: Direction, other: Direction) {
  return clamp(Math.max(1 - apart(one.around, other.around) / 45, 1 - apart(one.around, -other.around) / 30));
}

/** Where a camera looks from, and what it frames. */
export type Angle = Framing & Direction;

export interface Directions {
  main: Angle;
  /** Only a repetition has one. */
  form?: Angle;
}

function choose({ kind, views }: Performance, subject: Subject): Directions {
  if (kind !== 'repetition') return { main: best(rate(subject, views.main ?? {}, 'both')).angle };
  const forms = rate(subject, views.form ?? {}, 'form');
  const pairs = rate(
    subject,
    views.main?.focus ? views.main : { ...views.main, ...closeUpOf(subject) },
    'muscle',
  ).flatMap((main) =>
    forms.map((form) => ({
      main: main.angle,
      form: form.angle,
      score: main.score + form.score - SAME_VIEW_COST * likeness(main.angle, form.angle),
    })),
  );
  const { main, form } = best(pairs);
  return { main, form };
}

/** The clearest view that is well away from all of `taken`. */
export function anotherSide(subject: Subject, taken: readonly Direction[]): Direction {
  const options = rate(subject, { above: 20 }, 'form');
  return best(
    options.map(({ angle, score }) => ({
      angle,
      score:
        score -
        SAME_VIEW_COST *
          Math.max(...taken.map((real) => likeness(angle, real) + Number(apart(angle.around, real.around) < 70))),
    })),
  ).angle;
}

const chosen = new WeakMap<Performance, Directions & { subject: Subject }>();

/** Where to look from, measured once for each performance. */
export function chooseDirections(performance: Performance, figure: Figure) {
  if (!chosen.has(performance)) {
    const subject = subjectOf(performance, samplesOf(figure));
    chosen.set(performance, { subject, ...choose(performance, subject) });
  }
  return chosen.get(performance)!;
}
