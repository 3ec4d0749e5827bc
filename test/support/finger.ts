import type {Page} from '@playwright/test';
import {withClockHeld} from './heldClock';
import {settle} from './settle';

type Spot = [x: number, y: number];

const STEPS = 12;
const STEP_MS = 32;
const HOLD_MS = 150;

/** Runs in the page. As on a phone, a tap stays with its control, even if that shifts before the finger lifts. */
export function keepTapsOnTarget() {
    window.addEventListener('pointerdown', ({target, pointerId}) => target.setPointerCapture(pointerId), true);
}

/** Runs in the page. A button with a spinner ignores taps, and this makes Playwright wait for it, as a person would. */
export function waitForBusyButtons() {
    const sheet = new CSSStyleSheet();
    sheet.replaceSync('[aria-busy=true], [aria-busy=true] * {pointer-events: none !important}');
    document.adoptedStyleSheets.push(sheet);
}

/** Runs in the page. A test clicks faster than a person can aim, so its clicks are dated a second apart, unless double. */
export function pauseBetweenTaps() {
    let pausedMs = 0;
    function postdate(event) {
        pausedMs += event.type === 'mousedown' && event.detail < 2 ? 1000 : 0;
        Object.defineProperty(event, 'timeStamp', {value: event.timeStamp + pausedMs});
    }
    ['mousedown', 'mousemove', 'mouseup'].forEach(type => window.addEventListener(type, postdate, true));
}

/** Drags at the same speed on every machine, stops before letting go, and waits for what was dragged to settle. */
export async function drag(phone: Page, [fromX, fromY]: Spot, [toX, toY]: Spot) {
    await settle(phone);
    await withClockHeld(phone, async () => {
        await phone.mouse.move(fromX, fromY);
        await phone.mouse.down();
        for (let step = 1; step <= STEPS; step++) {
            await phone.clock.runFor(STEP_MS);
            await phone.mouse.move(fromX + ((toX - fromX) * step) / STEPS, fromY + ((toY - fromY) * step) / STEPS);
        }
        await phone.clock.runFor(HOLD_MS);
        await phone.mouse.up();
    });
    await settle(phone);
}
