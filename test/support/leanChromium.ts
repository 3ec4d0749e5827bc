import {chromium} from '@playwright/test';
import {findChromium} from '../../dev/drive/chromium';

// Even headless, each new window builds its address bar's pop-ups as web pages, and starts a spare renderer process.
const UNSEEN_FEATURES = 'WebUIOmniboxPopup,WebUIOmniboxAimPopup,SpareRendererForSitePerProcess';

/** Launch options. Chromium heeds only the last list of disabled features, so this one has to repeat Playwright's. */
export async function leanChromium() {
    const executablePath = findChromium();
    const usual = await chromium.launchServer({executablePath, host: '127.0.0.1'});
    const disabled = usual.process().spawnargs.find(flag => flag.startsWith('--disable-features='));
    await usual.kill();
    return {executablePath, args: [`${disabled},${UNSEEN_FEATURES}`]};
}
