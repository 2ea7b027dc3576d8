import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const SOURCE = [
  'contract/src/**/*.ts',
  'server/src/**/*.ts',
  'bench/**/*.ts',
  'mobile/{app,components,constants,hooks,lib}/**/*.{ts,tsx}',
];

const SLOW_IMPORT_RULES = [
  'no-unresolved',
  'namespace',
  'default',
  'export',
  'no-named-as-default',
  'no-named-as-default-member',
];

// A later entry replaces an earlier one's patterns, so each names all that it forbids.
const forbid = (files, ...patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});
const upwards = (regex, order) => ({ regex, message: `Imports run one way: ${order}.` });

const ON_PHONES = [
  {
    regex: 'dayjs/plugin/timezone',
    message: 'It gives Invalid Date on Hermes. The server does all zone arithmetic.',
  },
  {
    regex: '^lucide-react-native$',
    allowTypeImports: true,
    message: 'Import each icon singly, from lucide-react-native/icons.',
  },
  {
    regex: '^react-i18next$',
    message: "Import useTranslation from @/lib/i18n, which calls the library's costly hook once.",
  },
  upwards('^node:|/server/', 'mobile → contract ← server'),
];
const appLayer = (files, above, ...more) =>
  forbid(
    files,
    ...ON_PHONES,
    upwards(`^@/(${above})`, 'app → components → hooks → lib → constants'),
    ...more,
  );
const NO_ROUTER = { regex: '^expo-router', message: 'Only screens and components navigate.' };
const joinedByRoute = (folders) => ({
  regex: `(components|\\.\\.)/(${folders})/`,
  message: 'Let the route join the two features.',
});
const SERVER_ORDER = 'main → app → features → shared → platform';

const notOnHermes = (use) => ({ ...use, message: 'Hermes lacks it.' });

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    '.cache',
    'test-results',
    'mobile/{ios,android}',
    'mobile/expo-env.d.ts',
  ]),
  { files: ['mobile/**/*.{ts,tsx}'], extends: [expo] },
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  // tsc checks imports, and these rules would parse every package again to do the same.
  { rules: Object.fromEntries(SLOW_IMPORT_RULES.map((rule) => [`import/${rule}`, 'off'])) },
  {
    files: SOURCE,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      'max-lines': ['error', 300],
    },
  },

  forbid(['contract/src/**'], ...ON_PHONES, upwards('^react|/mobile/', 'mobile → contract ← server')),
  forbid(['server/src/features/**'], upwards('/(app|main)$|/(commands|samples|mobile)(/|$)', SERVER_ORDER)),
  forbid(
    ['server/src/shared/**'],
    upwards('/(app|main)$|/(features|commands|samples|mobile)(/|$)', SERVER_ORDER),
  ),
  forbid(
    ['server/src/platform/**'],
    upwards('/(app|main)$|/(shared|features|commands|samples|mobile)(/|$)', SERVER_ORDER),
  ),
  forbid(['mobile/app/**'], ...ON_PHONES),
  appLayer(['mobile/components/**'], 'app/'),
  appLayer(['mobile/components/ui/**'], 'app/|hooks/|components/(?!ui/)'),
  appLayer(['mobile/components/chat/**'], 'app/', joinedByRoute('parking|market')),
  appLayer(['mobile/components/{parking,market}/**'], 'app/', joinedByRoute('chat')),
  appLayer(['mobile/hooks/**'], 'app/|components/', NO_ROUTER),
  appLayer(['mobile/lib/**'], 'app/|components/|hooks/', NO_ROUTER),
  appLayer(['mobile/constants/**'], 'app/|components/|hooks/|lib/', NO_ROUTER),

  {
    files: ['contract/src/**', 'mobile/{app,components,constants,hooks,lib}/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'groupBy'].map((property) => notOnHermes({ property })),
        ...[
          'PluralRules',
          'RelativeTimeFormat',
          'ListFormat',
          'Segmenter',
          'DisplayNames',
          'DurationFormat',
          'Locale',
          'supportedValuesOf',
        ].map((property) => notOnHermes({ object: 'Intl', property })),
        { property: 'formatToParts', message: 'Hermes lacks it for numbers on iOS.' },
        { object: 'Alert', property: 'alert', message: 'It does nothing in a browser. Use confirm().' },
      ],
    },
  },
  {
    files: ['mobile/{app,components,hooks,lib}/**'],
    // Its table of languages is also read as the app starts, when the page cannot yet be out of date.
    ignores: ['mobile/lib/i18n/language.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'ImportExpression:not(CallExpression[callee.name=/^(downloadScript|lateModule)$/] *)',
          message: 'Load it with downloadScript or lateModule, which offer Reload after an upgrade.',
        },
      ],
    },
  },
  {
    files: ['mobile/*.js', 'mobile/plugins/*', 'mobile/__tests__/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
