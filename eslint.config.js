const reactNative = require('@react-native/eslint-config/flat');
const importPlugin = require('eslint-plugin-import');
const app = require('./eslint/app');
const server = require('./eslint/server');

const TOOLING = ['./dev', './test', './bench', './server/test'];

// Which folder may not import which: doc/architecture.md gives the reasons.
const zones = [
    {target: './contract', from: ['./server', './src', ...TOOLING]},
    {target: './dev', from: ['./src/native', './test', './bench', './server/test']},
];

const forbidPackages = (regex, message) => ({'no-restricted-imports': ['error', {patterns: [{regex, message}]}]});
const TESTS = ['**/*.test.*', 'server/test/**'];

module.exports = [
    {ignores: ['android/', 'ios/*/', '.dev/', 'coverage/', 'test-results/', 'playwright-report/']},
    ...reactNative,
    {
        rules: {
            'no-void': ['error', {allowAsStatement: true}],
            'no-restricted-syntax': [
                'error',
                {
                    selector: "CallExpression[callee.property.name='pluck'] > Literal[value=/[A-Z][^.]*$/]",
                    message: 'Knex plucks before rows are camelCased, so give the column as SQL spells it.',
                },
            ],
            'react/react-in-jsx-scope': 'off',
        },
    },
    {
        // No rule here reads JSDoc or needs the names of built-in types.
        files: ['**/*.{ts,tsx}'],
        languageOptions: {parserOptions: {jsDocParsingMode: 'none', lib: []}},
    },
    {
        // These rules are slow, and look only at JSX.
        files: ['**/*.ts'],
        rules: {'react/no-unstable-nested-components': 'off', 'react-native/no-inline-styles': 'off'},
    },
    {
        files: ['**/*.{js,ts,tsx}'],
        ignores: TESTS,
        plugins: {import: importPlugin},
        settings: {
            // Otherwise the search for cycles parses every library.
            'import/ignore': ['node_modules'],
            'import/resolver': {node: {extensions: ['.js', '.ts', '.tsx']}},
        },
        rules: {'import/no-restricted-paths': ['error', {zones}]},
    },
    {
        files: ['contract/**/*.ts'],
        ignores: TESTS,
        rules: forbidPackages('^(?!\\.|yup$|luxon$)', 'The contract runs everywhere, so it uses only yup and luxon.'),
    },
    ...app,
    ...server,
];
