import type {Transport} from '../../definitions/Transport';

// Android's HTTP client waits for ever unless it is given a limit.
export const REQUEST_TIMEOUT_MS = 15_000;
export const UPLOAD_TIMEOUT_MS = 120_000;

/** Not `fetch`: that reports no upload progress, and the one that Expo installs refuses a file part given by address. */
export const xhrTransport: Transport = ({method, url, headers, body, onProgress, signal}) =>
    new Promise((resolve, reject) => {
        const failWith = (message: string) => () => reject(new Error(message));
        const failAsAborted = failWith('The request was aborted.');
        if (signal?.aborted) {
            failAsAborted();
            return;
        }

        const request = new XMLHttpRequest();
        const abort = () => request.abort();
        request.open(method, url);
        request.timeout = body instanceof FormData ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS;
        // React Native would otherwise keep and send cookies.
        request.withCredentials = false;
        for (const [name, value] of Object.entries(headers)) {
            request.setRequestHeader(name, value);
        }
        if (onProgress) {
            request.upload.onprogress = ({loaded, total}) => total > 0 && onProgress(loaded / total);
        }
        request.onload = () =>
            resolve({
                status: request.status,
                text: request.responseText,
                retryAfter: request.getResponseHeader('Retry-After'),
            });
        request.onerror = failWith('The network failed.');
        request.ontimeout = failWith('The request timed out.');
        request.onabort = failAsAborted;
        request.onloadend = () => signal?.removeEventListener('abort', abort);
        signal?.addEventListener('abort', abort);
        request.send(body);
    });
