import {REQUEST_TIMEOUT_MS, UPLOAD_TIMEOUT_MS, xhrTransport} from './xhrTransport';

function send(changes = {}) {
    const xhr = {upload: {}, open: jest.fn(), setRequestHeader: jest.fn(), send: jest.fn(), abort: () => xhr.onabort()};
    globalThis.XMLHttpRequest = jest.fn(() => xhr);
    const request = {method: 'POST', url: 'https://sevenish.example/photos', headers: {Accept: 'text/plain'}};
    return {xhr, reply: xhrTransport({...request, ...changes})};
}

test('any status is a reply', async () => {
    const {xhr, reply} = send({body: '{}'});
    expect(xhr.timeout).toBe(REQUEST_TIMEOUT_MS);
    expect(xhr.setRequestHeader).toHaveBeenCalledWith('Accept', 'text/plain');
    Object.assign(xhr, {
        status: 503,
        responseText: 'Busy',
        getResponseHeader: name => ({'Retry-After': '5'})[name],
    }).onload();
    expect(await reply).toEqual({status: 503, text: 'Busy', retryAfter: '5'});
});

test('an upload gets longer, and reports the share sent once its length is known', () => {
    const onProgress = jest.fn();
    const {xhr} = send({body: new FormData(), onProgress});
    xhr.upload.onprogress({loaded: 10, total: -1});
    xhr.upload.onprogress({loaded: 25, total: 100});
    expect(onProgress.mock.calls).toEqual([[0.25]]);
    expect(xhr.timeout).toBe(UPLOAD_TIMEOUT_MS);
});

test.each([
    ['onerror', 'network failed'],
    ['ontimeout', 'timed out'],
])('%s rejects', async (event, message) => {
    const {xhr, reply} = send();
    xhr[event]();
    await expect(reply).rejects.toThrow(message);
});

test('aborting stops a request under way, and one that has not begun is never sent', async () => {
    const controller = new AbortController();
    const early = send({signal: controller.signal});
    controller.abort();
    await expect(early.reply).rejects.toThrow('aborted');
    const late = send({signal: controller.signal});
    await expect(late.reply).rejects.toThrow('aborted');
    expect(late.xhr.send).not.toHaveBeenCalled();
});
