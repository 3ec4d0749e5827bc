import {randomInt} from 'node:crypto';
import getPort, {portNumbers} from 'get-port';

/** A free port below those that the system hands out by itself, so no other socket takes it before it is used. */
export function quietPort(): Promise<number> {
    return getPort({host: '127.0.0.1', port: portNumbers(randomInt(20_000, 30_000), 32_000)});
}
