import {uniqBy} from 'es-toolkit';
import {Router} from 'express';
import type {Context} from '../../server/src/context';
import {LANDMARKS} from '../demo/geography';
import type {Inbox} from '../server/inbox';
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
    return Router()
        .get('/feeds/logins', (_request, response) => response.json(logins))
        .get('/feeds/mails', (_request, response) => response.json(inbox.mails))
        .get('/feeds/landmarks', async (_request, response) => response.json(await listLandmarks(context)))
        .post('/logins', async (request, response, next) => {
            const login = logins.find(({email}) => email === request.query.email);
            if (!login) {
                return next();
            }
            // A developer signs in more often in a day than the limit on codes allows.
            await context.db('rateLimits').whereLike('key', 'codes%').delete();
            response.json(await walkSignIn({url: context.settings.PUBLIC_URL, inbox}, login.email));
        });
}
