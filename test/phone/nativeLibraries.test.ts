import { execSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';

import { dependencies } from '../../package.json';
import { fromRoot, read } from './projectFiles';

const libraries = Object.keys(dependencies).filter((name) => existsSync(fromRoot('node_modules', name, 'android/src')));

it('autolinks every library with native code on both platforms', () => {
  const config = JSON.parse(execSync('npx react-native config', { cwd: fromRoot(), encoding: 'utf8' }));
  const linked = {
    platforms: { android: { sourceDir: expect.any(String) }, ios: { podspecPath: expect.any(String) } },
  };

  expect(Object.keys(config.dependencies).sort()).toEqual([...libraries].sort());
  expect(config.dependencies).toMatchObject(Object.fromEntries(libraries.map((name) => [name, linked])));
});

it.each(libraries)('%s adds no Android permission', (name) => {
  const sources = fromRoot('node_modules', name, 'android/src');
  const asking = readdirSync(sources, { recursive: true, encoding: 'utf8' }).filter(
    (file) => /AndroidManifest\w*\.xml$/.test(file) && read(sources, file).includes('<uses-permission'),
  );

  expect(asking).toEqual([]);
});
