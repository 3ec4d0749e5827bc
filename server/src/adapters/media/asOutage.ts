/**
 * A write that fails is the store's fault and never the photo's. So its error, which keeps its code and message, is
 * marked as the S3 client marks a store that is unavailable, and the phone is told to try again later.
 */
export function asOutage(error: Error): never {
    throw Object.assign(error, {$metadata: {httpStatusCode: 503}});
}
