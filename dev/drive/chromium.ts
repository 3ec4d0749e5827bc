import which from 'which';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string {
    const {CHROMIUM_PATH} = process.env;
    const path = (CHROMIUM_PATH ? [CHROMIUM_PATH] : COMMANDS)
        .map(command => which.sync(command, {nothrow: true}))
        .find(Boolean);
    if (!path) {
        throw new Error('Can’t find Chromium. Install it so that it is on PATH, or set CHROMIUM_PATH.');
    }
    return path;
}
