/** The entries to show before anything is typed. The first keystroke reuses their rows, which is faster than new ones. */
export const STARTER_IDS = [
  'exercise/bench-press',
  'exercise/back-squat',
  'exercise/deadlift',
  'exercise/pull-up',
  'exercise/push-up',
  'pose/downward-dog',
  'pose/pigeon',
  'routine/morning-wake-up',
  'routine/sleep',
  'routine/sun-salutation',
];

/** Searches to offer when nothing is found. */
export const SUGGESTIONS = {
  'In the gym': ['Bench press', 'Squat', 'Deadlift', 'Pull-up', 'Dumbbell row', 'Curl'],
  'By muscle': ['Chest', 'Shoulders', 'Abs', 'Lower back', 'Glutes', 'Hamstrings'],
  'On the mat': ['Morning', 'Sleep', 'Hip stretch', 'Sun salutation', 'Warrior', 'Breathing'],
};
