import { catalogue } from '../../../src/data/catalogue';
import { COVER_ASSETS } from './covers';
import { BODY_INDEX_FILE, bodyFile, coverFile, INDEX_FILE, posterFile, save, thumbnailFile, videoFile } from './files';
import { BODY_FILES, filesOf, isSaved, type Manifest, type Rendered } from './manifest';

const bundled = (file: string) => `require('../${file}')`;

const mediaLines = (asset: string, { kind, clips, cues }: Rendered) => [
  `'${asset}': {`,
  `  kind: '${kind}',`,
  `  thumbnail: ${bundled(thumbnailFile(asset))},`,
  ...clips.map(({ name, durationSec }) => {
    const files = `video: ${bundled(videoFile(asset, name))}, poster: ${bundled(posterFile(asset, name))}`;
    return `  ${name}: { ${files}, durationSec: ${durationSec} },`;
  }),
  ...(kind === 'flow' ? [`  cues: ${JSON.stringify(cues)},`] : []),
  '},',
];

const table = (name: string, type: string, lines: string[]) =>
  [`export const ${name}: Record<string, ${type}> = {`, ...lines.map((line) => `  ${line}`), '};\n'].join('\n');

function saveModule(file: string, importedTypes: string, tables: string[]) {
  const header = [
    '// Written by `npm run render`. Do not edit.',
    `import type { ${importedTypes} } from './media-types';\n`,
  ];
  return save(file, [...header, ...tables].join('\n'));
}

/** Lists only files that exist, so the app still bundles part-way through a render. */
export function saveIndex({ assets }: Manifest) {
  const media = Object.keys(assets)
    .sort()
    .filter((asset) => filesOf(asset, assets[asset]).every(isSaved))
    .flatMap((asset) => mediaLines(asset, assets[asset]));
  const covers = [...COVER_ASSETS]
    .filter(([, asset]) => isSaved(coverFile(asset)))
    .map(([routine, asset]) => `'${routine}': ${bundled(coverFile(asset))},`);
  const bodyPictures = (BODY_FILES.every(isSaved) ? catalogue.bodyFrames : []).map(
    ({ imageAsset: asset }) =>
      `'${asset}': { sharp: ${bundled(bodyFile(asset, 'sharp'))}, small: ${bundled(bodyFile(asset, 'small'))} },`,
  );
  return Promise.all([
    saveModule(INDEX_FILE, 'BundledFile, Media', [
      table('media', 'Media', media),
      table('covers', 'BundledFile', covers),
    ]),
    saveModule(BODY_INDEX_FILE, 'BodyPicture', [table('bodyPictures', 'BodyPicture', bodyPictures)]),
  ]);
}
