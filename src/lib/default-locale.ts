import { Settings } from 'luxon';

// Avoids the slow Intl call that resolves the system locale at start-up.
Settings.defaultLocale = 'en-GB';
