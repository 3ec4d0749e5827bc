import {expect, type Page} from '@playwright/test';

/** Runs in the page before the app does, which sends all its requests this way. */
export function countRequests() {
    const {send} = XMLHttpRequest.prototype;
    window.requestsUnderWay = 0;
    XMLHttpRequest.prototype.send = function (body) {
        window.requestsUnderWay++;
        this.addEventListener('loadend', () => window.requestsUnderWay--);
        send.call(this, body);
    };
}

/** Runs in the page. Spinners and the ticker never stop, so neither they nor any sideways movement count. */
async function layoutAtRest(): Promise<string | undefined> {
    const PARTS = ':is(.screen[data-visible=true], [aria-modal]) :not([role=progressbar] *)';
    const STILL_FRAMES = 3;
    const layouts = new Set<string>();
    for (let frame = 0; frame < STILL_FRAMES; frame++) {
        // The app animates on the page's controlled clock, but hears of sizes only when Chromium really draws.
        await new Promise(requestAnimationFrame);
        await new Promise(drawn => new ResizeObserver((_, self) => drawn(self.disconnect())).observe(document.body));

        const parts = [...document.querySelectorAll<HTMLElement>(PARTS)];
        layouts.add(parts.map(part => [part.getBoundingClientRect().top, part.offsetWidth, part.className]).join());
        const isFading = document
            .getAnimations()
            .some(({playState, effect}) => playState === 'running' && !effect.target.closest('[role=progressbar]'));
        if (layouts.size > 1 || isFading || window.requestsUnderWay > 0 || document.fonts.status === 'loading') {
            return undefined;
        }
    }
    return [...layouts][0];
}

/** Waits until a phone has no request under way and nothing on its screen moves. Gives the layout, for comparing. */
export async function settle(phone: Page): Promise<string> {
    let layout;
    await expect
        .poll(async () => (layout = await phone.evaluate(layoutAtRest)), {intervals: [0], message: 'The phone settles'})
        .toBeTruthy();
    return layout;
}
