/** Searches to offer before anything is typed, and when nothing is found. */
export const SUGGESTIONS = {
  'In the gym': ['Bench press', 'Squat', 'Deadlift', 'Pull-up', 'Dumbbell row', 'Curl'],
  'By muscle': ['Chest', 'Shoulders', 'Abs', 'Lower back', 'Glutes', 'Hamstrings'],
  'On the mat': ['Morning', 'Sleep', 'Hip stretch', 'Sun salutation', 'Warrior', 'Breathing'],
};
