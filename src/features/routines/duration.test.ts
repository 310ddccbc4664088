import { Settings } from 'luxon';

import { formatClock } from './duration';

afterEach(() => {
  Settings.defaultLocale = null;
});

test.each(['en-GB', 'ar-EG', 'fa-IR', 'bn-BD'])('formatClock uses Latin digits in device locale %s', (locale) => {
  Settings.defaultLocale = locale;
  expect(formatClock(425)).toBe('7:05');
});
