import type { Figure } from '../figure/figure';
import { bodyView } from '../rig/body-view';
import { mix } from '../rig/maths';
import { SIDES } from '../rig/skeleton';
import { skinSamplesOf } from '../solver/skin-samples';
import { breathedIn } from './breathed-in';
import { MotionError, type Key } from './language';
import type { Movement } from './library';
import { matUnder } from './mat-under';
import { pathThrough } from './path';
import type { LitMuscle, Performance } from './performance';
import { Scene } from './scene';
import { scriptOf } from './script';
import { solveKeys } from './solve-keys';
import { timelineOf } from './timeline';

function litMuscles({ primary, secondary, sided, motion: { lit } }: Movement): LitMuscle[] {
  const all = [...primary, ...secondary];
  const stray = typeof lit === 'object' && Object.keys(lit).find((muscleId) => !all.includes(muscleId));
  if (stray) throw new MotionError(`"lit" names ${stray}, which the catalogue does not list for it`);
  return all.map((muscleId) => {
    const side = (typeof lit === 'object' ? lit[muscleId] : lit) ?? (sided ? 'L' : 'both');
    return {
      muscleId,
      role: primary.includes(muscleId) ? 'primary' : 'secondary',
      sides: side === 'both' ? SIDES : [side],
    };
  });
}

/** Effort rises from the first key to the last unless a key says otherwise. */
const withEffort = (keys: readonly Key[]) => keys.map((key, i) => ({ effort: i / (keys.length - 1), ...key }));

function performanceOf(movement: Movement, figure: Figure): Performance {
  const { motion, timing } = movement;
  const isCycle = motion.cycle || timing.kind === 'breathing';
  const rushed = !isCycle && [motion.keys[0], motion.keys.at(-1)].find((key) => key?.through);
  if (rushed) throw new MotionError('the figure must stop at the first and last keys', rushed);
  if (motion.braced && timing.kind !== 'repetition') throw new MotionError('only an exercise can be braced');

  const scene = new Scene(motion, skinSamplesOf(figure));
  const written = solveKeys(scene, scriptOf({ ...motion, keys: withEffort(motion.keys) }));
  const { clips, cues = [] } = timelineOf(motion, timing);
  const keys = timing.kind === 'hold' ? [...written, breathedIn(scene, written)] : written;
  const path = pathThrough(scene, keys);
  const keyViews = written.map(({ body }) => bodyView(body.bones));
  const efforts = written.map(({ key }) => key.effort ?? 0);

  function solveFrame(moment: number) {
    const { body, misses, from, to, progress } = path(moment);
    const blend = (value: (key: Key) => number | undefined) => mix(value(from.key) ?? 0, value(to.key) ?? 0, progress);
    const stance = {
      bones: body.bones,
      chest: blend((key) => key.breath?.chest),
      belly: blend((key) => key.breath?.belly),
    };
    const moving = scene.movingPieces(body, keyViews);
    return {
      frame: { stance, effort: blend((key) => key.effort), pieces: moving.pieces },
      misses: () => [...misses, ...moving.misses()],
    };
  }
  const solved = new Map<number, ReturnType<typeof solveFrame>>();
  function solvedAt(moment: number) {
    const result = solved.get(moment) ?? solveFrame(moment);
    solved.set(moment, result);
    return result;
  }

  const needsMat = (movement.mat || motion.mat) && !scene.props.some(({ name }) => name === 'mat');
  const mat = needsMat ? matUnder(written.map(({ body }) => body)).fixed : [];
  return {
    kind: timing.kind === 'breathing' ? 'loop' : timing.kind,
    clips,
    cues,
    keys: written.map(({ key, body, misses }, moment) => ({ name: key.name, moment, body, misses })),
    peak: efforts.indexOf(Math.max(...efforts)),
    lit: litMuscles(movement),
    eyesClosed: motion.eyesClosed,
    views: { main: motion.view, form: motion.formView },
    fixedPieces: [...mat, ...scene.props.flatMap(({ fixed }) => fixed)],
    frameAt: (moment) => solvedAt(moment).frame,
    missesAt: (moment) => solvedAt(moment).misses(),
  };
}

/** Solves a movement's keys. A mistake in its motion throws an error that names the movement, the key and the cause. */
export function perform(movement: Movement, figure: Figure): Performance {
  try {
    return performanceOf(movement, figure);
  } catch (error) {
    throw error instanceof MotionError ? new Error(`${movement.asset}: ${error.message}`) : error;
  }
}
