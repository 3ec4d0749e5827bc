import type {Page} from '@playwright/test';
import {axeOn} from './axe';
import {settle} from './settle';

/** Runs in the page. A switch is left out, since its whole row flips it. */
function measure(): string[] {
    const CONTROLS = 'button, input, textarea, [role=button], [role=link], [role=radio], [role=checkbox]';
    const SMALLEST_TARGET = 43.5;
    const flaws: string[] = [];

    for (const element of document.querySelectorAll<HTMLElement>('.screen[data-visible=true] *, [aria-modal] *')) {
        const {left, right, width, height} = element.getBoundingClientRect();
        if (width === 0 || element.closest('[aria-hidden=true], .map')) {
            continue;
        }
        const name = element.ariaLabel ?? element.textContent.slice(0, 60);
        const isControl = element.matches(CONTROLS);
        const texts = [...element.childNodes].filter(node => node instanceof Text);
        let slides = false;
        for (let outer = element.parentElement; outer; outer = outer.parentElement) {
            const {overflowX, flexDirection} = getComputedStyle(outer);
            slides ||= ['auto', 'hidden'].includes(overflowX) && flexDirection === 'row';
        }

        if (element.matches('[tabindex="0"]') && !isControl && !element.role) {
            flaws.push(`“${name}” has no role`);
        }
        if (isControl && element.role !== 'switch' && Math.min(width, height) < SMALLEST_TARGET) {
            flaws.push(`“${name}” is only ${Math.round(width)} by ${Math.round(height)}`);
        }
        if ((isControl || texts.length > 0) && !slides && (left < -0.5 || right > innerWidth + 0.5)) {
            flaws.push(`“${name}” runs off the screen`);
        }
        for (const text of texts) {
            for (const {0: word, index} of text.data.matchAll(/(?<!\S)\p{L}{2,11}(?!\S)/gu)) {
                const range = new Range();
                range.setStart(text, index);
                range.setEnd(text, index + word.length);
                if (new Set([...range.getClientRects()].map(({top}) => top)).size > 1) {
                    flaws.push(`“${word}” breaks in two`);
                }
            }
        }
    }
    return flaws;
}

async function inspect(page: Page): Promise<string[]> {
    const axe = await axeOn(page);
    const {violations} = await axe
        .exclude('.screen[data-visible=false]')
        // A phone's scroll views need no keyboard focus.
        .disableRules('scrollable-region-focusable')
        .analyze();
    const serious = violations
        .filter(({impact}) => impact === 'serious' || impact === 'critical')
        .flatMap(({id, nodes}) => nodes.map(({html}) => `${id}: ${html}`));
    return [...serious, ...(await page.evaluate(measure))];
}

/**
 * What axe finds serious, and any control or text that has no role, is too small for a thumb or doesn't fit. A screen
 * that changed while it was being inspected is inspected again.
 */
export async function findFlaws(page: Page): Promise<string[]> {
    const layout = await settle(page);
    const flaws = await inspect(page);
    return layout === (await settle(page)) ? flaws : findFlaws(page);
}
