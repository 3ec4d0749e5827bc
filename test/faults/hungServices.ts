import assert from 'node:assert/strict';
import {range} from 'es-toolkit';
import type {Bench} from '../../bench/harness/bench';
import {prepareSite} from '../../bench/harness/server';
import {closeWhenDue} from '../../server/src/features/plans/voting/closingService';
import {enqueue} from '../../server/src/platform/jobs/queue';
import {removeMedia} from '../../server/src/platform/jobs/removeMedia';
import {sendMail} from '../../server/src/platform/mail/sendMail';
import {addPair, connectAs} from '../../server/test/chat';
import {eventually} from '../../server/test/eventually';
import {newAddress} from '../../server/test/people';
import {addPlan} from '../../server/test/plans';
import {pretendGorush} from '../../server/test/standIns/gorush';
import {proxyTo} from './harness/proxy';
import {startServer, type ServerProcess} from './harness/servers';
import {startStandIn} from './harness/standIn';

// So many that waiting for each to time out would take longer than `eventually` allows a hang.
const BACKLOG = 300;

async function queueMails({context, db}: ServerProcess) {
    await db.transaction(async trx => {
        for (const to of range(BACKLOG).map(newAddress)) {
            await enqueue(context, trx, sendMail, {to, subject: 'Your claim', text: 'It was approved.'});
        }
    });
}

/** One message to someone with many phones, so that the server queues the pushes in its own way. */
async function queuePushes(server: ServerProcess) {
    const {ana, ben, id} = await addPair(server);
    const phones = range(BACKLOG).map(() => ({userId: ben.id, createdAt: new Date()}));
    const sessions = await server.db('sessions').insert(phones, ['id as sessionId']);
    await server
        .db('pushTokens')
        .insert(sessions.map(({sessionId}) => ({sessionId, token: sessionId, platform: 'ios'})));
    await (await connectAs(server, ana)).say(id, 'Seven?');
}

/** The verdict is an order, not a time: later work is done while earlier mail and pushes have not even been tried. */
async function hungServices(bench: Bench) {
    const site = await prepareSite(bench);
    const gorush = pretendGorush();
    const smtp = await proxyTo(bench, site.inbox.smtpUrl);
    const relay = await proxyTo(bench, await startStandIn(bench, gorush.app));
    const server = await startServer(bench, site, {
        environment: {SMTP_URL: smtp.url, PUSH_RELAY_URL: relay.url, LOG_LEVEL: 'silent'},
    });
    bench.defer(() => server.child.kill('SIGKILL'));
    const {context, db} = server;
    const untried = async (taskIdentifier: string) =>
        (await db('graphile_worker.jobs').where({taskIdentifier, attempts: 0})).length;

    const plan = await addPlan(server);
    await plan.vote(plan.ana, 'yes');
    await plan.cleo.call('setPushToken', {token: 'cleos-phone', platform: 'ios'});
    await context.media.put('deleted.jpg', Buffer.from('a photo'));

    smtp.stall();
    relay.stall();
    await queueMails(server);
    await queuePushes(server);
    await eventually(() => smtp.keepsSomeoneWaiting() && relay.keepsSomeoneWaiting());

    const dueAt = performance.now();
    await enqueue(context, db, removeMedia, {keys: ['deleted.jpg']});
    await db('plans').where({id: plan.id}).update({closesAt: context.clock.now()});
    await enqueue(context, db, closeWhenDue, {planId: plan.id});
    const decided = () => db('plans').where({id: plan.id, winnerId: plan.places[0].id}).first();
    await eventually(async () => (await decided()) && !(await context.media.get('deleted.jpg')));
    const waitedMs = Math.round(performance.now() - dueAt);
    const [mails, pushes] = [await untried('send_mail'), await untried('send_push')];
    assert.ok(mails > 0 && pushes > 0, 'The plan waited for the hung services');

    relay.mend();
    relay.cut();
    await eventually(() => gorush.received.some(({message}) => message.startsWith('It’s decided')));
    assert.ok((await untried('send_mail')) > 0, 'The pushes waited for the mail');
    assert.deepEqual(site.inbox.mails, []);

    smtp.mend();
    smtp.cut();
    await eventually(() => site.inbox.mails.length > 0);
    return [`A plan closed and a file was removed in ${waitedMs} ms, ahead of ${mails} mails and ${pushes} pushes`];
}

export const trials = {lanes: hungServices};
