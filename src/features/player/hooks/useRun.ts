import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Run } from '../run';
import type { SessionStore } from '../session-store';

/** Part of the run. The component renders only when that part changes. */
export function useRun<Part>(store: SessionStore, select: (run: Run) => Part): Part {
  return useStore(
    store,
    useShallow((session) => select(session.run)),
  );
}
