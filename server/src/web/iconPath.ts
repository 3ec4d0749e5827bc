import * as mdi from '@mdi/js';
import {camelCase} from 'es-toolkit';

/** The outline of an icon that the contract names as the app does: `pot-steam`. */
export function iconPath(name: string): string {
    return mdi[camelCase(`mdi-${name}`) as Extract<keyof typeof mdi, `mdi${string}`>];
}
