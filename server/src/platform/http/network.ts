import type {Request} from 'express';
import ipaddr from 'ipaddr.js';

/** The caller's key in a rate limit. An IPv6 subscriber can take any address of a /64, so that counts as one. */
export function networkOf({ip = ''}: Pick<Request, 'ip'>): string {
    const address = ipaddr.isValid(ip) ? ipaddr.process(ip) : ip;
    return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : String(address);
}
