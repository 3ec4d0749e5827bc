import {defineConfig} from '@playwright/test';
import acceptance from '../../playwright.config';

// The other tests in this folder need no browser, and run under Node's own runner.
export default defineConfig(acceptance, {
    testDir: '.',
    testMatch: '*.spec.ts',
    globalSetup: '../support/prepareOnce.ts',
    outputDir: '../../test-results',
});
