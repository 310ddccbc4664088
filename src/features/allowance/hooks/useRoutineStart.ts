import { useEffect, useRef, useState } from 'react';

import { useServices } from '@/services/context';

import { watchRewardedAd } from '../rewarded-ad';
import { claimRoutine, grantAdUnlock } from '../stored-allowance';

export type UnlockStatus = 'offered' | 'waiting' | 'closed' | 'unavailable';

/** The way from Start to Player: straight there, or by the unlock sheet, which is open while it has a status. */
export function useRoutineStart(routineId: string, onStart: () => void) {
  const { ads } = useServices();
  const [status, setStatus] = useState<UnlockStatus>();
  const attempt = useRef<AbortController>(null);
  useEffect(() => () => attempt.current?.abort(), []);

  function start() {
    const isOpen = claimRoutine(routineId);
    setStatus(isOpen ? undefined : 'offered');
    if (isOpen) onStart();
  }

  function dismiss() {
    attempt.current?.abort();
    attempt.current = null;
    setStatus(undefined);
  }

  async function watchAd() {
    if (attempt.current) return;
    // Midnight may have passed while the sheet was open.
    if (claimRoutine(routineId)) return start();

    attempt.current = new AbortController();
    const { signal } = attempt.current;
    setStatus('waiting');
    const result = await watchRewardedAd(ads, signal);
    if (result === 'rewarded') grantAdUnlock(routineId);
    if (signal.aborted) return;

    attempt.current = null;
    if (result === 'rewarded') start();
    else setStatus(result);
  }

  return { status, start, watchAd, dismiss };
}
