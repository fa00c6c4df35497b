import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';

const INTERFACE = ['screens', 'components', 'state', 'strings'];
const PLATFORM_PACKAGES = ['react', 'react-*', 'expo', 'expo-*', '@expo/*', '@react-*/*', 'node:*'];

/** Imports run one way: screens, components, state, services, sanskrit. */
const layer = (files, folders, packages = []) => ({
  files,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          { regex: `^(\\.\\./)+(${folders.join('|')})/`, message: 'Imports run one way.' },
          ...packages.map((name) => ({ group: [name], message: 'This layer has no platform.' })),
        ],
      },
    ],
  },
});

export default [
  { ignores: ['dist/', 'generated/', '.cache/', '.expo/', 'android/', 'ios/'] },
  ...expo,
  {
    rules: {
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      // Metro and Node resolve imports for real in the tests and exports.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    ignores: ['tools/**', 'tests/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks it.' },
        { object: 'Intl', property: 'Segmenter', message: 'Hermes lacks it.' },
        { object: 'Intl', property: 'PluralRules', message: 'Hermes lacks it.' },
      ],
    },
  },
  {
    ignores: ['api/**', 'tools/**', 'tests/**'],
    rules: { 'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'WebSocket'] },
  },
  layer(
    ['sanskrit/**'],
    [...INTERFACE, 'services', 'storage', 'api', 'tools', 'content'],
    PLATFORM_PACKAGES,
  ),
  layer(['services/**'], [...INTERFACE, 'api', 'tools'], PLATFORM_PACKAGES),
  layer(['storage/**', 'api/**'], [...INTERFACE, 'services', 'tools']),
  layer(['state/**', 'strings/**'], ['screens', 'components', 'tools']),
  layer(['components/**'], ['screens', 'storage', 'api', 'tools']),
  layer(['screens/**'], ['storage', 'api', 'tools']),
  { files: ['tools/**', 'tests/**', '*.cjs'], languageOptions: { globals: globals.node } },
  { files: ['tests/screens/**'], languageOptions: { globals: globals.jest } },
];
