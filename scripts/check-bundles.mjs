// Checks what `npm run build:android` and `npm run build:ios` left in dist/.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { LICENCES_FILE, collectLicences } from './licences/collect.mjs';

const root = path.resolve(import.meta.dirname, '..');
const NOT_FOR_PHONES = ['dev', 'test', 'e2e', 'bench'];

// hermes-compiler has no build for Linux on Arm.
const HERMESC = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

const checkSources = (bundle) => {
  const { sources } = JSON.parse(readFileSync(path.join(root, `${bundle}.map`), 'utf8'));
  const files = sources.map((source) => path.relative(root, source));
  const strays = files.filter((file) => NOT_FOR_PHONES.includes(file.split(path.sep)[0]));

  assert(files.includes('index.js'), `${bundle}.map does not list this project's index.js`);
  assert(strays.length === 0, `${bundle} holds ${strays.join(', ')}`);
  console.log(`${bundle}: ${files.length} sources, none from ${NOT_FOR_PHONES.join(', ')}`);
};

const compile = (bundle) => {
  const machine = `${process.platform}-${process.arch}`;
  if (!HERMESC[machine]) {
    console.warn(`${bundle}: NOT compiled, since there is no hermesc for ${machine}`);
    return;
  }

  const hermesc = path.join(root, 'node_modules/hermes-compiler/hermesc', HERMESC[machine]);
  execFileSync(hermesc, ['-w', '-O', '-emit-binary', '-out', `${bundle}.hbc`, bundle], { cwd: root, stdio: 'inherit' });
  console.log(`${bundle}: compiled to Hermes bytecode`);
};

for (const bundle of ['dist/android/index.android.bundle', 'dist/ios/main.jsbundle']) {
  checkSources(bundle);
  compile(bundle);
}

assert(
  JSON.stringify(JSON.parse(readFileSync(LICENCES_FILE, 'utf8'))) === JSON.stringify(collectLicences()),
  'The Licences page does not match the bundles: run node scripts/licences/write.mjs',
);
console.log('The Licences page lists every package in the bundles');
