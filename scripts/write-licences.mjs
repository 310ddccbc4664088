// Gathers the notices that the Licences screen shows, from the app's fonts and dependencies.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';

const FONTS = { '@expo-google-fonts/inter': 'Inter', '@expo-google-fonts/jetbrains-mono': 'JetBrains Mono' };
const COPYRIGHT_LINE = /^\s*Copyright (\(c\)|©|\d{4}).*$/m;

const read = (file) => readFileSync(file, 'utf8');
const distinct = (values) => [...new Set(values)];

function libraryNotice(name) {
  const folder = `node_modules/${name}`;
  const file = readdirSync(folder).find((entry) => /^licen[cs]e(\.\w+)?$/i.test(entry));
  const { license } = JSON.parse(read(`${folder}/package.json`));
  return { name, licence: `${license.split(' ')[0]} licence`, text: file ? read(`${folder}/${file}`) : '' };
}

/** A licence's terms without its owner's name, one line to a paragraph. */
const termsOf = (text) =>
  text
    .replace(COPYRIGHT_LINE, '')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/-{4,}/g, '').replace(/\s+/g, ' ').trim())
    .filter(Boolean)
    .join('\n\n');

const notices = [
  ...Object.entries(FONTS).map(([from, name]) => ({
    name,
    licence: 'SIL Open Font License',
    text: read(`node_modules/${from}/LICENSE_FONT`),
  })),
  ...Object.keys(JSON.parse(read('package.json')).dependencies).map(libraryNotice),
].map((notice) => ({ ...notice, copyright: notice.text.match(COPYRIGHT_LINE)?.[0].trim() ?? '' }));

const licences = distinct(notices.map(({ licence }) => licence)).map((name) => {
  const covered = notices.filter(({ licence }) => licence === name);
  const works = distinct(covered.map(({ copyright }) => copyright)).map((copyright) => ({
    names: covered.filter((notice) => notice.copyright === copyright).map((notice) => notice.name),
    copyright,
  }));
  return { name, works, text: termsOf(covered.find(({ text }) => text).text) };
});

writeFileSync('src/assets/licences.json', `${JSON.stringify(licences, null, 2)}\n`);
