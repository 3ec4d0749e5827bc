import {sumBy} from 'es-toolkit';
import {globSync} from 'glob';
import assert from 'node:assert/strict';
import {mkdirSync, statSync} from 'node:fs';
import {join, relative} from 'node:path';
import {readJson, readText, run, runNode} from './project';

export interface BundledModule {
    id: number;
    path: string;
    code: string;
}

export const packageOf = ({path}: BundledModule) => path.match(/^(?:.*node_modules\/)?((?:@[^/]+\/)?[^/]+)/)![1];

const HERMESC = `node_modules/hermes-compiler/hermesc/${{darwin: 'osx', win32: 'win64'}[process.platform] ?? 'linux64'}-bin/hermesc`;

/** Metro writes each module as `__d(factory, id, [dependencies]);`, in the order of the source map's paths. */
function splitIntoModules(code: string, sources: string[]): BundledModule[] {
    const [, ...texts] = code.split(/^(?=__d\()/m);
    const paths = sources.slice(-texts.length).map(source => relative('.', source));
    assert.equal(paths[0], 'index.js', 'The modules and their paths are out of step');
    return texts.map((text, index) => ({
        id: Number(text.match(/,(\d+),\[[\w,]*\]\);$/m)![1]),
        path: paths[index],
        code: text,
    }));
}

/** Makes what a store build holds: the minified bundle, its bytecode and its pictures. */
export async function buildReleaseBundle(platform: string, scratch: string) {
    const [script, map, bytecode, assets] = ['js', 'map', 'hbc', 'assets'].map(ending =>
        join(scratch, `${platform}.${ending}`),
    );
    mkdirSync(assets);
    await runNode(
        ...`node_modules/react-native/cli.js bundle --entry-file index.js --dev false --minify true`.split(' '),
        ...['--platform', platform, '--bundle-output', script, '--sourcemap-output', map, '--assets-dest', assets],
    );
    await run(HERMESC, '-emit-binary', '-O', '-w', '-output-source-map', '-out', bytecode, script);
    const code = readText(script);
    return {
        code,
        modules: splitIntoModules(code, readJson(map).sources),
        bytecodeBytes: statSync(bytecode).size,
        assetBytes: sumBy(globSync(`${assets}/**`, {nodir: true}), path => statSync(path).size),
    };
}
