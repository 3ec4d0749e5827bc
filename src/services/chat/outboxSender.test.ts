import fc from 'fast-check';
import {createFakeSockets} from '../../../test/app/fakeSocket';
import {ANSWER_TIMEOUT_MS, createSocketClient} from '../socket/socketClient';
import {createOutbox} from './outbox';
import {startOutboxSender} from './outboxSender';

const HOUR_MS = 3_600_000;

/** The real outbox, sender and socket client, on a disk and a server that outlive a restart of the app. */
async function createWorld() {
    const stored = [];
    const attempts = [];
    let disk = 'null';
    const storage = {read: async () => JSON.parse(disk), write: async value => (disk = JSON.stringify(value))};
    const sockets = createFakeSockets(({clientId, body}) => {
        if (body === 'refused') {
            return {type: 'error', clientId, code: 'FORBIDDEN', message: 'No.'};
        }
        const seq = stored.indexOf(clientId) + 1 || stored.push(clientId);
        return {type: 'ack', clientId, id: clientId, seq, sentAt: ''};
    });
    const parts = {openSocket: sockets.openSocket, fetchAddress: async () => String(attempts.push(Date.now()))};

    const world = {
        stored,
        attempts,
        sockets,
        confirmed: [],
        outbox: undefined,
        client: undefined,
        states: () => world.outbox.all().map(({state}) => state),
        write: (body, conversationId = 'thread') =>
            world.outbox.add({clientId: body, conversationId, body, state: 'waiting'}),
        async launch() {
            world.client?.setWanted(false);
            world.outbox = createOutbox(jest.fn());
            const onSent = ({clientId}) => world.confirmed.push(clientId);
            world.client = createSocketClient(parts);
            startOutboxSender(world.outbox, world.client, {onSent, onNotSent() {}});
            await world.outbox.open(storage);
            world.client.setWanted(true);
        },
    };
    await world.launch();
    return world;
}

it('ends with each message once and in order, however frames are dropped, repeated or delayed and either end restarts', async () => {
    // The delay of each copy of a frame: none drops it, and several repeat it.
    const fate = fc.array(fc.oneof({arbitrary: fc.nat(300), weight: 3}, fc.nat(4 * ANSWER_TIMEOUT_MS)), {maxLength: 3});
    const event = fc.constantFrom(
        'write',
        'write',
        'write',
        'retry',
        'restartApp',
        'restartServer',
        'offline',
        'online',
    );
    const steps = fc.array(fc.tuple(event, fc.oneof(fc.nat(400), fc.nat(40_000))), {minLength: 10, maxLength: 40});

    const property = fc.asyncProperty(steps, fc.infiniteStream(fate), async (script, fates) => {
        jest.clearAllTimers();
        const world = await createWorld();
        const {sockets} = world;
        const healthy = {carry: sockets.carry, shakeHands: sockets.shakeHands};
        sockets.carry = arrive => fates.next().value.forEach(delay => setTimeout(arrive, delay));
        sockets.shakeHands = arrive =>
            fates
                .next()
                .value.slice(0, 1)
                .forEach(delay => setTimeout(arrive, delay));

        const written = [];
        const tapToRetry = () =>
            world.outbox
                .all()
                .filter(({state}) => state === 'failed')
                .slice(-1)
                .forEach(world.outbox.retry);
        const events = {
            write: () => world.write(String(written.push(String(written.length + 1)))),
            retry: tapToRetry,
            restartApp: world.launch,
            restartServer: sockets.dropAll,
            offline: () => world.client.setWanted(false),
            online: () => world.client.setWanted(true),
        };
        for (const [name, pauseMs] of script) {
            await events[name]();
            await jest.advanceTimersByTimeAsync(pauseMs);
        }

        Object.assign(sockets, healthy);
        for (const lastStep of [events.online, tapToRetry]) {
            lastStep();
            await jest.advanceTimersByTimeAsync(60_000);
        }
        expect(world.stored).toEqual(written);
        expect(world.confirmed).toEqual(written);
        expect(world.outbox.all()).toEqual([]);
    });
    jest.spyOn(Math, 'random').mockReturnValue(0.5);
    await fc.assert(property, {seed: 4, numRuns: 150});
});

it('marks a message as not sent at the third failure, and no sooner', async () => {
    const world = await createWorld();
    world.sockets.carry = () => {};
    world.write('Hello');
    const statesAfterFailures = [];
    for (let failure = 0; failure < 3; failure++) {
        await jest.advanceTimersByTimeAsync(5000);
        world.sockets.dropAll();
        statesAfterFailures.push(...world.states());
    }
    expect(statesAfterFailures).toEqual(['waiting', 'waiting', 'failed']);
});

it('counts neither going offline nor time offline as a failure', async () => {
    const world = await createWorld();
    world.sockets.carry = () => {};
    world.write('Hello');
    for (let outage = 0; outage < 5; outage++) {
        await jest.advanceTimersByTimeAsync(1000);
        world.client.setWanted(false);
        await jest.advanceTimersByTimeAsync(HOUR_MS);
        world.client.setWanted(true);
    }
    expect(world.states()).toEqual(['waiting']);
});

it('lets only other threads’ messages pass one that the server refuses', async () => {
    const world = await createWorld();
    ['first', 'refused', 'last'].forEach(body => world.write(body));
    world.write('elsewhere', 'another thread');
    await jest.advanceTimersByTimeAsync(1);
    expect([world.stored, world.states()]).toEqual([
        ['first', 'elsewhere'],
        ['refused', 'held'],
    ]);
});

it('replaces a socket that has gone silent, waiting longer each time', async () => {
    jest.spyOn(Math, 'random').mockReturnValue(0);
    const world = await createWorld();
    await jest.advanceTimersByTimeAsync(HOUR_MS);
    expect(world.attempts).toHaveLength(1);

    world.sockets.carry = () => {};
    await jest.advanceTimersByTimeAsync(200_000);
    const waits = world.attempts.slice(2, 8).map((time, index) => time - world.attempts[index + 1] - ANSWER_TIMEOUT_MS);
    expect(waits).toEqual([1000, 2000, 4000, 8000, 15_000, 15_000]);
});
