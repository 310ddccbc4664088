const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** Metro's set-up for a project root: this folder for a release, or dev/. */
exports.metroConfigFor = (projectRoot) =>
  withNativeWind(
    { ...getDefaultConfig(projectRoot), watchFolders: [__dirname] },
    {
      input: path.join(__dirname, 'src/global.css'),
      configPath: path.join(__dirname, 'tailwind.config.ts'),
      disableTypeScriptGeneration: true,
      inlineRem: 16,
    },
  );
