import assert from 'node:assert/strict';
import {after, it} from 'node:test';
import {range} from 'es-toolkit';
import {addPair, bodiesFor, connectAs} from '../../../../test/chat';
import {eventually} from '../../../../test/eventually';
import {startTestServer} from '../../../../test/server';
import {lockThreads} from '../threads/threadQueries';
import {sendUnlessBusy} from './sendingService';

const server = await startTestServer();
after(() => server.stop());

function whileLocked(id, work) {
    return server.db.transaction(async trx => {
        await lockThreads(trx, [id]);
        await work(trx);
    });
}

const someoneWaits = () =>
    eventually(() =>
        server.db('pgStatActivity').whereRaw('datname = current_database()').where({waitEventType: 'Lock'}).first(),
    );

it('stores the rest of a batch while one of its threads is busy, and still refuses an unknown thread', async () => {
    const [busy, free] = [await addPair(server), await addPair(server)];
    const drafts = [busy, free, {...free, id: free.ana.id}, busy, free].map(({ana, id}, turn) => ({
        senderId: ana.id,
        conversationId: id,
        clientId: `${turn}`,
        body: `${turn}`,
    }));
    await whileLocked(busy.id, async () => {
        const answers = await sendUnlessBusy(server.context, drafts);
        assert.deepEqual(
            answers.map(answer => answer?.code ?? answer?.clientId),
            [undefined, '1', 'NOT_FOUND', undefined, '4'],
        );
    });
    assert.deepEqual([await bodiesFor(busy.ben, busy.id), await bodiesFor(free.ben, free.id)], [[], ['1', '4']]);
});

it('waits in the end for a thread that stays busy, and keeps its order', async () => {
    const {ana, ben, id} = await addPair(server);
    const phone = await connectAs(server, ana);
    const bodies = range(20).map(String);
    await whileLocked(id, async () => {
        bodies.forEach(body => phone.send({type: 'message', conversationId: id, clientId: body, body}));
        await someoneWaits();
        assert.deepEqual(phone.all('ack'), []);
    });
    await phone.waitFor('ack', bodies.length);
    assert.deepEqual(await bodiesFor(ben, id), bodies);
});

it('withholds a message that was put off while its sender was being blocked', async () => {
    const {ana, ben, id} = await addPair(server);
    const phone = await connectAs(server, ana);
    await whileLocked(id, async trx => {
        phone.send({type: 'message', conversationId: id, clientId: 'late', body: 'Too late'});
        await someoneWaits();
        await trx('blocks').insert({blockerId: ben.id, blockedId: ana.id, createdAt: server.clock.now()});
    });
    await phone.waitFor('ack');
    assert.deepEqual([await bodiesFor(ana, id), await bodiesFor(ben, id)], [['Too late'], []]);
});
