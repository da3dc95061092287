import app from '../../app.json';
import { version } from '../../package.json';
import { captures, FONT_FOLDER, fromRoot, read, trackedFiles } from './projectFiles';

const MAIN = 'android/app/src/main';
const gradle = read('android/app/build.gradle');
const manifest = read(MAIN, 'AndroidManifest.xml');
const activity = read(MAIN, 'java/app/backtime/planner/MainActivity.kt');

it('has the app’s name, id and version', () => {
  expect(read(MAIN, 'res/values/strings.xml')).toContain(`"app_name">${app.displayName}<`);
  expect(activity).toContain(`getMainComponentName(): String = "${app.name}"`);
  expect(gradle).toContain('applicationId "app.backtime.planner"');
  expect(gradle).toContain(`versionName "${version}"`);
});

it('asks for no permission, but for the network in a debug build', () => {
  const asked = trackedFiles('android/*AndroidManifest.xml').flatMap((file) =>
    captures(read(file), /<uses-permission[^>]*android:name="(.+?)"/g).map((permission) => [file, permission]),
  );

  expect(asked).toEqual([['android/app/src/debug/AndroidManifest.xml', 'android.permission.INTERNET']]);
});

it('holds no key or password, and never signs a release with the debug key', () => {
  expect(trackedFiles('.').filter((file) => /\.(keystore|jks|p12)$/.test(file))).toEqual([]);
  expect(captures(gradle, /(?:store|key)Password (.+)/g)).toEqual(['BACKTIME_STORE_PASSWORD', 'BACKTIME_KEY_PASSWORD']);
  expect(read('android/gradle.properties')).not.toContain('BACKTIME_');
  expect(gradle).not.toContain('signingConfigs.debug');
});

it('stays out of cloud backup', () => {
  expect(manifest).toContain('android:allowBackup="false"');
});

it('is portrait, left to right and edge to edge', () => {
  expect(manifest).toContain('android:screenOrientation="portrait"');
  expect(manifest).toContain('android:supportsRtl="false"');
  expect(read('android/gradle.properties')).toContain('edgeToEdgeEnabled=true');
});

it('has the fonts among its assets, under fonts/', () => {
  const assetFolders = captures(gradle, /main\.assets\.srcDir\("(.+)"\)/g);

  expect(assetFolders.map((folder) => fromRoot('android/app', folder, 'fonts'))).toEqual([FONT_FOLDER]);
});

it('sets the screens’ fragment factory before the Activity is restored', () => {
  expect(activity).toMatch(/fragmentFactory = RNScreensFragmentFactory\(\)\s+super\.onCreate/);
});

it.each([
  ['values', '#ffffff', '#00756f'],
  ['values-night', '#1f2021', '#4fd6cd'],
])('gives its theme the app’s ground and accent in %s', (folder, ground, accent) => {
  const colours = read(MAIN, 'res', folder, 'colors.xml');
  const theme = read(MAIN, 'res/values/styles.xml');

  expect(colours).toContain(`"ground">${ground}<`);
  expect(colours).toContain(`"accent">${accent}<`);
  expect(theme).toContain('"android:windowBackground">@color/ground<');
  expect(theme).toContain('"colorAccent">@color/accent<');
});

it('defines every resource that it refers to', () => {
  const files = trackedFiles(MAIN);
  const xml = files
    .filter((file) => file.endsWith('.xml'))
    .map((file) => read(file))
    .join('\n');
  const defined = [
    ...Array.from(files.join('\n').matchAll(/res\/(drawable|mipmap)[^/]*\/(\w+)/g)),
    ...Array.from(xml.matchAll(/<(bool|color|string|style) name="(\w+)"/g)),
  ].map(([, kind, name]) => `${kind}/${name}`);
  const notAppCompats = /@(\w+\/(?!abc_)\w+)/g;

  expect(new Set(captures(xml, notAppCompats))).toEqual(new Set(defined));
});
