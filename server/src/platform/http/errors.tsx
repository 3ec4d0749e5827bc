import {Refusal, type ErrorBody} from '@sevenish/contract';
import type {ErrorRequestHandler, Request, Response} from 'express';
import type {Context} from '../context';
import {ErrorPage} from '../html/ErrorPage';
import {sendPage} from '../html/Page';
import {RateLimited} from '../rateLimit';
import {isOutage} from './outage';

/** Express and its body parsers mark the faults of a request with a 4xx status. */
function refusalFor(error: unknown): Refusal | undefined {
    const {status = 500} = error as {status?: number};
    if (error instanceof Refusal) {
        return error;
    }
    if (status === 413) {
        return new Refusal('TOO_LARGE', 'This request is too large.');
    }
    return status < 500 ? new Refusal('INVALID_INPUT', 'This request could not be read.') : undefined;
}

/** Sends the standard JSON error, or an error page if a browser asked for HTML. */
export function sendRefusal(request: Request, response: Response, refusal: Refusal): void {
    if (refusal instanceof RateLimited) {
        response.setHeader('Retry-After', refusal.retryAfterSeconds);
    } else if (refusal.code === 'UNAVAILABLE') {
        response.setHeader('Retry-After', 1);
    }
    const {requestId} = response.locals;
    const {status, code, message, fields} = refusal;
    response.status(status).setHeader('Cache-Control', 'no-store');
    if (request.accepts('json', 'html') === 'html') {
        sendPage(response, <ErrorPage status={status} message={message} />);
    } else {
        response.type('json').json({code, message, fields, requestId} satisfies ErrorBody);
    }
}

export function answerError({log}: Context): ErrorRequestHandler {
    return (err, request, response, _next) => {
        let refusal = refusalFor(err);
        if (!refusal) {
            log.error({err, requestId: response.locals.requestId}, 'A request failed');
            refusal = isOutage(err)
                ? new Refusal('UNAVAILABLE', 'Sevenish can’t answer just now. Please try again in a moment.')
                : new Refusal('INTERNAL', 'Something went wrong on our side. Please try again.');
        }
        if (response.headersSent) {
            response.destroy();
            return;
        }
        sendRefusal(request, response, refusal);
    };
}
