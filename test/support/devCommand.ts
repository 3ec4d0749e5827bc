import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {ROOT} from '../../dev/folders';

/** Runs what `npm run dev` runs, on a free port, until it prints its address or ends. */
export async function runDev(environment: Record<string, string>, ...flags: string[]) {
    const child = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts', ...flags], {
        cwd: ROOT,
        env: {...process.env, PORT: '0', DEV_PUBLIC_URL: '', DEV_BASEMAP: '', GEOCODER_URL: '', ...environment},
    });
    const closed = once(child, 'close');
    let output = '';
    const url = await new Promise<string | undefined>(resolve => {
        for (const stream of [child.stdout, child.stderr]) {
            stream.setEncoding('utf8').on('data', text => {
                output += text;
                const address = output.match(/running at (\S+)\n/)?.[1];
                if (address) {
                    resolve(address);
                }
            });
        }
        void closed.then(() => resolve(undefined));
    });
    return {
        url,
        exitCode: child.exitCode,
        output: () => output.trim(),
        async stop() {
            child.kill();
            await closed;
        },
    };
}
