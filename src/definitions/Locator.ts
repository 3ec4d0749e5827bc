import type {Point} from '@sevenish/contract';

export type LocateResult = {status: 'found'; position: Point} | {status: 'denied'} | {status: 'unavailable'};

export interface Locator {
    /** Shows the system's permission prompt the first time. An approximate position is accepted. */
    locate(): Promise<LocateResult>;
}
