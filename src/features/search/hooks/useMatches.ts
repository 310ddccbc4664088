import { useEffect, useMemo } from 'react';

import { listEntries } from '../entries';
import { createSearch, type Match } from '../search';
import { STARTER_IDS } from '../suggestions';

const ENTRIES = listEntries();

let search: ReturnType<typeof createSearch> | undefined;

const catalogueSearch = () => (search ??= createSearch(ENTRIES));

const STARTER_MATCHES: Match[] = ENTRIES.filter(({ id }) => STARTER_IDS.includes(id)).map((entry) => ({
  ...entry,
  matchedName: entry.name,
}));

/** What matches some text. The index is built just after Search first opens, so start-up does not pay for it. */
export function useMatches(text: string): Match[] {
  useEffect(() => {
    const building = setTimeout(catalogueSearch);
    return () => clearTimeout(building);
  }, []);
  return useMemo(() => (text === '' ? STARTER_MATCHES : catalogueSearch()(text)), [text]);
}
