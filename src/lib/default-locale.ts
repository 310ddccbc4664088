import { Settings } from 'luxon';

// Keeps Latin digits on every device, and avoids the slow Intl call that resolves the system locale at start-up.
Settings.defaultLocale = 'en-GB';
