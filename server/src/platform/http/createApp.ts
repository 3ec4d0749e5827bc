import {fileURLToPath} from 'node:url';
import {Refusal} from '@sevenish/contract';
import express, {type Express} from 'express';
import type {Context} from '../context';
import {pageHeaders} from '../html/headers';
import {admitPages, refuseWhenFull} from './capacity';
import {compress} from './compress';
import {endpointRouter} from './endpoints';
import {answerError} from './errors';
import {appBehindProxies} from './network';
import {logRequests} from './requestLog';
import {sharePages} from './shares';

function staticFiles(folder: string): express.Handler {
    return express.static(fileURLToPath(new URL(folder, import.meta.url)), {
        setHeaders: response => response.setHeader('Cache-Control', 'public, max-age=600'),
    });
}

export async function createApp(context: Context): Promise<Express> {
    const app = appBehindProxies(context).disable('x-powered-by').disable('etag');

    app.use(logRequests(context), (_request, response, next) => {
        // Android caches replies on disk unless told not to. Public files set a header of their own.
        response.setHeader('Cache-Control', 'no-store').setHeader('X-Content-Type-Options', 'nosniff');
        next();
    });
    app.use(refuseWhenFull(context), endpointRouter(context));

    app.use(compress, pageHeaders(), sharePages(context), admitPages(context));
    app.use('/static/fonts', staticFiles('../../../../assets/fonts'));
    app.use('/static', staticFiles('../../../public'), staticFiles('../../../../assets/brand'));
    for (const feature of context.features) {
        if (feature.pages) {
            app.use(await feature.pages(context));
        }
    }

    app.use(() => {
        throw new Refusal('NOT_FOUND', 'There is nothing at this address.');
    });
    return app.use(answerError(context));
}
