import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {createTestDatabase} from '../../test/database';
import {eventually} from '../../test/eventually';
import {startTestServer} from '../../test/server';
import {enqueue} from './jobs/queue';
import {sendMail} from './mail/sendMail';
import {defineLimit} from './rateLimit';
import {bus, defineTopic, onBusGap} from './realtime/events';

const database = await createTestDatabase({empty: true});
const [first, second] = await Promise.all([startTestServer({database}), startTestServer({database})]);
after(async () => {
    await Promise.all([first.stop(), second.stop()]);
    await database.drop();
});

test('an event reaches another server at commit, never after a rollback, and again after a cut', async () => {
    const topic = defineTopic('greeting');
    const heard = [];
    let gaps = 0;
    topic.subscribe(second.context, event => heard.push(event));
    onBusGap(second.context, () => gaps++);

    const trx = await first.db.transaction();
    await topic.publish(trx, 'rolled back');
    await trx.rollback();
    await first.db.transaction(committed => topic.publish(committed, 'committed'));
    await eventually(() => heard.length > 0);

    await first.db.raw(
        `select pg_terminate_backend(pid) from pg_stat_activity
         where datname = current_database() and query = 'listen sevenish'`,
    );
    await eventually(() => gaps === 2 && bus(second.context).isListening());
    await topic.publish(first.db, 'after the cut');
    await eventually(() => heard.length > 1);
    assert.deepEqual(heard, ['committed', 'after the cut']);
});

test('two servers count against one rate limit, and store no key in clear', async () => {
    const spend = defineLimit({name: 'knock', times: 2, perSeconds: 60, message: 'Too many knocks.'});
    await spend(first.context, 'mara@example.com');
    await spend(second.context, 'mara@example.com');
    await assert.rejects(spend(first.context, 'mara@example.com'), {code: 'RATE_LIMITED', message: 'Too many knocks.'});
    await spend(first.context, 'jo@example.com');
    assert.doesNotMatch(JSON.stringify(await first.db('rateLimits')), /example/);
});

test('a job waits for its time and then runs on one server only', async () => {
    const mails = () => [...first.inbox.mails, ...second.inbox.mails];
    const runAt = new Date(first.clock.now().getTime() + 3_600_000);
    await enqueue(first.context, first.db, sendMail, {to: 'jo@example.com', subject: 'Later', text: 'Hi'}, {runAt});
    await first.advance({minutes: 50});
    assert.equal(mails().length, 0);
    await first.advance({minutes: 10});
    assert.deepEqual(
        mails().map(mail => mail.subject),
        ['Later'],
    );
});
