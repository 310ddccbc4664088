import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import { useAppNavigation } from '@/lib/routes';

const HIGHLIGHT_MS = 320;

/** The chosen muscle, which shows its highlight for a moment before its list opens, and stays chosen afterwards. */
export function useMuscleChoice() {
  const { navigate } = useAppNavigation();
  const [muscleId, setMuscleId] = useState<string>();
  const opening = useRef<ReturnType<typeof setTimeout>>(undefined);

  const cancelOpening = useCallback(() => clearTimeout(opening.current), []);
  useFocusEffect(useCallback(() => cancelOpening, [cancelOpening]));

  const choose = useCallback(
    (id: string, inViewAfterMs = 0) => {
      cancelOpening();
      setMuscleId(id);
      opening.current = setTimeout(() => navigate('ExerciseList', { muscleId: id }), inViewAfterMs + HIGHLIGHT_MS);
    },
    [cancelOpening, navigate],
  );

  return { muscleId, choose, cancelOpening };
}
