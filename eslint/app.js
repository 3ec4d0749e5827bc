const importPlugin = require('eslint-plugin-import');

const TOOLING = ['./dev', './test', './bench'];
const TESTS = ['**/*.test.*'];
const PLAIN = ['factories', 'entities', 'utils', 'styles', 'definitions'];
const EXTENSIONS = ['.js', '.ts', '.tsx'];
const inApp = (...folders) => folders.map(folder => `./src/${folder}`);

// Which folder may not import which: doc/app.md gives the order.
const zones = [
    {target: ['./src', './index.js'], from: ['./server', ...TOOLING]},
    {target: './index.js', from: './src', except: ['./launch.tsx', './native']},
    {target: inApp('launch.tsx', 'screens'), from: inApp('native')},
    {target: inApp('native'), from: inApp('screens')},
    {target: inApp('components'), from: inApp('native', 'screens')},
    {target: inApp('hooks'), from: inApp('native', 'screens', 'components')},
    {target: inApp('services'), from: inApp('native', 'screens', 'components', 'hooks')},
    {target: inApp(...PLAIN), from: inApp('native', 'screens', 'components', 'hooks', 'services')},
];

const NOT_ON_A_PHONE = {
    regex: '^(@sevenish/server|react-native-web|react-dom|node:)',
    message: 'A phone cannot load this.',
};
const MODAL = {
    regex: '^(react-native|@rneui/.+)$',
    importNames: ['Modal', 'Overlay', 'Dialog', 'BottomSheet', 'Tooltip'],
    message: 'Use Popup, Sheet or useDialogs, which close before the app shows another screen.',
};
const REACT = [
    {
        regex: '^(react|zustand)$',
        allowTypeImports: true,
        message: 'This folder holds no React. Stores come from zustand/vanilla.',
    },
    {regex: '.', importNamePattern: '^use([A-Z]|$)', message: 'This folder holds no React. Write a hook in src/hooks.'},
];
// A component's own `const useStyles = themedStyles(…)` is its style sheet, and stays with it.
const HOOK = {
    selector:
        ':matches(FunctionDeclaration, ExportNamedDeclaration > * > VariableDeclarator, VariableDeclarator[init.params])[id.name=/^use[A-Z]/]',
    message: 'Hooks live in src/hooks.',
};

module.exports = [
    {
        files: ['src/**/*.{ts,tsx}', 'index.js'],
        ignores: TESTS,
        plugins: {import: importPlugin},
        settings: {
            'import/extensions': EXTENSIONS,
            'import/ignore': ['node_modules'],
            'import/resolver': {node: {extensions: EXTENSIONS}},
        },
        rules: {
            'import/no-cycle': ['error', {ignoreExternal: true}],
            'import/no-restricted-paths': ['error', {zones}],
            'no-restricted-imports': ['error', {patterns: [NOT_ON_A_PHONE, MODAL]}],
            'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'sessionStorage', 'crypto'],
        },
    },
    {
        files: ['src/**/*.{ts,tsx}'],
        ignores: [...TESTS, 'src/hooks/**'],
        rules: {'no-restricted-syntax': ['error', HOOK]},
    },
    {
        files: [`src/{services,${PLAIN.join()}}/**/*.{ts,tsx}`],
        ignores: TESTS,
        rules: {'no-restricted-imports': ['error', {patterns: [NOT_ON_A_PHONE, ...REACT]}]},
    },
];
