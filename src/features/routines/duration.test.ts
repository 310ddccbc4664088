import '@/lib/default-locale';

import { Settings } from 'luxon';

import { formatClock } from './duration';

afterEach(() => {
  jest.restoreAllMocks();
  Settings.resetCaches();
});

test.each(['en-GB', 'ar-EG', 'fa-IR', 'bn-BD'])('formatClock uses Latin digits in device locale %s', (locale) => {
  jest.spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions').mockReturnValue({ locale });
  expect(formatClock(425)).toBe('7:05');
});
