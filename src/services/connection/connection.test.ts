import {Refusal} from '@sevenish/contract';
import {noop} from 'es-toolkit';
import {createTestDevice} from '../../../test/app/platform';
import {Unreachable} from '../api/errors';
import {createConnection} from './createConnection';

async function afterFailure(error) {
    const device = createTestDevice();
    const send = jest.fn().mockRejectedValue(error);
    const connection = createConnection(device, send);
    await connection.send('updateAccount').catch(noop);
    return {device, send, connection};
}

test('a refusal is an answer, so only the loss of the network makes that offline', async () => {
    const {device, connection} = await afterFailure(new Refusal('NOT_FOUND', 'Gone.'));
    expect(connection.isOnline()).toBe(true);
    device.online.set(false);
    expect(connection.isOnline()).toBe(false);
});

test('a silent server is asked ever less often, until it answers', async () => {
    const {send, connection} = await afterFailure(new Unreachable());
    const heard = [];
    connection.watch(online => heard.push(online));
    await jest.advanceTimersByTimeAsync(30_000);
    expect(send).toHaveBeenCalledTimes(6);
    send.mockResolvedValue({status: 'ok'});
    await jest.advanceTimersByTimeAsync(120_000);
    expect(send).toHaveBeenCalledTimes(7);
    expect(heard).toEqual([false, true]);
});

function withOneBrokenRoute() {
    const send = jest.fn(async name => (name === 'checkHealth' ? {status: 'ok'} : Promise.reject(new Unreachable())));
    return {send, connection: createConnection(createTestDevice(), send)};
}

test('reads with no answer make it offline only if one check of the server’s health has none either', async () => {
    const {send, connection} = withOneBrokenRoute();
    const heard = [];
    connection.watch(online => heard.push(online));
    await Promise.allSettled([connection.send('getAccount'), connection.send('listPlans')]);
    await jest.advanceTimersByTimeAsync(0);
    expect([heard, send.mock.calls.length]).toEqual([[true], 3]);

    send.mockRejectedValue(new Unreachable());
    await connection.send('getAccount').catch(noop);
    await jest.advanceTimersByTimeAsync(0);
    expect(heard).toEqual([true, false]);
});

test('a write that is sent at each reconnection, and always fails, is sent ever less often', async () => {
    const {send, connection} = withOneBrokenRoute();
    connection.watch(online => online && connection.send('createSocketTicket').catch(noop));
    await jest.advanceTimersByTimeAsync(30_000);
    expect(send.mock.calls.filter(([name]) => name === 'createSocketTicket')).toHaveLength(6);
});

test.each(['foreground', 'online'])('nothing is asked while not %s, and at once afterwards', async signal => {
    const {device, send} = await afterFailure(new Unreachable());
    device[signal].set(false);
    await jest.advanceTimersByTimeAsync(60_000);
    expect(send).toHaveBeenCalledTimes(1);
    device[signal].set(true);
    await jest.advanceTimersByTimeAsync(0);
    expect(send).toHaveBeenCalledTimes(2);
});
