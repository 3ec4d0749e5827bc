import {once} from 'node:events';
import {connect, createServer, type AddressInfo, type NetConnectOpts, type Socket} from 'node:net';
import {noop} from 'es-toolkit';
import pg from 'pg';
import type {Bench} from '../../../bench/harness/bench';
import {LOOPBACK} from '../../../bench/harness/processes';

interface Link {
    ends: Socket[];
    silent: boolean;
}

/** A TCP proxy on loopback, which fails on request as networks and services do. */
async function startProxy(bench: Bench, target: NetConnectOpts) {
    const links = new Set<Link>();
    let mode: 'pass' | 'refuse' | 'stall' = 'pass';
    let calledInVain = false;
    let overhear: (bytes: Buffer) => void = noop;

    function carry(link: Link, from: Socket, to: Socket) {
        from.setNoDelay().on('error', noop);
        from.on('data', bytes => link.silent || to.write(bytes));
        from.on('data', bytes => link.silent || overhear(bytes));
        from.on('close', () => !link.silent && links.delete(link) && to.end());
    }

    const listener = createServer(caller => {
        if (mode === 'refuse') {
            return caller.on('error', noop).resetAndDestroy();
        }
        const service = connect(target);
        const link = {ends: [caller, service], silent: mode === 'stall'};
        calledInVain ||= link.silent;
        caller.on('data', () => (calledInVain ||= link.silent));
        links.add(link);
        carry(link, caller, service);
        carry(link, service, caller);
    });
    await once(listener.listen(0, LOOPBACK), 'listening');

    function cut() {
        links.forEach(({ends}) => ends.forEach(end => end.destroy()));
        links.clear();
    }

    function silence() {
        links.forEach(link => (link.silent = true));
    }

    bench.defer(() => listener.close() && cut());
    return {
        host: `${LOOPBACK}:${(listener.address() as AddressInfo).port}`,
        /** Closes the open connections. */
        cut,
        /** The open connections pass nothing more, not even their closing. New ones work, as after a failover. */
        silence,
        /** Cuts, and refuses callers until mended. */
        refuse() {
            mode = 'refuse';
            cut();
        },
        /** Accepts callers and never answers them, until mended. */
        stall() {
            mode = 'stall';
            calledInVain = false;
            silence();
        },
        /** Whether a text goes by while `work` runs. */
        async carries(text: string, work: () => Promise<unknown>) {
            const heard: Buffer[] = [];
            overhear = bytes => heard.push(bytes);
            await work().finally(() => (overhear = noop));
            return Buffer.concat(heard).includes(text);
        },
        /** New connections go to another port, as when a name is pointed at another machine. */
        moveTo(port: number) {
            target = {host: LOOPBACK, port};
        },
        /** Whether anyone has called since the stall began. */
        keepsSomeoneWaiting: () => calledInVain,
        /** Callers who are waiting go on waiting, so only their own timeout frees them. */
        mend() {
            mode = 'pass';
        },
    };
}

/** A proxy to the service at an address, and the same address through the proxy. */
export async function proxyTo(bench: Bench, address: string, target?: NetConnectOpts) {
    const url = new URL(address);
    const proxy = await startProxy(bench, target ?? {host: url.hostname, port: Number(url.port)});
    url.host = proxy.host;
    url.searchParams.delete('host');
    return {...proxy, url: url.href};
}

export function proxyToDatabase(bench: Bench, connectionString: string) {
    const {host, port} = new pg.Client({connectionString});
    return proxyTo(bench, connectionString, host.startsWith('/') ? {path: `${host}/.s.PGSQL.${port}`} : {host, port});
}
