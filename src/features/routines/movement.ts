import type { Media } from '@/data/media-types';
import type { BreathPhase, RoutineItem, Stretch } from '@/data/schema';
import type { movementFor } from '@/db/content';

type MovementRef = Pick<RoutineItem, 'refType' | 'refId'>;

/** The content that routines refer to. */
export interface MovementLibrary {
  movementFor: typeof movementFor;
  mediaFor: (videoAsset: string) => Media;
}

/** A stretch, a pose or a breathing exercise, in the one shape that a routine needs. */
export interface Movement extends Pick<
  Stretch,
  'id' | 'name' | 'sided' | 'sideNote' | 'safetyNote' | 'props' | 'muscleIds' | 'secondaryMuscleIds' | 'steps' | 'tips'
> {
  refType: RoutineItem['refType'];
  sanskritName?: string;
  stepsOut?: string[];
  phases?: BreathPhase[];
  media: Media;
}

const BREATHING_BLANKS = { sided: false, sideNote: null, props: [], muscleIds: [], secondaryMuscleIds: [] };

export function findMovement(library: MovementLibrary, ref: MovementRef): Movement {
  const entry = library.movementFor(ref);
  const media = library.mediaFor(entry.videoAsset);
  if (entry.refType === 'stretch') return { ...entry, media };
  if (entry.refType === 'pose') return { ...entry, media, tips: [`Easier: ${entry.easierOption}`] };
  return { ...entry, ...BREATHING_BLANKS, media, tips: [] };
}

export const toMs = (seconds: number) => Math.round(seconds * 1000);

/** How long the figure takes to get into the position. */
export const entryMs = ({ media }: Movement) => (media.kind === 'hold' ? toMs(media.entry.durationSec) : 0);

/** How long it takes to come out of a position that is risky to rush; 0 for any other. */
export const exitMs = ({ media }: Movement) => (media.kind === 'hold' ? toMs(media.exit?.durationSec ?? 0) : 0);

/** One round of a breathing exercise; 0 for any other movement. */
export const roundMs = ({ phases = [] }: Movement) => phases.reduce((sum, phase) => sum + toMs(phase.seconds), 0);
