import reactNative from '@react-native/eslint-config/flat';
import { defineConfig, globalIgnores } from 'eslint/config';

const outsideTheApp = { regex: '(^|/)(dev|test|e2e|bench)/', message: 'The phone app holds nothing from there.' };

/** Keeps a folder of `src` away from the layers above it and, when `packages` is given, from all other packages. */
const layer = (folder, above, packages) => ({
  files: [`src/${folder}/**`],
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          outsideTheApp,
          { regex: `\\.\\./(${above.join('|')})/`, message: `${folder} may not import this layer.` },
          ...(packages ? [{ regex: `^(?!\\.|(${packages.join('|')})$)`, message: `${folder} stays pure.` }] : []),
        ],
      },
    ],
  },
});

const missingInHermes = 'Hermes does not have this.';
const handedIn = 'The entry point hands this in: see src/clients.';

export default defineConfig([
  globalIgnores(['android', 'ios', 'dist', 'test-results', 'coverage']),
  reactNative,
  { files: ['**/*.mjs'], languageOptions: { ecmaVersion: 'latest', sourceType: 'module' } },
  {
    files: ['src/**/*.{ts,tsx}', 'dev/**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['src/**'],
    rules: {
      'react-native/no-color-literals': 'error',
      'react-native/no-raw-text': ['error', { skip: ['Button'] }],
      'no-restricted-globals': ['error', { name: 'structuredClone', message: missingInHermes }, 'window', 'document'],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: missingInHermes },
        ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy', message: missingInHermes })),
        ...['Segmenter', 'ListFormat', 'PluralRules', 'RelativeTimeFormat'].map((property) => ({
          object: 'Intl',
          property,
          message: missingInHermes,
        })),
        { property: 'localeCompare', message: 'It can stall for seconds on Android. Reuse one Intl.Collator.' },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Property[key.name="fontWeight"]', message: 'Android picks a font by name: set fontFamily.' },
        {
          selector: 'JSXElement[openingElement.name.name!="Text"] > JSXExpressionContainer > Literal[value=" "]',
          message: 'On a phone, even a space must stand inside a Text.',
        },
        {
          selector: 'Property[key.name="maxHeight"] > Literal[value=/%$/]',
          message: 'On a phone, a parent that fits its content makes this a share of that content. Give points.',
        },
        {
          selector: 'JSXAttribute[name.name=/^(aria-live|accessibilityLiveRegion)$/]',
          message: 'iOS has no live regions, and Android flattens a plain View away. Call useAnnouncement.',
        },
        { selector: 'Literal[value="web"], Property[key.name="web"]', message: 'src does not know of the browser.' },
        {
          selector:
            'MemberExpression[object.arguments.length=0][object.callee.property.name=/^(keys|values|entries)$/][property.name!="next"]',
          message: 'Hermes has no iterator helpers.',
        },
      ],
    },
  },
  layer('entities', ['usecases', 'repositories', 'clients', 'infrastructures', 'app'], ['zod']),
  layer('usecases', ['repositories', 'clients', 'infrastructures', 'app'], ['date-fns-tz']),
  layer('repositories', ['usecases', 'clients', 'infrastructures', 'app'], []),
  layer('clients', ['usecases', 'repositories', 'infrastructures', 'app'], ['react']),
  layer('infrastructures', ['app']),
  {
    files: ['src/app/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [outsideTheApp, { regex: '\\.\\./infrastructures/', message: handedIn }],
          paths: [
            ...[
              '@op-engineering/op-sqlite',
              '@react-native-async-storage/async-storage',
              '@react-native-clipboard/clipboard',
              '@react-native-community/datetimepicker',
              'react-native-localize',
            ].map((name) => ({ name, message: handedIn })),
            { name: 'react-native', importNames: ['Share', 'Alert'], message: handedIn },
            { name: 'date-fns-tz', message: 'It errs around clock changes: use src/usecases/time.' },
            {
              name: 'react-native-paper',
              importNames: ['Appbar', 'Checkbox', 'Chip', 'List', 'Menu', 'RadioButton', 'Searchbar'],
              message: 'These need an icon font that the app does not bundle.',
            },
          ],
        },
      ],
    },
  },
]);
