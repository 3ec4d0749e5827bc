import {findChromium} from '../dev/drive/chromium';
import {administer} from '../dev/server/localDatabase';

/** Ends the process with one line of advice if PostgreSQL or Chromium can't be used. */
export async function checkPrerequisites(): Promise<void> {
    try {
        findChromium();
        await administer(async () => undefined);
    } catch (error) {
        console.error((error as Error).message);
        process.exit(1);
    }
}
