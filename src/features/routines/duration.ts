import { Duration } from 'luxon';

/** Minutes and seconds, such as "7:05". */
export function formatClock(seconds: number): string {
  return Duration.fromObject({ seconds: Math.round(seconds) }).toFormat('m:ss');
}
