import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import {endpoints} from '@sevenish/contract';
import {endpointRules} from '../access/endpointRules';
import {createFixture} from '../fixture';
import {visit} from '../fixture/web';
import {oddRequestFor} from './encoding';

// Each try counts against its rate limit, and gets a socket's ticket of its own.
const ROW_COUNTS = `
    select string_agg(format('(select count(*) from %1$I) as %1$I', tablename), ', ') as counts
    from pg_tables where schemaname = 'public' and tablename not in ('rate_limits', 'sockets')`;

const fixture = await createFixture();
after(fixture.server.stop);
const {server, cast} = fixture;
const [{counts}] = (await server.db.raw(ROW_COUNTS)).rows;

test('the fixture sees a change, and undoes it and all that followed from it', async () => {
    const rowCounts = async () => (await server.db.raw(`select ${counts}`)).rows;
    const before = await rowCounts();
    await server.db('users').update({displayName: server.db.ref('displayName')});
    assert.deepEqual(await fixture.changedTables(), []);
    await server.db('users').update({displayName: 'Sam'});
    assert.deepEqual(await fixture.changedTables(), ['users']);
    await server.db('plans').delete();

    await fixture.restore();
    assert.deepEqual([await fixture.changedTables(), await rowCounts()], [[], before]);
});

// deploy/nginx.conf relies on this.
for (const [name, rules] of Object.entries(endpointRules(fixture))) {
    const endpoint = endpoints[name];
    if (['POST', 'PATCH'].includes(endpoint.method)) {
        test(`${name} adds nothing when it is sent again`, async t => {
            t.after(fixture.restore);
            const [allowed, input] = rules.find(([roles]) => roles.length > 0);
            const clientId = endpoint.input?.fields.clientId && {clientId: randomUUID()};
            const {path, ...request} = oddRequestFor(endpoint, {...input, ...clientId});
            async function send() {
                const {status} = await visit(cast[allowed.at(-1)], server.url + path, request);
                await server.finishJobs();
                return {status, rows: (await server.db.raw(`select ${counts}`)).rows};
            }
            const [first, second] = [await send(), await send()];
            assert.ok(first.status < 300 && second.status < 500, `${first.status}, then ${second.status}`);
            assert.deepEqual(second.rows, first.rows);
        });
    }
}
