import { readdirSync } from 'node:fs';

import { dependencies } from '../../../package.json';
import LICENCES from '../../../src/app/screens/AboutScreens/LicenceScreens/licences.json';
import { fromRoot, read } from '../../phone/projectFiles';
import { named } from '../../support/plans';

// To bring the list up to date, build both bundles and run scripts/licences/write.mjs.

const TITLES = { '@material-symbols/svg-300': 'Material Symbols, by Google' };
const FILES = { '@react-native-async-storage/async-storage': 'scripts/licences/async-storage.txt' };

const wordsOf = (text) => text.match(/\w+/g).join(' ');

it.each(Object.keys(dependencies))('lists %s with its licence, word for word', (name) => {
  const folder = `node_modules/${name}`;
  const file = FILES[name] ?? `${folder}/${readdirSync(fromRoot(folder)).find((own) => /^licen[cs]e/i.test(own))}`;
  const listed = named(LICENCES, TITLES[name] ?? name);

  expect(listed?.licence).toBe(JSON.parse(read(folder, 'package.json')).license);
  expect(wordsOf(listed.paragraphs.join(' '))).toContain(wordsOf(read(file)));
});

it('lists the font with its licence, word for word', () => {
  const { paragraphs } = named(LICENCES, 'Pretendard Std font');
  expect(wordsOf(paragraphs.join(' '))).toBe(wordsOf(read('src/app/assets/fonts/LICENSE.txt')));
});

it('lists no package that is no longer installed', () => {
  const installed = Object.keys(JSON.parse(read('package-lock.json')).packages);
  const others = LICENCES.filter(({ name }) => !installed.some((folder) => folder.endsWith(`node_modules/${name}`)));
  expect(others.map(({ name }) => name)).toEqual(['Pretendard Std font', ...Object.values(TITLES)]);
});
