import type { Media } from '@/data/media-types';
import type { BreathPhase, Catalogue, RoutineItem, Stretch } from '@/data/schema';

export type MovementRef = Pick<RoutineItem, 'refType' | 'refId'>;

/** The content that routines refer to. */
export interface MovementLibrary extends Pick<Catalogue, 'stretches' | 'poses' | 'breathing'> {
  media: Record<string, Media>;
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
  media?: Media;
}

const BREATHING_BLANKS = { sided: false, sideNote: null, props: [], muscleIds: [], secondaryMuscleIds: [] };

function findEntry(library: MovementLibrary, { refType, refId }: MovementRef) {
  const isWanted = ({ id }: { id: string }) => id === refId;
  if (refType === 'stretch') return library.stretches.find(isWanted);
  if (refType === 'pose') {
    const pose = library.poses.find(isWanted);
    return pose && { ...pose, name: pose.englishName, tips: [`Easier: ${pose.easierOption}`] };
  }
  const breathing = library.breathing.find(isWanted);
  return breathing && { ...breathing, ...BREATHING_BLANKS, tips: [] };
}

export function findMovement(library: MovementLibrary, ref: MovementRef): Movement {
  const entry = findEntry(library, ref);
  if (!entry) throw new Error(`The catalogue has no ${ref.refType} "${ref.refId}".`);
  return { ...entry, refType: ref.refType, media: library.media[entry.videoAsset] };
}

export const toMs = (seconds: number) => Math.round(seconds * 1000);

/** How long the figure takes to get into the position. */
export const entryMs = ({ media }: Movement) => (media?.kind === 'hold' ? toMs(media.entry.durationSec) : 0);

/** How long it takes to come out of a position that is risky to rush; 0 for any other. */
export const exitMs = ({ media }: Movement) => (media?.kind === 'hold' ? toMs(media.exit?.durationSec ?? 0) : 0);

/** One round of a breathing exercise; 0 for any other movement. */
export const roundMs = ({ phases = [] }: Movement) => phases.reduce((sum, phase) => sum + toMs(phase.seconds), 0);
