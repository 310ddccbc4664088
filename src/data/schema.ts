import * as v from 'valibot';

export const EQUIPMENT = ['barbell', 'dumbbell', 'machine', 'cable', 'bodyweight'] as const;
export const LEVELS = ['beginner', 'intermediate', 'advanced'] as const;
export const PROPS = ['mat', 'wall', 'doorway', 'chair', 'strap', 'block', 'blanket'] as const;
const SIDES = ['left', 'right'] as const;

const id = v.pipe(v.string(), v.regex(/^[a-z0-9]+(-[a-z0-9]+)*$/));
const text = v.pipe(v.string(), v.nonEmpty());
const texts = (least: number, most: number) => v.pipe(v.array(text), v.minLength(least), v.maxLength(most));
const seconds = v.pipe(v.number(), v.minValue(0));

const muscle = v.object({
  id,
  name: text,
  otherNames: v.array(text),
  parentId: v.nullable(id),
  region: v.picklist(['front', 'back', 'both']),
  maskColor: v.pipe(v.string(), v.hexColor()),
});

/** What every movement has. `videoAsset` is its key in the media index. */
const movement = { id, otherNames: v.array(text), videoAsset: text };

const exercise = v.object({
  ...movement,
  name: text,
  equipment: v.picklist(EQUIPMENT),
  /** What it needs besides its equipment, such as a bench. */
  alsoNeeds: v.array(text),
  level: v.picklist(LEVELS),
  steps: texts(3, 6),
  mistakes: v.pipe(v.array(v.object({ fault: text, cure: text })), v.length(2)),
  breathing: text,
  /** One repetition, which is the length of its clips. */
  durationSec: seconds,
});

const exerciseMuscle = v.object({ exerciseId: id, muscleId: id, role: v.picklist(['primary', 'secondary']) });

/** What stretches and poses share. */
const timedMovement = {
  ...movement,
  muscleIds: v.array(id),
  secondaryMuscleIds: v.array(id),
  sided: v.boolean(),
  /** For a sided movement, what "Left" means, with `{side}` for the word: "Your {side} leg is in front". */
  sideNote: v.nullable(text),
  defaultSec: seconds,
  position: v.picklist(['standing', 'chair', 'kneeling', 'seated', 'lying']),
  props: v.array(v.picklist(PROPS)),
  safetyNote: v.nullable(text),
};

const stretch = v.object({
  ...timedMovement,
  name: text,
  style: v.picklist(['held', 'moving']),
  steps: texts(2, 5),
  tips: texts(2, 4),
});

const pose = v.object({
  ...timedMovement,
  sanskritName: text,
  englishName: text,
  level: v.picklist(LEVELS),
  steps: texts(2, 6),
  stepsOut: texts(1, 3),
  easierOption: text,
});

const breathPhase = v.object({
  /** `pulse` is a run of `count` quick, sharp breaths out. */
  kind: v.picklist(['inhale', 'hold', 'exhale', 'pulse', 'rest']),
  label: text,
  seconds,
  count: v.optional(v.number()),
});

const breathing = v.object({
  ...movement,
  name: text,
  sanskritName: text,
  steps: texts(3, 6),
  paceInhaleSec: seconds,
  paceHoldSec: seconds,
  paceExhaleSec: seconds,
  /** One cycle, which is the length of its clip. */
  phases: v.pipe(v.array(breathPhase), v.nonEmpty()),
  defaultSec: seconds,
  safetyNote: v.nullable(text),
});

const routineItem = v.object({
  refType: v.picklist(['stretch', 'pose', 'breathing']),
  refId: id,
  seconds,
  /** Plays only this side of a sided movement, so that a sequence can run on the left and then on the right. */
  side: v.optional(v.picklist(SIDES)),
});

const routine = v.object({
  id,
  kind: v.picklist(['stretch', 'yogaFlow', 'breathing']),
  title: text,
  otherNames: v.array(text),
  purpose: text,
  level: v.picklist(LEVELS),
  /** The item whose picture is its cover. */
  coverRefId: id,
  safetyNote: v.nullable(text),
  continuous: v.boolean(),
  continuousVideoAsset: v.nullable(text),
  items: v.pipe(v.array(routineItem), v.nonEmpty()),
});

const bodyFrame = v.object({
  angleDeg: v.number(),
  side: v.picklist(['front', 'back']),
  imageAsset: text,
  maskAsset: text,
});

export const catalogueSchema = v.object({
  muscles: v.array(muscle),
  exercises: v.array(exercise),
  exerciseMuscles: v.array(exerciseMuscle),
  stretches: v.array(stretch),
  poses: v.array(pose),
  breathing: v.array(breathing),
  routines: v.array(routine),
  bodyFrames: v.array(bodyFrame),
});

export type Catalogue = v.InferOutput<typeof catalogueSchema>;
export type Muscle = v.InferOutput<typeof muscle>;
export type Exercise = v.InferOutput<typeof exercise>;
export type ExerciseMuscle = v.InferOutput<typeof exerciseMuscle>;
export type Stretch = v.InferOutput<typeof stretch>;
export type YogaPose = v.InferOutput<typeof pose>;
export type BreathPhase = v.InferOutput<typeof breathPhase>;
export type Breathing = v.InferOutput<typeof breathing>;
export type RoutineItem = v.InferOutput<typeof routineItem>;
export type Routine = v.InferOutput<typeof routine>;
export type BodyFrame = v.InferOutput<typeof bodyFrame>;
export type Equipment = (typeof EQUIPMENT)[number];
export type Level = (typeof LEVELS)[number];
export type Side = (typeof SIDES)[number];
