import {uniqBy} from 'es-toolkit';
import {Router} from 'express';
import {cookieOptions} from '../../server/src/console/cookies';
import type {Context} from '../../server/src/platform/context';
import {CONSOLE_PATH} from '../../server/src/platform/http/addresses';
import {LANDMARKS} from '../demo/geography';
import type {Inbox} from '../server/inbox';
import {walkConsoleSignIn} from '../signIn/walkConsoleSignIn';
import {walkSignIn} from '../signIn/walkSignIn';
import type {Landmark, TestLogin} from './api';

/** The middle of each area's places, so that an imported city is one choice away. */
async function listLandmarks({db}: Context): Promise<Landmark[]> {
    const middles: Landmark[] = await db('areas')
        .join('restaurants', 'areaId', 'areas.id')
        .groupBy('areas.name')
        .orderBy('areas.name')
        .select('areas.name', db.raw('round(avg(lat)::numeric, 4) as lat, round(avg(lng)::numeric, 4) as lng'));
    return uniqBy([...LANDMARKS, ...middles], ({name}) => name);
}

export function panelRoutes(context: Context, inbox: Inbox, logins: TestLogin[]): Router {
    const server = {url: context.settings.PUBLIC_URL, inbox};
    return Router()
        .get('/feeds/logins', (_request, response) => response.json(logins))
        .get('/feeds/mails', (_request, response) => response.json(inbox.mails))
        .get('/feeds/landmarks', async (_request, response) => response.json(await listLandmarks(context)))
        .post(['/logins', '/console-logins'], async (request, _response, next) => {
            if (!logins.some(({email}) => email === request.query.email)) {
                return next('router');
            }
            // A developer signs in more often in a day than the limit on codes allows.
            await context.db('rateLimits').whereLike('key', 'codes%').delete();
            next();
        })
        .post('/logins', async (request, response) =>
            response.json(await walkSignIn(server, String(request.query.email))),
        )
        .post('/console-logins', async (request, response) => {
            const {cookies, url} = await walkConsoleSignIn(server, String(request.query.email));
            for (const {key, value} of cookies.getCookiesSync(url.href)) {
                response.cookie(key, value, cookieOptions(context));
            }
            response.redirect(303, CONSOLE_PATH);
        });
}
