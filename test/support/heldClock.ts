import type {Page} from '@playwright/test';

/** Runs the steps while the page's clock moves only by `clock.runFor`, so no toast fades and no tap becomes a hold. */
export async function withClockHeld(page: Page, steps: () => Promise<unknown>) {
    const now = await page.evaluate(() => Date.now());
    // `pauseAt` refuses an instant that has passed, so the date is pinned while it is called.
    await page.clock.setFixedTime(now);
    await page.clock.pauseAt(now);
    await page.clock.setSystemTime(now);
    await steps();
    await page.clock.resume();
}
