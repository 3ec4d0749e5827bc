// Writes the licences that About shows.
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {LICENCES_FILE} from '../../dev/licences/listLicences';
import {shippedLicences} from './licences';
import {buildReleaseBundle} from './releaseBundle';

const scratch = mkdtempSync(join(tmpdir(), 'sevenish-licences-'));
await buildReleaseBundle('ios', scratch);
await buildReleaseBundle('android', scratch);
writeFileSync(LICENCES_FILE, JSON.stringify(await shippedLicences(scratch)));
rmSync(scratch, {recursive: true});
