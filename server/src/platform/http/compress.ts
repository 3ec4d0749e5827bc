import {constants, gzipSync} from 'node:zlib';
import compression from 'compression';
import type {Response} from 'express';

// At their usual levels, gzip and brotli cost more than the search whose reply they shrink.
const LIGHT_GZIP = {level: 3};
const LIGHT_BROTLI = {params: {[constants.BROTLI_PARAM_QUALITY]: 1}};
// A shorter reply fits one packet anyway.
const SMALLEST_COMPRESSED_BYTES = 1024;
// Below this, handing a reply to a worker thread takes longer than compressing it.
const SMALLEST_STREAMED_BYTES = 32_768;

/** Middleware for files and long replies. */
export const compress = compression({...LIGHT_GZIP, brotli: LIGHT_BROTLI, chunkSize: 65_536});

/** Sends a body that is already in memory, compressed if the caller takes that. */
export function sendWhole(response: Response, type: 'application/json' | 'text/html', body: string | Buffer): void {
    const {req: request} = response;
    const bytes = Buffer.byteLength(body);
    response.setHeader('Content-Type', `${type}; charset=utf-8`).setHeader('Content-Length', bytes);
    response.vary('Accept-Encoding');
    if (bytes < SMALLEST_COMPRESSED_BYTES || !request.headers['accept-encoding']) {
        response.end(body);
    } else if (bytes < SMALLEST_STREAMED_BYTES && request.acceptsEncodings('gzip')) {
        const gzipped = gzipSync(body, LIGHT_GZIP);
        response.setHeader('Content-Encoding', 'gzip').setHeader('Content-Length', gzipped.length).end(gzipped);
    } else {
        compress(request, response, () => response.end(body));
    }
}
