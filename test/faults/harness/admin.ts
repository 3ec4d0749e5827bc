import {fileURLToPath} from 'node:url';
import {run} from './manual';

const SCRIPT = fileURLToPath(new URL('../../../server/src/admin/main.ts', import.meta.url));

/** `npm run admin`. A failure has its exit `code` and `stderr`. */
export function runAdmin(DATABASE_URL: string, ...args: string[]) {
    return run(process.execPath, ['--import', 'tsx', SCRIPT, ...args], {env: {DATABASE_URL}});
}
