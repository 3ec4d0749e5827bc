const {readdirSync} = require('node:fs');
const {join} = require('node:path');
const ownTablesOnly = require('./ownTablesOnly');

// A feature imports only those in earlier rows. doc/architecture.md draws them.
const FEATURE_ROWS = [
    ['moderation', 'notifications'],
    ['areas'],
    ['accounts'],
    ['friends'],
    ['places', 'recentNotices'],
    ['search', 'photos', 'ratings', 'happening', 'surveys', 'chat'],
    ['lists'],
    ['crews', 'matches'],
    ['plans', 'claims', 'additions', 'edits', 'imports', 'reports'],
    ['suggestions', 'memories', 'mailings', 'stats', 'consoleAccess'],
];

const inServer = (...paths) => paths.map(path => `./server/src/${path}`);
const indexesOf = features => features.map(feature => `./${feature}/index.ts`);
const ENTRY_POINTS = inServer('main.ts', 'createServer.ts', 'runCommand.ts', 'admin');
const TESTS = ['**/*.test.*', 'server/test/**'];

const featureZones = readdirSync(join(__dirname, '../server/src/features'), {withFileTypes: true})
    .filter(entry => entry.isDirectory())
    .map(({name}) => {
        const row = FEATURE_ROWS.findIndex(features => features.includes(name));
        if (row < 0) {
            throw new Error(`Give the feature ${name} a row in eslint/server.js.`);
        }
        return {
            target: inServer(`features/${name}`),
            from: inServer('features'),
            except: [`./${name}`, ...indexesOf(FEATURE_ROWS.slice(0, row).flat())],
            message: 'A feature imports only the rows above its own, and only through their index.ts.',
        };
    });

const zones = [
    {target: './server', from: ['./src', './dev', './test', './bench', './server/test']},
    {target: './server/migrations', from: './server/src'},
    {target: inServer('platform', 'adapters'), from: inServer('features')},
    {target: inServer('platform', 'adapters', 'features', 'web'), from: [...inServer('console'), ...ENTRY_POINTS]},
    {target: inServer('platform', 'adapters', 'features', 'console'), from: inServer('web')},
    {
        target: [...inServer('console', 'web'), ...ENTRY_POINTS],
        from: inServer('features'),
        except: ['./index.ts', ...indexesOf(FEATURE_ROWS.flat())],
        message: 'Import a feature through its index.ts.',
    },
    ...featureZones,
];

const NO_REACT_NATIVE = {regex: '^(@?react-native|expo)', message: 'The server installs without React Native.'};
const NO_SQL = 'A page reads its form, calls a service and renders. Queries belong to a feature.';

module.exports = [
    {
        files: ['server/**/*.{ts,tsx}'],
        ignores: TESTS,
        settings: {'import/parsers': {'@typescript-eslint/parser': ['.ts', '.tsx']}},
        rules: {
            'import/no-restricted-paths': ['error', {zones}],
            'import/no-cycle': ['error', {ignoreExternal: true}],
            'no-restricted-imports': ['error', {patterns: [NO_REACT_NATIVE]}],
        },
    },
    {
        files: ['server/src/{features,platform}/**/*.{ts,tsx}'],
        ignores: TESTS,
        plugins: {sevenish: {rules: {'own-tables-only': ownTablesOnly}}},
        rules: {'sevenish/own-tables-only': 'error'},
    },
    {
        files: ['server/src/{console,web}/**/*.{ts,tsx}'],
        ignores: TESTS,
        rules: {
            'no-restricted-imports': [
                'error',
                {patterns: [NO_REACT_NATIVE, {regex: '^(knex|pg)$|platform/database/(?!types)', message: NO_SQL}]},
            ],
            'no-restricted-syntax': [
                'error',
                ...['callee.name', 'callee.property.name', 'callee.object.name', 'callee.object.property.name'].map(
                    path => ({selector: `CallExpression[${path}='db']`, message: NO_SQL}),
                ),
            ],
        },
    },
];
