require('tsx/cjs');

const path = require('node:path');

const { version } = require('./package.json');
const { colours } = require('./src/lib/theme');

const APPLICATION_ID = 'app.sinew.guide';

/** Apple's reason codes for the system calls that React Native and Expo's modules make. */
const PRIVACY_REASONS = {
  FileTimestamp: ['C617.1', '0A2A.1', '3B52.1'],
  DiskSpace: ['E174.1', '85F4.1'],
  UserDefaults: ['CA92.1'],
  SystemBootTime: ['35F9.1'],
};

module.exports = ({ projectRoot }) => {
  const image = (name) => path.relative(projectRoot, path.join(__dirname, `src/assets/images/${name}.png`));
  return {
    name: 'Sinew',
    slug: 'sinew',
    version,
    description: 'Exercises, stretching and yoga on a 3D body, all offline.',
    platforms: ['ios', 'android', 'web'],
    orientation: 'portrait',
    userInterfaceStyle: 'dark',
    backgroundColor: colours.ground,
    icon: image('icon'),
    ios: {
      bundleIdentifier: APPLICATION_ID,
      buildNumber: '1',
      supportsTablet: true,
      requireFullScreen: true,
      config: { usesNonExemptEncryption: false },
      privacyManifests: {
        NSPrivacyTracking: false,
        NSPrivacyTrackingDomains: [],
        NSPrivacyCollectedDataTypes: [],
        NSPrivacyAccessedAPITypes: Object.entries(PRIVACY_REASONS).map(([category, reasons]) => ({
          NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
          NSPrivacyAccessedAPITypeReasons: reasons,
        })),
      },
    },
    android: {
      package: APPLICATION_ID,
      versionCode: 1,
      adaptiveIcon: {
        foregroundImage: image('adaptive-icon'),
        monochromeImage: image('adaptive-icon'),
        backgroundColor: colours.ground,
      },
      blockedPermissions: ['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW'].map(
        (name) => `android.permission.${name}`,
      ),
    },
    web: { favicon: image('favicon'), lang: 'en-GB', themeColor: colours.ground },
    plugins: [
      ['expo-splash-screen', { image: image('logo'), imageWidth: 132, backgroundColor: colours.ground }],
      ['expo-audio', { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
    ],
  };
};
