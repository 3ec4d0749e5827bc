import type {Page} from '@playwright/test';

/** Counts in the page, so that no tap can go uncounted. */
export async function countTaps(phone: Page, steps: () => Promise<void>) {
    const counter = await phone.evaluateHandle(() => {
        const taps = {count: 0};
        window.addEventListener('pointerdown', () => taps.count++, {capture: true});
        return taps;
    });
    await steps();
    return (await counter.jsonValue()).count;
}
