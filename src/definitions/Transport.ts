export interface HttpRequest {
    method: string;
    url: string;
    headers: Record<string, string>;
    body?: string | FormData;
    /** The share of the body sent so far, from 0 to 1. */
    onProgress?(sent: number): void;
    signal?: AbortSignal;
}

export interface HttpReply {
    status: number;
    text: string;
    /** The Retry-After header. */
    retryAfter?: string | null;
}

/** Rejects only when no reply came: the network failed, the time ran out or the request was aborted. */
export type Transport = (request: HttpRequest) => Promise<HttpReply>;
