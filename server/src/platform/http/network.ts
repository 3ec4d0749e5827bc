import type {IncomingMessage} from 'node:http';
import express, {type Express, type Request} from 'express';
import ipaddr from 'ipaddr.js';
import {perServer, type Context} from '../context';

/** An app whose requests know their caller's address, through the proxies that the operator trusts. */
export function appBehindProxies({settings: {TRUST_PROXY}}: Context): Express {
    try {
        return express().set('trust proxy', /^\d+$/.test(TRUST_PROXY) ? Number(TRUST_PROXY) : TRUST_PROXY);
    } catch {
        throw new Error('TRUST_PROXY must be the number of proxies, or their addresses with commas between them.');
    }
}

/** The caller's key in a rate limit. An IPv6 subscriber can take any address of a /64, so that counts as one. */
export function networkOf({ip = ''}: Pick<Request, 'ip'>): string {
    const address = ipaddr.isValid(ip) ? ipaddr.process(ip) : ip;
    return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : String(address);
}

const handshakeApp = perServer(appBehindProxies);

/** `networkOf` for a WebSocket handshake, which Node doesn't pass to Express. */
export function networkOfHandshake(context: Context, request: IncomingMessage): string {
    return networkOf(Object.setPrototypeOf(request, handshakeApp(context).request));
}
