import {ACCOUNT_PAGES} from '@sevenish/contract';
import {Router} from 'express';
import type {Context} from '../../platform/context';
import {sendPage} from '../../platform/html/Page';
import {operatorOf} from '../../platform/operator';
import {Home} from './Home';
import {Privacy} from './Privacy';
import {Terms} from './Terms';

export function legalRoutes(context: Context): Router {
    const operator = operatorOf(context);
    return Router()
        .get('/', (_, response) => sendPage(response, <Home operator={operator} />))
        .get(ACCOUNT_PAGES.terms, (_, response) => sendPage(response, <Terms operator={operator} />))
        .get(ACCOUNT_PAGES.privacy, (_, response) =>
            sendPage(response, <Privacy operator={operator} sendsPushes={Boolean(context.push)} />),
        );
}
