import {availableParallelism} from 'node:os';
import {defineConfig} from '@playwright/test';

export default defineConfig({
    testDir: 'test/acceptance',
    globalSetup: './test/support/prepareOnce.ts',
    fullyParallel: true,
    // Each worker runs a whole server, and a stock PostgreSQL takes 100 connections.
    workers: availableParallelism() < 4 ? 2 : 3,
    forbidOnly: Boolean(process.env.CI),
    reporter: 'list',
    // These only stop a hang: they measure nothing.
    timeout: 300_000,
    expect: {timeout: 60_000},
    use: {actionTimeout: 60_000, screenshot: 'only-on-failure'},
});
