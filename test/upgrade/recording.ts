import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {ROOT} from '../../dev/folders';

/** Stands in a recording for the server's address, which is another in every run. */
export const RECORDED_URL = 'http://sevenish.test';

export const recordingPath = (release: string, name = '') => join(ROOT, 'test/upgrade', release, name);

export function readRecording(release: string, name: string, serverUrl = RECORDED_URL) {
    return JSON.parse(readFileSync(recordingPath(release, name), 'utf8').replaceAll(RECORDED_URL, serverUrl));
}
