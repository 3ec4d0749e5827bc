import {constants} from 'node:zlib';
import compression from 'compression';

/** Below this, a reply fits one packet anyway. */
export const SMALLEST_COMPRESSED_BYTES = 1024;

/** At their usual levels, gzip and brotli cost more than the search whose reply they shrink. */
export const compress = compression({
    threshold: SMALLEST_COMPRESSED_BYTES,
    level: 3,
    chunkSize: 65_536,
    brotli: {params: {[constants.BROTLI_PARAM_QUALITY]: 1}},
});
