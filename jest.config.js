// These ship as ES modules or as JSX, which Jest has to compile.
const UNCOMPILED = [
    '@?react-native[^/]*',
    '@rneui',
    '@shopify/flash-list',
    'expo[^/]*',
    'supercluster',
    'kdbush',
    'ensure-string',
    '@exodus/bytes',
];
const COMPILED_RENDERER = 'react-native/Libraries/Renderer/implementations/';

process.env.TZ = 'UTC';

module.exports = {
    preset: '@react-native/jest-preset',
    roots: ['<rootDir>/src', '<rootDir>/test/screens'],
    testMatch: ['**/*.test.{ts,tsx}'],
    resolver: '<rootDir>/test/app/resolver.cjs',
    transform: {'\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js'},
    transformIgnorePatterns: [`node_modules/(?!(${UNCOMPILED.join('|')})/)`, COMPILED_RENDERER],
    setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/app/setup.ts'],
    // Time passes only while a test waits, so the machine's speed can't change what happens first.
    fakeTimers: {
        enableGlobally: true,
        now: Date.parse('2027-01-07T17:00:00Z'),
        doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'],
    },
    // This only stops a hang. A test that is the first to open a screen also waits for Babel to compile it.
    testTimeout: 300_000,
};
