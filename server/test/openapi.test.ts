import assert from 'node:assert/strict';
import {readFile} from 'node:fs/promises';
import {test} from 'node:test';
import {describeApi, OPENAPI_FILE} from '../../dev/openapi/describeApi';

test('doc/openapi.json describes today’s contract', async () => {
    const published = JSON.stringify(JSON.parse(await readFile(OPENAPI_FILE, 'utf8')));
    assert.ok(published === JSON.stringify(describeApi()), 'It is out of date. Run `npm run openapi`.');
});
