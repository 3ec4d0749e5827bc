import {DateTime} from 'luxon';
import {getMyInvite} from '../../server/src/features/friends/inviteService';
import {createPlan} from '../../server/src/features/plans/creating/creationService';
import {openGuestLink} from '../../server/src/features/plans/guests/guestLinkService';
import type {Actor, Context} from '../../server/src/platform/context';
import type {Destination, Route, RouteParameters} from '../../src/definitions/routes';
import {TEST_LOGINS} from '../demo/logins';
import {actorAt, placeNamed} from '../demo/lookups';
import {KNOWN_PLACES} from '../demo/sketches';

type SignedInRoute = Exclude<Route, `Auth/${string}`>;

/** The token of a new plan that has no member but its organiser. */
async function guestTokenFrom(context: Context, organiser: Actor, placeId: string, startsAt: string): Promise<string> {
    const choices = {title: 'Welcome dinner', startsAt, restaurantIds: [placeId], withGuestLink: true};
    const {url} = await openGuestLink(context, organiser, await createPlan(context, organiser, choices));
    return url.split('/').at(-1)!;
}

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
    const {id: planId, startsAt} = (await db('plans')
        .where({organiserId: alex.id, crewId: null})
        .first('id', 'startsAt'))!;
    const decided = (await db('plans').where({organiserId: mara.id, crewId: null}).first('id'))!;
    const {conversationId} = (await db('messages').where({senderId: mara.id}).first('conversationId'))!;
    const {id: listId} = (await db('lists')
        .where({ownerId: alex.id})
        .whereIn('id', db('listMembers').where({userId: mara.id}).select('listId'))
        .first('id'))!;
    const notFound = (await db('listEntries').where({addedBy: alex.id, restaurantId: null}).first('id', 'listId'))!;
    const {id: crewId} = (await db('crews').where({leaderId: alex.id}).first('id'))!;
    const priya = await actorAt(db, TEST_LOGINS.priya.email);
    const {code} = await getMyInvite(context, priya);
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
        'Takeout/Import': {},
        'Takeout/Retry': {listId: alex.id},
        'Crews/New': {},
        'Crews/Show': {crewId},
        'Crews/Members': {crewId},
        'Crews/Add': {crewId},
        'Crews/Rename': {crewId},
        'Happening/Feed': undefined,
        'Lists/All': undefined,
        'Lists/Show': {listId},
        'Lists/AddPlaces': {listId},
        'Lists/Members': {listId},
        'Lists/New': {},
        'Lists/Rename': {listId},
        'Lists/Save': {placeId},
        'Lists/Note': {listId, placeId},
        'Lists/NotFound': {listId: notFound.listId},
        'Lists/NameNote': {listId: notFound.listId, entryId: notFound.id},
        'People/List': undefined,
        'People/Notifications': undefined,
        'People/AddFriend': undefined,
        'People/Invite': {code},
        'People/Thread': {conversationId},
        'People/PickPlace': {conversationId},
        'People/SendPlace': {placeId},
        'Plans/New': {placeIds: [placeId]},
        'Plans/FindPlace': {times: [{date, time: '19:00'}], chosenIds: []},
        'Plans/Show': {planId},
        'Plans/Suggest': {planId},
        'Plans/Suggestions': {planId},
        'Plans/Past': {},
        'Plans/Voters': {planId},
        'Plans/Invite': {planId},
        'Plans/Needs': {},
        'Plans/Edit': {planId},
        'Plans/Places': {planId: decided.id},
        'Plans/Join': {token: await guestTokenFrom(context, priya, placeId, startsAt)},
        'You/Profile': undefined,
        'You/AddedPlaces': undefined,
        'You/EditName': undefined,
        'You/Edits': undefined,
        'You/Ratings': undefined,
        'You/Photos': undefined,
        'You/Saved': undefined,
        'Share/InviteCode': undefined,
        'Share/GuestCode': {planId},
        'Settings/List': undefined,
        'Settings/HomeArea': undefined,
        'Settings/Mail': undefined,
        'Settings/Blocked': undefined,
        'Settings/DeleteAccount': undefined,
        'Settings/About': undefined,
        'Settings/Licences': undefined,
        'Settings/Licence': {name: 'react'},
    };
    const otherStates = [
        ['Plans/New', {crewId, friendIds: [mara.id]}] as const,
        ['Plans/Show', {planId: decided.id}] as const,
    ];
    return [...Object.entries(stops), ...otherStates].map(([route, params]) => ({route, params}) as Destination);
}
