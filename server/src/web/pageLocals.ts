import {pick} from 'es-toolkit';
import {Router, type RequestHandler} from 'express';
import type {Context} from '../platform/context';
import {GUEST_PATH, MEMBER_PATH} from '../platform/http/addresses';
import {planCard} from './cards/cardRoutes';

function provide(locals: object): RequestHandler {
    return (_request, response, next) => {
        Object.assign(response.locals, locals);
        next();
    };
}

/** Runs before the pages, so that every plan page gets the preview card that keeps its title out of chat apps. */
export function pageLocals(context: Context): Router {
    return Router()
        .use(provide({stores: pick(context.settings, ['APP_STORE_URL', 'PLAY_STORE_URL'])}))
        .use([GUEST_PATH, MEMBER_PATH], provide({card: planCard(context)}));
}
