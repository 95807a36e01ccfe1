const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// A directory may import only from its own layer and the layers after it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['contexts'],
  ['services'],
  ['api'],
  ['utils', 'theme', 'i18n', 'config', 'types'],
];

// Within these two layers, a package may import only from the packages after it.
const COMPONENT_PACKAGES = [
  'operator',
  'account',
  'discovery',
  'queue',
  'members',
  'reports',
  'orders',
  'coupons',
  'wallet',
  'salon',
  'domain',
  'charts',
  'forms',
  'states',
  'ui',
];
const HOOK_PACKAGES = ['navigation', 'queries', 'device', 'common'];

const toSourcePaths = (directories) => directories.map((directory) => `./src/${directory}`);

function buildPackageZones(layer, packages) {
  const paths = toSourcePaths(packages.map((name) => `${layer}/${name}`));
  return paths.slice(1).map((target, index) => ({ target, from: paths.slice(0, index + 1) }));
}

const restrictedZones = [
  ...LAYERS.map((layer, index) => ({
    target: toSourcePaths(layer),
    from: toSourcePaths(['App.tsx', 'lib', ...LAYERS.slice(0, index).flat()]),
    // Every layer uses the API's types.
    except: ['./generated.ts'],
  })),
  ...buildPackageZones('components', COMPONENT_PACKAGES),
  ...buildPackageZones('hooks', HOOK_PACKAGES),
  { target: './src/App.tsx', from: './src/lib' },
  { target: './src/components/ui', from: toSourcePaths(['hooks', 'contexts', 'services', 'api']) },
  { target: ['./src', './index.ts'], from: ['./dev', './test', './e2e'] },
];

module.exports = defineConfig([
  {
    ignores: [
      'server',
      'android',
      'ios',
      '**/dist',
      '**/.expo',
      'test-results',
      'src/api/generated.ts',
    ],
  },
  expoConfig,
  {
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: restrictedZones }],
      'import/order': [
        'error',
        {
          groups: [
            ['builtin', 'external'],
            ['parent', 'sibling', 'index'],
          ],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "JSXElement[openingElement.name.name=/^(?!Text$)[A-Z]/] > JSXExpressionContainer > Literal[value=' ']",
          message: 'A space outside <Text> renders in a browser but is an error on a phone.',
        },
        {
          selector:
            "SwitchStatement:not(:has(SwitchCase[test=null] Identifier[name='assertNever']))",
          message: 'End with `default: return assertNever(value)`, so that no case can be missing.',
        },
        {
          selector: 'ImportSpecifier[imported.name=/^SlideIn/]',
          message:
            'In an Android modal, SlideIn keeps its first frame. Animate opacity and transform.',
        },
        {
          selector: "JSXAttribute[name.name='role'][value.value='slider']",
          message: 'VoiceOver adjusts only an element with accessibilityRole="adjustable".',
        },
        {
          selector: "JSXAttribute[name.name='tabIndex']",
          message: 'Only the browser preview needs tabIndex.',
        },
      ],
      // These parse every imported package, and tsc already reports the same errors.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  // Firebase throws at import when it is not linked, so this adapter requires it inside `try`.
  {
    files: ['src/lib/crashReporter.ts'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);
