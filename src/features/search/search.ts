import MiniSearch, { type Query } from 'minisearch';

import type { Entry } from './entries';
import { swapsOf, termsOf, wordsOf } from './words';

/** An entry, with whichever of its names was found. */
export type Match = Entry & { matchedName: string };

const FIELDS = ['name', 'spellings', 'about'];
const MOST_CHARACTERS = 200;
const MOST_WORDS = 8;
const FILLER = new Set(['a', 'an', 'and', 'do', 'for', 'how', 'in', 'my', 'of', 'on', 'the', 'to', 'with', 'workout']);

const unique = (terms: string[]) => [...new Set(terms)].join(' ');
const termsIn = (text: string) => wordsOf(text).flatMap(termsOf);
const asOneWord = (words: string[]) => termsOf(words.join('')).join('');

/** Ways of writing a whole name that ignore its spaces, or else the order of its words. */
const signaturesOf = (words: string[]) => [asOneWord(words), words.flatMap(termsOf).sort().join('')];

/** Each name is a document of its own, so that a short name scores as well as it would alone. */
function documentsOf(entry: Entry) {
  return [...new Set([entry.name, ...entry.otherNames])].map((matchedName) => {
    const words = wordsOf(matchedName);
    const pairs = words.slice(1).map((word, index) => asOneWord([words[index], word]));
    const about = matchedName === entry.name ? [...entry.facts, ...entry.muscleNames] : entry.facts;
    return {
      match: { ...entry, matchedName },
      signatures: signaturesOf(words),
      // An entry's own name counts for more than its others, and a muscle leads on to everything that works it.
      weight: (matchedName === entry.name ? 2 : 1) * (entry.kind === 'muscle' ? 4 : 1),
      name: unique(words.flatMap(termsOf)),
      spellings: unique([...words, ...pairs, asOneWord(words)]),
      about: unique(termsIn(about.join(' '))),
    };
  });
}

/** Removes filler words, except a short last one, which may be the start of a longer word. */
function removeFiller(words: string[]): string[] {
  const meaningful = words.filter(
    (word, index) => !FILLER.has(word) || (index === words.length - 1 && word.length < 4),
  );
  return meaningful.length > 0 ? meaningful : words;
}

/** The words as typed, then with each space in turn closed up: "dead lift" is also "deadlift". */
function readingsOf(words: string[]): string[][] {
  const closedUp = words
    .slice(1)
    .map((word, index) => [...words.slice(0, index), words[index] + word, ...words.slice(index + 2)]);
  return [words, ...closedUp].map(removeFiller);
}

/** A word matches what it means, or the start of a longer word. One letter is a prefix only in the name field. */
const asTyped = (word: string): Query => ({
  combineWith: 'OR',
  queries: [
    { combineWith: 'AND', queries: termsOf(word) },
    { prefix: true, fields: word.length === 1 ? ['name'] : FIELDS, queries: [word] },
  ],
});

const mistyped = (word: string): Query => ({
  combineWith: 'OR',
  queries: [
    asTyped(word),
    { fuzzy: (term) => term.length > 2 && 1, queries: [unique([word, asOneWord([word])])] },
    unique(swapsOf(word).map((swapped) => asOneWord([swapped]))),
  ],
});

/** Indexes some entries and gives the function that searches them, best match first. */
export function createSearch(entries: readonly Entry[]): (text: string) => Match[] {
  const documents = entries.flatMap(documentsOf).map((document, id) => ({ ...document, id }));
  const index = new MiniSearch({
    fields: FIELDS,
    tokenize: (terms) => terms.split(' '),
    searchOptions: {
      boost: { name: 4, spellings: 0.5, about: 1 },
      boostDocument: (id: number) => documents[id].weight,
    },
  });
  index.addAll(documents);

  function find(words: string[], queryFor: (word: string) => Query) {
    const queries = readingsOf(words).map((reading): Query => ({ combineWith: 'AND', queries: reading.map(queryFor) }));
    return index.search({ combineWith: 'OR', queries });
  }

  return (text) => {
    const words = wordsOf(text.trimStart().slice(0, MOST_CHARACTERS)).slice(0, MOST_WORDS);
    if (words.length === 0) return [];

    // Typos are forgiven only when nothing is spelt that way, so that "back" does not find "hack squat".
    const spelt = find(words, asTyped);
    const found = spelt.length > 0 ? spelt : find(words, mistyped);

    const typed = signaturesOf(words);
    // The very name comes first, then a name of which every word was found. Within a rank, the score decides.
    const ranked = found.map(({ id, terms }) => {
      const { match, signatures, name } = documents[id];
      if (signatures.some((signature) => typed.includes(signature))) {
        return { match, rank: match.matchedName === match.name ? 0 : 1 };
      }
      const complete = match.matchedName === match.name && name.split(' ').every((term) => terms.includes(term));
      return { match, rank: complete ? 2 : 3 };
    });

    const best = new Map<string, Match>();
    for (const { match } of ranked.sort((a, b) => a.rank - b.rank)) {
      if (!best.has(match.id)) best.set(match.id, match);
    }
    return [...best.values()];
  };
}
