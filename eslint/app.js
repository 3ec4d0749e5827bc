const importPlugin = require('eslint-plugin-import');

const TOOLING = ['./dev', './test', './bench'];
const TESTS = ['**/*.test.*'];
const inApp = (...folders) => folders.map(folder => `./src/${folder}`);

// Which folder may not import which: doc/app.md gives the order.
const zones = [
    {target: ['./src', './index.js'], from: ['./server', ...TOOLING]},
    {target: './index.js', from: './src', except: ['./launch.tsx', './native']},
    {target: inApp('launch.tsx', 'screens'), from: inApp('native')},
    {target: inApp('components', 'services'), from: inApp('native', 'screens')},
    {target: inApp('native'), from: inApp('screens')},
    {
        target: inApp('factories', 'entities', 'utils', 'styles', 'definitions'),
        from: inApp('native', 'screens', 'components', 'services'),
    },
];

const NOT_ON_A_PHONE = {
    regex: '^(@sevenish/server|react-native-web|react-dom|node:)',
    message: 'A phone cannot load this.',
};

module.exports = [
    {
        files: ['src/**/*.{ts,tsx}', 'index.js'],
        ignores: TESTS,
        plugins: {import: importPlugin},
        settings: {'import/resolver': {node: {extensions: ['.js', '.ts', '.tsx']}}},
        rules: {
            'import/no-restricted-paths': ['error', {zones}],
            'no-restricted-imports': ['error', {patterns: [NOT_ON_A_PHONE]}],
            'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'sessionStorage', 'crypto'],
        },
    },
];
