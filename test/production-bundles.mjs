// Reads what `npm run build` and `npm run export:dev` wrote.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';

const STAND_IN_WORDS = ['Placeholder banner', 'Placeholder ad', 'was set to throw', 'never loads'];

function bundledCode(folder) {
  const root = `dist/${folder}/_expo/static/js`;
  const files = readdirSync(root, { recursive: true }).filter((file) => /\.(js|hbc)$/.test(file));
  return files.map((file) => readFileSync(`${root}/${file}`, 'latin1')).join();
}

const standInWordsIn = (code) => STAND_IN_WORDS.filter((words) => code.includes(words));

test('the dev bundle holds the ad stand-in', () => {
  assert.deepEqual(standInWordsIn(bundledCode('dev')), STAND_IN_WORDS);
});

for (const platform of ['web', 'android', 'ios']) {
  test(`the ${platform} bundle holds the app and no ad stand-in`, () => {
    const code = bundledCode(platform);
    assert.ok(code.includes('I understand'));
    assert.deepEqual(standInWordsIn(code), []);
  });
}
