// Reads the licence of everything in the bundles that `npm run build:android` and `npm run build:ios` left in dist/.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const root = path.resolve(import.meta.dirname, '../..');
const read = (file) => readFileSync(path.join(root, file), 'utf8');

export const LICENCES_FILE = path.join(root, 'src/app/screens/AboutScreens/LicenceScreens/licences.json');

const SOURCE_MAPS = ['dist/android/index.android.bundle.map', 'dist/ios/main.jsbundle.map'];
const PACKAGE_FOLDER = /^(.*\/)?node_modules\/(@[^/]+\/)?[^/]+/;
const ICONS = 'node_modules/@material-symbols/svg-300';

/** For packages that are published without their licence file. async-storage's is the one from its release 2.2.0. */
const FILES_KEPT_ELSEWHERE = [
  { names: /^(@react-native\/|metro-runtime$)/, file: 'node_modules/react-native/LICENSE' },
  { names: /^@react-native-async-storage\//, file: 'scripts/licences/async-storage.txt' },
];

/** A blank line, the start of a bullet, or the end of a heading in capitals. */
const PARAGRAPH_BREAK = /\n\s*\n|\n(?= +\* )|(?<=\n\n[A-Z &]{1,30})\n/;

/** Undoes the wrapping at 80 columns and drops ruled lines, so that the text can flow on a phone. */
const paragraphsOf = (file) =>
  read(file)
    .replace(/^[-=]{3,}\r?$/gm, '')
    .split(PARAGRAPH_BREAK)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean);

const describePackage = (folder) => {
  const { name, license } = JSON.parse(read(`${folder}/package.json`));
  const own = readdirSync(path.join(root, folder)).find((file) => /^licen[cs]e/i.test(file));
  const file = own ? `${folder}/${own}` : FILES_KEPT_ELSEWHERE.find(({ names }) => names.test(name))?.file;
  assert(file, `${name} has no licence file: add it to FILES_KEPT_ELSEWHERE`);
  return { name, licence: license, paragraphs: paragraphsOf(file) };
};

export const collectLicences = () => {
  const bundled = SOURCE_MAPS.flatMap((map) => JSON.parse(read(map)).sources).flatMap(
    (source) => path.relative(root, source).replaceAll(path.sep, '/').match(PACKAGE_FOLDER)?.[0] ?? [],
  );
  const declared = Object.keys(JSON.parse(read('package.json')).dependencies).map((name) => `node_modules/${name}`);
  const folders = [...new Set([...bundled, ...declared])].filter((folder) => folder !== ICONS);

  // Two versions of a package make one entry, with both texts if they differ.
  const libraries = new Map();
  for (const library of folders.sort().map(describePackage)) {
    const known = libraries.get(library.name)?.paragraphs;
    if (!known) libraries.set(library.name, library);
    else if (library.paragraphs.some((paragraph) => !known.includes(paragraph))) known.push(...library.paragraphs);
  }

  return [
    { name: 'Pretendard Std font', licence: 'OFL-1.1', paragraphs: paragraphsOf('src/app/assets/fonts/LICENSE.txt') },
    { ...describePackage(ICONS), name: 'Material Symbols, by Google' },
    ...[...libraries.values()].sort((a, b) => a.name.localeCompare(b.name, 'en')),
  ];
};
