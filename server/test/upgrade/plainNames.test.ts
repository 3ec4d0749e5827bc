import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {up} from '../../migrations/162_plain_names';
import {addPerson} from '../people';
import {startTestServer} from '../server';

const server = await startTestServer();
after(server.stop);

test('a stored name loses its direction controls and colour codes, and nothing else', async () => {
    const names = {'Sam\u202e': 'Sam', '\x1b[31mAna\x1b[0m': 'Ana', 'נועה\u200f 👩‍🍳': 'נועה\u200f 👩‍🍳'};
    for (const [stored, kept] of Object.entries(names)) {
        const person = await addPerson(server);
        await server.db('users').where({id: person.id}).update({displayName: stored});
        await up(server.db);
        assert.equal((await person.call('getAccount')).displayName, kept);
    }
});
