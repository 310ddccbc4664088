// Pairs each movement of the catalogue with its motion, which is the file motions/<videoAsset>.ts.
import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { catalogue } from '../../src/data/catalogue';
import type { Stretch, YogaPose } from '../../src/data/schema';
import type { Motion } from './language';
import type { Timing } from './timeline';

/** What the catalogue says of a movement, as far as its picture depends on it. */
interface Brief {
  timing: Timing;
  primary: readonly string[];
  secondary: readonly string[];
  sided?: boolean;
  mat?: boolean;
}

export interface Movement extends Brief {
  asset: string;
  title: string;
  motion: Motion;
  /** Changes when the motion or the brief does. */
  fingerprint: string;
}

type Listing = [asset: string, { title: string; brief: Brief }];

const musclesOf = (exerciseId: string, role: string) =>
  catalogue.exerciseMuscles
    .filter((row) => row.exerciseId === exerciseId && row.role === role)
    .map((row) => row.muscleId);

function timedBrief({ muscleIds, secondaryMuscleIds, sided, props }: Stretch | YogaPose, kind: 'hold' | 'loop'): Brief {
  return { timing: { kind }, primary: muscleIds, secondary: secondaryMuscleIds, sided, mat: props.includes('mat') };
}

const unlitBrief = (timing: Timing): Brief => ({ timing, primary: [], secondary: [], mat: true });
const listing = (asset: string, title: string, brief: Brief): Listing => [asset, { title, brief }];

const LISTINGS = new Map([
  ...catalogue.exercises.map(({ id, name, videoAsset, durationSec }) =>
    listing(videoAsset, name, {
      timing: { kind: 'repetition', seconds: durationSec },
      primary: musclesOf(id, 'primary'),
      secondary: musclesOf(id, 'secondary'),
    }),
  ),
  ...catalogue.stretches.map((stretch) =>
    listing(stretch.videoAsset, stretch.name, timedBrief(stretch, stretch.style === 'held' ? 'hold' : 'loop')),
  ),
  ...catalogue.poses.map((pose) => listing(pose.videoAsset, pose.englishName, timedBrief(pose, 'hold'))),
  ...catalogue.breathing.map(({ name, videoAsset, phases }) =>
    listing(videoAsset, name, unlitBrief({ kind: 'breathing', phases })),
  ),
  ...catalogue.routines.flatMap(({ title, continuousVideoAsset: asset, items }) =>
    asset ? [listing(asset, title, unlitBrief({ kind: 'flow', items }))] : [],
  ),
]);

export const ASSETS = [...LISTINGS.keys()];

const motionFile = (asset: string) => new URL(`../motions/${asset}.ts`, import.meta.url);

export const hasMotion = (asset: string) => existsSync(motionFile(asset));

/** A prop counts by its name and settings, so that restyling it stales nothing until the look version is raised. */
function essence(_: string, value: unknown) {
  if (typeof value === 'number') return Number(value.toFixed(3));
  return value instanceof Object && 'settings' in value && 'name' in value ? [value.name, value.settings] : value;
}

export async function loadMovement(asset: string): Promise<Movement> {
  const listed = LISTINGS.get(asset);
  if (!listed) throw new Error(`${asset} is not in the catalogue`);
  const { motion } = (await import(motionFile(asset).href)) as { motion?: Motion };
  if (!motion) throw new Error(`${asset}: its file must export "motion"`);
  const fingerprint = createHash('sha256')
    .update(JSON.stringify([listed.brief, motion], essence))
    .digest('hex');
  return { asset, title: listed.title, ...listed.brief, motion, fingerprint };
}
