import {createHash} from 'node:crypto';
import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {ROOT} from '../../dev/folders';

const FOLDER = join(ROOT, 'server/migrations');

function checksum(file: string) {
    // Git may check a file out with either kind of line ending.
    const text = readFileSync(join(FOLDER, file), 'utf8').replaceAll('\r\n', '\n');
    return createHash('sha256').update(text).digest('hex');
}

/** By file name, in the order in which they run. */
export function migrationChecksums(): Record<string, string> {
    const files = readdirSync(FOLDER).filter(file => file.endsWith('.ts'));
    return Object.fromEntries(files.sort().map(file => [file, checksum(file)]));
}
