/** Gym shorthand, and spellings that one slip does not explain, as the catalogue's own words. */
const SAME_AS = new Map(
  Object.entries({
    bb: 'barbell',
    bw: 'bodyweight',
    db: 'dumbbell',
    ohp: 'overhead press',
    rdl: 'romanian deadlift',
    bss: 'bulgarian split squat',
    cgbp: 'close grip bench press',
    calve: 'calf',
    flye: 'fly',
    i: 'one',
    ii: 'two',
    iii: 'three',
    1: 'one',
    2: 'two',
    3: 'three',
  }),
);

/** The words of some text as they are spelt, without case, accents or punctuation. */
export function wordsOf(text: string): string[] {
  const plain = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’‘`]/g, '');
  return plain.match(/[a-z]+|\d+/g) ?? [];
}

function singular(word: string): string {
  if (word.length < 3 || word.endsWith('ss')) return word;
  return word
    .replace(/(..)ies$/, '$1y')
    .replace(/s$/, '')
    .replace(/(ss|ch|sh|x)e$/, '$1');
}

/** What a word means, as one or more terms that are the same however it was put. */
export function termsOf(word: string): string[] {
  const one = singular(word);
  return (SAME_AS.get(one) ?? one).split(' ');
}

/** A word with each pair of neighbouring letters swapped: one slip of the thumbs, but two edits to a fuzzy search. */
export function swapsOf(word: string): string[] {
  return Array.from(
    word.slice(1),
    (letter, index) => word.slice(0, index) + letter + word[index] + word.slice(index + 2),
  );
}
