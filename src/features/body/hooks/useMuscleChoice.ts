import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

const HIGHLIGHT_MS = 320;

/** The chosen muscle, which shows its highlight for a moment before `onOpen` is called, and stays chosen afterwards. */
export function useMuscleChoice(onOpen: (muscleId: string) => void) {
  const [muscleId, setMuscleId] = useState<string>();
  const opening = useRef<ReturnType<typeof setTimeout>>(undefined);

  const cancelOpening = useCallback(() => clearTimeout(opening.current), []);
  useFocusEffect(useCallback(() => cancelOpening, [cancelOpening]));

  function choose(id: string, inViewAfterMs = 0) {
    cancelOpening();
    setMuscleId(id);
    opening.current = setTimeout(() => onOpen(id), inViewAfterMs + HIGHLIGHT_MS);
  }

  return { muscleId, choose, cancelOpening };
}
