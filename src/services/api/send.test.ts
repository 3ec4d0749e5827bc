import {Refusal} from '@sevenish/contract';
import fc from 'fast-check';
import {Unreachable} from './errors';
import {createSend} from './send';

const sendOver = transport => createSend({transport, settings: {serverUrl: 'https://sevenish.test'}});
const answeredWith = reply => sendOver(async () => reply)('checkHealth', undefined);

test('a refusal is thrown again with its code and fields', async () => {
    const body = {code: 'INVALID_INPUT', message: 'Too long.', fields: {text: 'Too long.'}};
    const error = await answeredWith({status: 400, text: JSON.stringify(body)}).catch(thrown => thrown);
    expect(error).toBeInstanceOf(Refusal);
    expect(error).toMatchObject(body);
});

test.each([200, 502, 503, 504])('a proxy’s page with status %d means that the server is out of reach', async status => {
    await expect(answeredWith({status, text: '<html>Hello</html>'})).rejects.toBeInstanceOf(Unreachable);
});

test('no failure but the server’s own 401 can sign someone out', async () => {
    const replies = fc.record({status: fc.integer({min: 400, max: 599}), text: fc.oneof(fc.string(), fc.json())});
    const property = fc.asyncProperty(replies, async reply => {
        const error = await answeredWith(reply).catch(thrown => thrown);
        expect(error instanceof Unreachable || error.code === 'INTERNAL').toBe(true);
    });
    await fc.assert(property, {seed: 7, examples: [[{status: 401, text: 'Unauthorized'}]]});
});

test('an aborted request is not taken for a lost connection', async () => {
    const aborted = sendOver(() => Promise.reject(new Error('Aborted')))('checkHealth', undefined, {
        signal: AbortSignal.abort(),
    });
    await expect(aborted).rejects.not.toBeInstanceOf(Unreachable);
});

test('an upload sends its fields, then its file, and reports progress', async () => {
    const transport = jest.fn(async () => ({status: 201, text: '{}'}));
    const onProgress = jest.fn();
    const attach = (form, field) => form.append(field, new Blob(['jpeg']));
    await sendOver(transport)('uploadPhoto', {restaurantId: 'r1'}, {accessToken: 't', attach, onProgress});
    const [[request]] = transport.mock.calls;
    expect([...request.body.keys()]).toEqual(['restaurantId', 'photo']);
    expect(request.headers).toEqual({Authorization: 'Bearer t'});
    expect(request.onProgress).toBe(onProgress);
});
