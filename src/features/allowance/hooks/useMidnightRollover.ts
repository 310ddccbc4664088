import { DateTime } from 'luxon';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { rollOver } from '../stored-allowance';

/** Keeps the stored allowance on today's date: at launch, on coming to the front, and as each minute turns. */
export function useMidnightRollover() {
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function check() {
      rollOver();
      clearTimeout(timer);
      timer = setTimeout(check, DateTime.now().endOf('minute').diffNow().toMillis() + 1);
    }
    check();
    const subscription = AppState.addEventListener('change', check);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, []);
}
