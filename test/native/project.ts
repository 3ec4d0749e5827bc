import assert from 'node:assert/strict';
import {execFile} from 'node:child_process';
import {readFileSync} from 'node:fs';
import {promisify} from 'node:util';
import {XMLParser, XMLValidator} from 'fast-xml-parser';
import {globSync} from 'glob';

export const APP_ID = 'app.sevenish';

export const PATCHES = globSync('patches/*.patch').sort();

export const readText = (path: string) => readFileSync(path, 'utf8');

export const readJson = (path: string) => JSON.parse(readText(path));

/** Elements come as arrays, and attributes without their `android:` or `tools:`. */
export function readXml(path: string) {
    assert.equal(XMLValidator.validate(readText(path)), true, `${path} is not well-formed XML`);
    return new XMLParser({
        ignoreAttributes: false,
        attributeNamePrefix: '',
        removeNSPrefix: true,
        isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
    }).parse(readText(path));
}

export async function run(program: string, ...parameters: string[]): Promise<string> {
    return (await promisify(execFile)(program, parameters, {maxBuffer: 2 ** 28})).stdout;
}

export const runNode = (...parameters: string[]) => run(process.execPath, ...parameters);

export function assertNone(found: string[], complaint: string): void {
    assert.ok(found.length === 0, `${complaint}: ${[...new Set(found)].join(', ')}`);
}
