import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

import { dependencies } from '../package.json';
import licences from '../src/assets/licences.json';

/** Android grants these at install, without asking the user. */
const INSTALL_TIME = ['INTERNET', 'ACCESS_NETWORK_STATE', 'VIBRATE', 'MODIFY_AUDIO_SETTINGS'].map(
  (name) => `android.permission.${name}`,
);

const config = JSON.parse(
  execFileSync(process.execPath, ['node_modules/expo/bin/cli', 'config', '--type', 'introspect', '--json']),
);
const { android, ios } = config._internal.modResults;

const installedPackages = Object.keys(JSON.parse(readFileSync('package-lock.json', 'utf8')).packages).filter((folder) =>
  folder.startsWith('node_modules/'),
);
const libraryFiles = (file) =>
  installedPackages
    .map((folder) => `${folder}/${file}`)
    .filter(existsSync)
    .map((found) => readFileSync(found, 'utf8'))
    .join('\n');
const captures = (text, pattern) => [...text.matchAll(pattern)].map(([, capture]) => capture);

test('neither the app nor a library asks Android for a runtime permission', () => {
  const declared = android.manifest.manifest['uses-permission'].map(({ $ }) => $);
  const removed = declared.filter((entry) => entry['tools:node'] === 'remove').map((entry) => entry['android:name']);
  const fromLibraries = captures(
    libraryFiles('android/src/main/AndroidManifest.xml'),
    /<uses-permission[^>]*android:name="([^"]+)"/g,
  );
  expect(fromLibraries).toContain('android.permission.VIBRATE');

  const asked = [...declared.map((entry) => entry['android:name']), ...fromLibraries];
  expect(asked.filter((name) => !removed.includes(name) && !INSTALL_TIME.includes(name))).toEqual([]);
});

test('the app asks iOS for no permission and no background mode', () => {
  expect(ios.infoPlist.CFBundleDisplayName).toBe('Sinew');
  expect(Object.keys(ios.infoPlist).filter((key) => /UsageDescription|UIBackgroundModes/.test(key))).toEqual([]);
});

test('the privacy manifest gives every reason that a library gives', () => {
  const manifests = ['ios', 'React/Resources', 'ReactCommon/react/timing'].map((folder) =>
    libraryFiles(`${folder}/PrivacyInfo.xcprivacy`),
  );
  const needed = captures(manifests.join(), /<string>(\w{4}\.\d)<\/string>/g);
  const given = config.ios.privacyManifests.NSPrivacyAccessedAPITypes.flatMap(
    (type) => type.NSPrivacyAccessedAPITypeReasons,
  );
  expect(new Set(given)).toEqual(new Set(needed));
});

test('every dependency has its licence in the app (npm run licences writes them)', () => {
  const credited = licences.flatMap(({ works }) => works.flatMap(({ names }) => names));
  expect(credited).toEqual(expect.arrayContaining(Object.keys(dependencies)));
});
