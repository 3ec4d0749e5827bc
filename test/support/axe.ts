import AxeBuilder from '@axe-core/playwright';
import type {Page} from '@playwright/test';

/** axe, which reports only violations, and whose megabyte of source is not sent again to a page that has it. */
export async function axeOn(page: Page) {
    const axeSource = (await page.evaluate(() => 'axe' in window)) ? '// Already there' : undefined;
    return new AxeBuilder({page, axeSource}).setLegacyMode().options({resultTypes: ['violations']});
}
