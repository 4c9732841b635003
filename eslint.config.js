const js = require('@eslint/js');
const reactHooks = require('eslint-plugin-react-hooks');
const { defineConfig } = require('eslint/config');
const ts = require('typescript-eslint');

/** A slice may import only the slices before it, so features cannot form a circle. */
const SLICES = [
  'scanner',
  'sync',
  'sign-in',
  'shifts',
  'products',
  'controller',
  'receipts',
  'loyalty',
  'sales',
  'cart',
  'forecourt',
  'payment',
  'accounts',
  'sell',
  'shift-close',
  'management',
  'imports',
  'catalogue',
  'promotions',
  'customers',
  'staff',
  'reports',
  'station',
  'settings',
];

const ban = (regex, message, allowTypeImports = false) => ({ regex, message, allowTypeImports });
const shipped = [
  ban('^(@/|(\\.\\.?/)+)(dev|test)/', 'Shipped code never imports dev/ or test/.'),
  ban('^(\\.\\./){3}', 'Import by alias.'),
];
const till = [...shipped, ban('^(@pumpside/(server|bridge)|@/(server|bridge|domain)/|node:)', 'The till shares only @pumpside/domain.')];
const noReact = ban(
  '^(react|react-dom|react-native|react-i18next|zustand)$|^(expo|@react-navigation/)',
  'This layer also runs under Node.',
  true
);
const noRepositories = ban('/repositories/', 'Only services call repositories.', true);
const noServices = ban('/services/|/useServices$', 'Reach services through a hook.', true);
const LAYERS = {
  screens: [noServices, noRepositories],
  components: [noServices, noRepositories, ban('/screens/|^(@/features/[^/]+|\\.\\.)/hooks/', 'Components take props.', true)],
  hooks: [noRepositories, ban('/(screens|components)/', 'Calls go down only.', true)],
  services: [noReact, ban('/(screens|components|hooks)/', 'Calls go down only.')],
  repositories: [noReact, ban('/(screens|components|hooks|services)/', 'Calls go down only.')],
};

/** A file in no layer is open to all of them, so it may use none. */
const plain = [noReact, ban('/(screens|components|hooks|services|repositories)/', 'This file belongs in a layer.', true)];

const restrict = (files, patterns) => ({
  files: [files],
  ignores: ['**/*.test.*'],
  rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
});

const sliceRules = SLICES.flatMap((slice, index) => {
  const patterns = [
    ...till,
    ban(`^@/features/(?!(${SLICES.slice(0, index + 1).join('|')})/)`, 'A slice imports only the slices before it in eslint.config.js.'),
    ban('^@/app/|^(\\.\\./){2}', 'A slice knows nothing of app/, and imports other folders by alias.'),
  ];
  return [
    restrict(`features/${slice}/**`, [...patterns, ...plain]),
    ...Object.entries(LAYERS).map(([layer, bans]) => restrict(`features/${slice}/${layer}/**`, [...patterns, ...bans])),
  ];
});

module.exports = defineConfig(
  { ignores: ['dist', '.expo', '.cache', '.dev-data', 'android', 'ios', 'coverage', 'test-results', 'playwright-report'] },
  js.configs.recommended,
  ts.configs.recommended,
  {
    rules: {
      'no-console': 'error',
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'always' }],
    },
  },
  {
    files: ['{app,features,shared}/**', 'App.tsx'],
    ignores: ['**/*.test.*'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'no-restricted-properties': ['error', { object: 'Alert', property: 'alert', message: 'It shows nothing in a browser.' }],
    },
  },
  {
    files: ['*.config.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly', process: 'readonly' } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  restrict('{app/**,features/**,App.tsx,index.ts}', till),
  restrict('shared/**', [...till, ban('^@/(features|app)/', 'shared/ knows no feature.')]),
  ...sliceRules,
  restrict('domain/**', [...till, noReact, ban('^@/', 'domain/ stands alone.')]),
  restrict('server/**', [...shipped, ban('^(@/|@pumpside/bridge)', 'The server shares only @pumpside/domain.')]),
  restrict('bridge/**', [...shipped, ban('^(@/|@pumpside/server)', 'The bridge shares only @pumpside/domain.')])
);
