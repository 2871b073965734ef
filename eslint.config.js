const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');
const typescript = require('typescript-eslint');

const SHIPPED = ['App.tsx', 'index.ts', 'src/**/*.{ts,tsx}'];
const SCREEN_FOLDERS = 'pages|components|routes|redux|theme|hooks|feedback';

const folders = (names, message) => ({ regex: `^\\.{1,2}/(.*/)?(${names})/`, message });
const NO_FRAMEWORKS = {
  regex: '^(@?react|@?expo|@reduxjs|node:)',
  message: 'This layer is plain TypeScript.',
};
const DOMAIN = [
  NO_FRAMEWORKS,
  folders(`services|infrastructure|${SCREEN_FOLDERS}`, 'domain imports no other layer.'),
];
const NO_DEVICE = [
  folders('infrastructure', 'Screens reach the device through a service.'),
  {
    regex: '^(expo-(sqlite|file-system|image-|document-picker|sharing)|@react-native-async)',
    message: 'Screens reach the device through a service.',
  },
];

const importsOf = (files, ...patterns) => ({
  files,
  rules: {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      {
        paths: [
          {
            name: 'iconsax-react-native',
            allowTypeImports: true,
            message: 'The index adds 5.7 MB. Add the icon to components/Icon.',
          },
        ],
        patterns: [folders('dev|test|bench', 'Only src/ ships.'), ...patterns],
      },
    ],
  },
});

const MISSING_FROM_HERMES = [
  { property: 'toSorted' },
  { property: 'toBase64' },
  { object: 'Uint8Array', property: 'fromBase64' },
  { object: 'Intl', property: 'Segmenter' },
].map((name) => ({ ...name, message: 'Hermes lacks it.' }));

const UNSAFE_TRANSACTIONS = ['withTransactionAsync', 'withExclusiveTransactionAsync'].map(
  (property) => ({ property, message: 'Use the database queue.' }),
);

// Fabric flattens a view until it gets one of these, and then moves its children to a new parent.
const UNFLATTENING =
  /^(aria-hidden|aria-modal|accessible|accessibility(ElementsHidden|ViewIsModal)|importantForAccessibility|pointerEvents|onLayout)$/;
const REPARENTING_VIEW = {
  selector: [
    'JSXOpeningElement:matches([name.name="View"], [name.property.name="View"])',
    ':not(:has(> JSXAttribute[name.name="collapsable"][value.expression.value=false]))',
    ` > JSXAttribute[name.name=${UNFLATTENING}][value.type="JSXExpressionContainer"]`,
    ':not([value.expression.type=/^(Literal|ArrowFunctionExpression)$/])',
  ].join(''),
  message: 'Give a view whose prop can change collapsable={false}, or its children lose focus.',
};

module.exports = defineConfig([
  globalIgnores(['.build', '.expo', 'android', 'ios']),
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
    },
  },
  {
    rules: {
      // moment's documented use is `moment.utc`.
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: SHIPPED,
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      'no-console': 'error',
      'no-restricted-syntax': ['error', REPARENTING_VIEW],
      'no-restricted-properties': ['error', ...MISSING_FROM_HERMES, ...UNSAFE_TRANSACTIONS],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      // `async` without `await` turns a blocking native call's throw into a rejection.
      '@typescript-eslint/require-await': 'off',
    },
  },
  importsOf(SHIPPED),
  importsOf(['src/domain/ports/*.ts'], ...DOMAIN),
  importsOf(['src/domain/*.ts'], ...DOMAIN, folders('ports', 'Ports know rules, not the reverse.')),
  importsOf(['src/domain/utils/*.ts'], NO_FRAMEWORKS, {
    regex: '^\\.\\./',
    message: 'A general helper knows nothing of Bandal.',
  }),
  importsOf(
    ['src/services/**/*.ts'],
    NO_FRAMEWORKS,
    folders(`infrastructure|${SCREEN_FOLDERS}`, 'services know only domain.'),
  ),
  importsOf(['src/infrastructure/**/*.ts'], folders(SCREEN_FOLDERS, 'Adapters know no screens.')),
  importsOf(['src/{pages,routes}/**/*.{ts,tsx}'], ...NO_DEVICE),
  importsOf(
    ['src/{components,redux,theme,hooks,feedback}/**/*.{ts,tsx}'],
    ...NO_DEVICE,
    folders('pages', 'Shared parts know no page.'),
  ),
  {
    files: ['*.js', '{dev,test,bench}/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
]);
