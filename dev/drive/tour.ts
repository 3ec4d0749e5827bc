import {DateTime} from 'luxon';
import {getMyInvite} from '../../server/src/features/friends/inviteService';
import type {Context} from '../../server/src/platform/context';
import type {Destination, Route, RouteParameters} from '../../src/definitions/routes';
import {TEST_LOGINS} from '../demo/logins';
import {actorAt, placeNamed} from '../demo/lookups';
import {KNOWN_PLACES} from '../demo/sketches';

type SignedInRoute = Exclude<Route, `Auth/${string}`>;

/** Every screen that Alex can open in the demo town. A new route fails the type check until it is listed here. */
export async function listTourStops(context: Context): Promise<Destination[]> {
    const {db, clock} = context;
    const alex = await actorAt(db, TEST_LOGINS.alex.email);
    const mara = await actorAt(db, TEST_LOGINS.mara.email);
    const {id: placeId} = await placeNamed(db, KNOWN_PLACES.nightOwl.name);
    const unclaimed = await placeNamed(db, KNOWN_PLACES.corner.name);
    const {id: photoId} = (await db('photos')
        .where({restaurantId: placeId, state: 'approved'})
        .orderBy('createdAt', 'desc')
        .first('id'))!;
    const {id: planId} = (await db('plans').where({organiserId: alex.id}).first('id'))!;
    const {conversationId} = (await db('messages').where({senderId: mara.id}).first('conversationId'))!;
    const {code} = await getMyInvite(context, await actorAt(db, TEST_LOGINS.priya.email));
    const date = DateTime.fromJSDate(clock.now()).plus({days: 2}).toFormat('yyyy-MM-dd');

    const stops: Pick<RouteParameters, SignedInRoute> = {
        'Explore/Browse': undefined,
        'Places/Show': {placeId},
        'Places/Camera': {placeId},
        'Contribute/AddPlace': undefined,
        'Contribute/Claim': {placeId: unclaimed.id},
        'Contribute/Edit': {placeId, subject: 'facts'},
        'Contribute/Photo': {placeId, photoId},
        'Contribute/Photos': {placeId},
        'Contribute/Rate': {placeId},
        'Contribute/Ratings': {placeId},
        'Contribute/Report': {targetType: 'place', targetId: placeId},
        'Contribute/Survey': {placeId},
        'Happening/Feed': undefined,
        'People/List': undefined,
        'People/AddFriend': undefined,
        'People/Invite': {code},
        'People/Thread': {conversationId},
        'People/PickPlace': {conversationId},
        'People/SendPlace': {placeId},
        'Plans/New': {placeIds: [placeId]},
        'Plans/FindPlace': {date, time: '19:00', chosenIds: []},
        'Plans/Show': {planId},
        'Plans/Suggest': {planId},
        'Plans/Voters': {planId},
        'Plans/Invite': {planId},
        'You/Profile': undefined,
        'You/AddedPlaces': undefined,
        'You/EditName': undefined,
        'You/Edits': undefined,
        'You/Photos': undefined,
        'You/Saved': undefined,
        'Settings/List': undefined,
        'Settings/HomeArea': undefined,
        'Settings/Blocked': undefined,
        'Settings/DeleteAccount': undefined,
        'Settings/About': undefined,
    };
    return Object.entries(stops).map(([route, params]) => ({route, params}) as Destination);
}
