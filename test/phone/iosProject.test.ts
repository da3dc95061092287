import { readFileSync } from 'node:fs';
import path from 'node:path';

import app from '../../app.json';
import { version } from '../../package.json';
import { captures, FONT_FILES, FONT_FOLDER, fromRoot, read } from './projectFiles';

type ColourSet = { colors: { color: { components: Record<'red' | 'green' | 'blue', string> } }[] };

const ASSETS = 'ios/Backtime/Images.xcassets';
const project = read('ios/Backtime.xcodeproj/project.pbxproj');
const plist = read('ios/Backtime/Info.plist');

const buildSetting = (name: string) => captures(project, new RegExp(`\\b${name} = (.+);`, 'g'));

const plistStrings = (key: string) =>
  captures(plist, new RegExp(`<key>${key}</key>\\s*(<(array|string)>.*?</\\2>)`, 'gs')).flatMap((value) =>
    captures(value, /<string>(.*)<\/string>/g),
  );

it('has the app’s name, id and version in both configurations', () => {
  expect(plistStrings('CFBundleDisplayName')).toEqual([app.displayName]);
  expect(buildSetting('PRODUCT_BUNDLE_IDENTIFIER')).toEqual(['app.backtime.planner', 'app.backtime.planner']);
  expect(buildSetting('MARKETING_VERSION')).toEqual([version, version]);
});

it('starts the app from a scene', () => {
  expect(plistStrings('UISceneDelegateClassName')).toEqual(['$(PRODUCT_MODULE_NAME).SceneDelegate']);
  expect(project).toContain('/* SceneDelegate.swift in Sources */,');
  expect(read('ios/Backtime/SceneDelegate.swift')).toContain(`withModuleName: "${app.name}"`);
});

it('asks for no permission, and declares that it collects nothing', () => {
  const privacy = read('ios/Backtime/PrivacyInfo.xcprivacy');

  expect(plist).not.toContain('UsageDescription');
  expect(privacy).toMatch(/NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/);
  expect(privacy).toMatch(/NSPrivacyTracking<\/key>\s*<false\/>/);
});

it('is portrait on an iPhone', () => {
  expect(plistStrings('UISupportedInterfaceOrientations')).toEqual(['UIInterfaceOrientationPortrait']);
});

it('lists the three fonts, and copies them from src', () => {
  const referred = captures(project, /path = "(.+\.otf)"; sourceTree = SOURCE_ROOT/g);

  expect(FONT_FILES).toHaveLength(3);
  expect(plistStrings('UIAppFonts')).toEqual(FONT_FILES);
  expect(captures(project, /\/\* (\S+\.otf) in Resources \*\/,/g)).toEqual(FONT_FILES);
  expect(referred.map((file) => fromRoot('ios', file))).toEqual(FONT_FILES.map((file) => path.join(FONT_FOLDER, file)));
});

it('launches on the app’s ground and tints with its accent, in light and dark', () => {
  const colours = (name?: string) =>
    (JSON.parse(read(ASSETS, `${name}.colorset/Contents.json`)) as ColourSet).colors.map(({ color }) => {
      const { red, green, blue } = color.components;
      return `#${red}${green}${blue}`.replaceAll('0x', '').toLowerCase();
    });

  expect(colours(plistStrings('UIColorName')[0])).toEqual(['#ffffff', '#1f2021']);
  expect(colours(buildSetting('ASSETCATALOG_COMPILER_GLOBAL_ACCENT_COLOR_NAME')[0])).toEqual(['#00756f', '#4fd6cd']);
});

it('has an icon that the App Store accepts: 1024 pixels square, with no alpha', () => {
  const png = readFileSync(fromRoot(ASSETS, 'AppIcon.appiconset/AppIcon.png'));
  const header = { width: png.readUInt32BE(16), height: png.readUInt32BE(20), colourType: png.readUInt8(25) };
  const RGB = 2;

  expect(header).toEqual({ width: 1024, height: 1024, colourType: RGB });
  expect(png.includes('tRNS')).toBe(false);
});
