import {ACCOUNT_PAGES} from '@sevenish/contract';
import {Router} from 'express';
import type {Feature} from '../../platform/feature';
import {sendPage} from '../../platform/html/Page';
import {Home} from './Home';
import {operatorOf} from '../../platform/operator';
import {Privacy} from './Privacy';
import {Terms} from './Terms';

export const legal: Feature = {
    pages: context =>
        Router()
            .get('/', (_, response) => sendPage(response, <Home operator={operatorOf(context)} />))
            .get(ACCOUNT_PAGES.terms, (_, response) => sendPage(response, <Terms operator={operatorOf(context)} />))
            .get(ACCOUNT_PAGES.privacy, (_, response) =>
                sendPage(response, <Privacy operator={operatorOf(context)} />),
            ),
};
