import {countBy, isEqual} from 'es-toolkit';
import assert from 'node:assert/strict';
import {join} from 'node:path';
import {LICENCES_FILE, listLicences} from '../../dev/licences/listLicences';
import {readJson} from './project';

/** Both release bundles must have been built in `scratch`. */
export const shippedLicences = (scratch: string) =>
    listLicences(['ios', 'android'].flatMap(platform => readJson(join(scratch, `${platform}.map`)).sources));

export async function checkLicences(scratch: string): Promise<string[]> {
    const licences = await shippedLicences(scratch);
    assert.ok(isEqual(readJson(LICENCES_FILE), licences), 'The list of licences is stale. Run `npm run licences`.');
    const counts = Object.entries(countBy(licences.works, ({licence}) => licence));
    return [counts.map(([licence, count]) => `${count} ${licence}`).join(', ')];
}
