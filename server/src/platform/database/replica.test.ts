import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {createTestDatabase} from '../../../test/database';
import {eventually} from '../../../test/eventually';
import {assertDiscreet} from '../../../test/logs';
import {addPerson} from '../../../test/people';
import {addPlace, TOWN} from '../../../test/places';
import {quietPort} from '../../../test/ports';
import {startTestServer} from '../../../test/server';
import {createLog} from '../monitoring/log';

const other = await createTestDatabase({durable: false});
after(other.drop);

for (const [what, DATABASE_READ_URL, code] of [
    ['another site’s database', other.url, 'NOT_A_REPLICA'],
    ['nothing', `postgresql://sevenish:telltale@127.0.0.1:${await quietPort()}/sevenish`, 'ECONNREFUSED'],
]) {
    test(`with ${what} at DATABASE_READ_URL, the log says why and search uses the primary`, async t => {
        let lines = '';
        const log = createLog('warn', {write: line => (lines += line)});
        const server = await startTestServer({environment: {DATABASE_READ_URL}, log});
        t.after(server.stop);
        const place = await addPlace(server);
        await eventually(() => lines.includes(`"code":"${code}"`));

        const {items} = await (await addPerson(server)).call('searchRestaurants', {bbox: TOWN.bbox});
        assert.equal(items[0].id, place.id);
        assertDiscreet(lines);
    });
}
