import {defineConfig} from '@playwright/test';
import acceptance from './playwright.config';

// The other tests in that folder need no browser, and run under Node's own runner.
export default defineConfig(acceptance, {testDir: 'test/data', testMatch: '*.spec.ts'});
