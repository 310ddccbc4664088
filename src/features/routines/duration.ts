/** Minutes and seconds, such as "7:05". It avoids luxon, whose `Intl.NumberFormat` calls go through JNI on Android. */
export function formatClock(seconds: number): string {
  const totalSec = Math.round(seconds);
  return `${Math.floor(totalSec / 60)}:${String(totalSec % 60).padStart(2, '0')}`;
}
