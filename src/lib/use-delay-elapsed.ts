import { useEffect, useState } from 'react';

/** Returns false until `delayMs` after the component mounts. */
export function useDelayElapsed(delayMs: number) {
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasElapsed(true), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs]);
  return hasElapsed;
}
