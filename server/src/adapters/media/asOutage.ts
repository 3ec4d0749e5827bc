/**
 * A failed write is the store's fault, not the photo's. This marks the error as the S3 client marks an outage, so
 * that the phone is asked to try again later.
 */
export function asOutage(error: Error): never {
    throw Object.assign(error, {$metadata: {httpStatusCode: 503}});
}
