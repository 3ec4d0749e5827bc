// These ship as ES modules or as JSX, which Jest has to compile.
const UNCOMPILED = ['@?react-native[^/]*', '@rneui', '@shopify/flash-list', 'expo[^/]*', 'supercluster', 'kdbush'];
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
    setupFilesAfterEnv: ['<rootDir>/test/app/setup.ts', '<rootDir>/test/app/time.ts'],
    fakeTimers: {now: Date.parse('2027-01-07T17:00:00Z')},
    // A test that is the first to open a screen also waits for Babel to compile it.
    testTimeout: 60_000,
};
