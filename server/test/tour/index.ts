import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {endpoints, nearbySearchBox, PAGE_SIZE, type EndpointName, type OutputOf} from '@sevenish/contract';
import {range, zip} from 'es-toolkit';
import {walkSignIn} from '../../../dev/signIn/walkSignIn';
import {addToGroup} from '../../src/features/chat';
import {sendMessages} from '../../src/features/chat/sending/sendingService';
import {fromNow} from '../../src/platform/time/fromNow';
import {addGroup, connectAs} from '../chat';
import type {Client} from '../client';
import {addPerson, newAddress, ONBOARDING, type TestPerson} from '../people';
import {addPlace, metersNorth, TOWN, TOWN_CENTER} from '../places';
import {openAsGuest, planOf} from '../plans';
import {runCrew} from './crews';
import {addOutings, type Outing} from './history';
import {rememberAndSuggest} from './suggestions';
import {keepLists} from './lists';
import type {Town} from './town';

/** Makes one call of the tour, measures it, and gives the reply's text. */
export type Meter = (name: EndpointName, call: () => Promise<string>) => Promise<string>;

export interface Tour extends Town {
    ana: TestPerson;
    ben: TestPerson;
    /** A measured call, which is Ana's unless another caller is given. */
    call<N extends EndpointName>(name: N, input?: object, caller?: Client): Promise<OutputOf<N>>;
}

export async function replyText(response: Response): Promise<string> {
    const text = await response.text();
    assert.ok(response.ok, `${response.url} answered ${response.status}: ${text}`);
    return text;
}

async function browse({call, premiumPlace: {id}}: Tour) {
    const bbox = nearbySearchBox(TOWN_CENTER);
    const area = TOWN.name;
    const reads = {
        checkHealth: {},
        describeService: {},
        getAccount: {},
        getMyStats: {},
        listAreas: {bbox},
        searchRestaurants: {bbox, limit: PAGE_SIZE.most},
        suggestAddresses: {q: '1 Alder', bbox},
        matchPlaces: {area, items: [{name: 'Kitchen 1'}, {name: 'Nowhere Much'}]},
        listNamesakes: {name: 'Kitchen 1', ...TOWN_CENTER},
        getRestaurant: {id},
        listPlacePhotos: {id},
        getRatingSummary: {id},
        listRatings: {id},
        getClaimStanding: {id},
        listHappening: {area},
        getHappeningOverview: {area},
        listSavedPlaces: {limit: PAGE_SIZE.most},
        listMyPhotos: {},
        listFriends: {},
        listConversations: {},
    } satisfies Partial<Record<EndpointName, object>>;
    for (const [name, input] of Object.entries(reads)) {
        await call(name as EndpointName, input);
    }
    const post = {id: (await call('listComingPosts', {id})).items[0]!.id};
    await call('followPost', {...post, starts: (await call('getPostSchedule', post)).schedule!.starts});
}

async function contribute({server, call, premiumPlace: {id}, photo}: Tour) {
    await call('rateRestaurant', {id, stars: 4, text: 'Good for groups'});
    await call('removeRating', {id});
    await call('savePlace', {restaurantId: id});
    await call('unsavePlace', {restaurantId: id});
    await call('removePhoto', {id: (await call('uploadPhoto', {restaurantId: id, photo})).id});
    await call('uploadProfilePhoto', {photo});
    await call('getProfilePhoto');
    await call('discardUnusedProfilePhotos');
    await call('uploadProfilePhoto', {photo});
    await call('removeProfilePhoto');
    const {survey} = await call('getSurvey', {id});
    await call('answerSurvey', {id, surveyId: survey!.id, answers: [0, 1, 0]});
    await call('sendReport', {targetType: 'place', targetId: id, reason: 'wrong', note: 'It has moved.'});

    const details = {name: randomUUID(), address: '2 Alder Street', ...metersNorth(-500), priceLevel: 2};
    await call('addRestaurant', {...details, cuisines: ['pizza']});
    await call('listMyAdditions');
    const unclaimed = await addPlace(server, details);
    await call('suggestEdit', {id: unclaimed.id, lacks: ['cash']});
    await call('listMyEdits');
    await call('claimRestaurant', {id: unclaimed.id, name: 'Ana Silva', role: 'Owner', businessEmail: newAddress()});
}

async function makeFriends({server, call, ana, ben}: Tour) {
    const [cleo, dev] = [await addPerson(server), await addPerson(server)];
    const {code} = await call('getMyInvite');
    await call('getInviter', {code}, cleo);
    await call('getInvitation', {code}, cleo);
    await call('declineFriendRequest', await call('answerInvitation', {code}, cleo));
    await call('cancelFriendRequest', await call('sendFriendRequest', {email: dev.email}));
    const request = await ben.call('sendFriendRequest', {email: ana.email});
    await call('listFriendRequests');
    await call('acceptFriendRequest', request);
}

async function chat({server, call, ana, ben, regularIds}: Tour) {
    const {id} = await call('startConversation', {userId: ben.id});
    const draft = {conversationId: id, senderId: ben.id, body: 'Noodles at seven?'};
    const drafts = range(10 * regularIds.length).map(() => ({...draft, clientId: randomUUID()}));
    await sendMessages(server.context, drafts.slice(1));
    // The server is busy passing these on until the last has arrived, which the next call must not be timed with.
    const bens = await connectAs(server, ben);
    await sendMessages(server.context, drafts.slice(0, 1));
    await bens.waitFor('message');
    await call('getConversation', {id});
    await call('listMessages', {id});
    await call('markConversationRead', {id, seq: 3});
    const group = {id: await addGroup(server.context, [ana, ben]), guestId: randomUUID()};
    await addToGroup(server.context.db, group.id, [{id: group.guestId, guestName: 'Sam'}]);
    await call('muteConversation', {id: group.id});
    await call('unmuteConversation', {id: group.id});
    await call('getGroupMembers', {id: group.id});
    await call('blockGroupGuest', group);
    await call('unblockGroupGuest', group);
    await call('createSocketTicket');
    await call('setPushToken', {token: randomUUID(), platform: 'ios'});
    const notices = await call('listNotices', {});
    await call('markNoticesSeen', {ids: notices.items.map(notice => notice.id)});
    await call('getMailSettings');
    await call('updateMailSettings', {unread: false});
}

async function plan({server, call, ben, premiumPlace, placeIds}: Tour) {
    const restaurantIds = placeIds.slice(0, 3);
    const date = fromNow(server.context, {days: 2}).toISOString().slice(0, 10);
    await call('getPlanCandidates', {date, time: '19:00', restaurantIds, withSaved: true});
    const times = [3, 4].map(hours => fromNow(server.context, {hours}).toISOString());
    const {id} = await call('createPlan', planOf(server, [], [ben], {restaurantIds, times, startsAt: times[0]}));
    const [first, second, third] = restaurantIds.map(restaurantId => ({id, restaurantId}));
    await ben.call('leavePlan', {id});
    await call('inviteToPlan', {id, friendIds: [ben.id]});
    await call('suggestPlanPlace', {id, restaurantId: premiumPlace.id});
    await call('removePlanPlace', third);
    await call('voteInPlan', {...first, vote: 'yes'});
    await ben.call('voteInPlan', {...second, vote: 'fine'});
    await call('setPlanAvailability', {id, times});
    await call('setPlanRsvp', {id, answer: 'going', extra: 1});
    await call('setPlanNeeds', {id, amenities: ['vegan']});
    await call('getAppliedNeeds');
    await call('replaceAppliedNeeds', {amenities: ['step_free'], maxPrice: 2});
    await call('nudgePlan', {id});

    const {url} = await call('openGuestLink', {id});
    await (await openAsGuest(url)).join('Gus');
    const link = {token: url.split('/').at(-1)};
    const [cleo, dev] = [await addPerson(server), await addPerson(server)];
    await dev.call('askToJoinPlan', link);
    await call('getPlanLink', link, dev);
    await cleo.call('getPlanLink', link);
    await call('askToJoinPlan', link, cleo);
    await call('declinePlanRequest', {id, userId: dev.id});
    await call('acceptPlanRequest', {id, userId: cleo.id});
    await call('removePlanMember', {id, userId: cleo.id});
    await call('getPlan', {id});
    await call('listPlans');
    const gus = (await server.context.db('planVoters').where({planId: id, userId: null}).first('id'))!;
    await call('admitPlanGuest', {id, guestId: gus.id});
    await call('removePlanGuest', {id, guestId: gus.id});
    await call('revokeGuestLink', {id});

    await call('closePlan', {id});
    await call('pickPlanWinner', second);
    await call('updatePlan', {id, startsAt: times[1], note: 'Booked for 6 under Ana'});
    await call('cancelPlan', {id});
    await call('leavePlan', {id});
}

async function part({server, call, ben, premiumPlace}: Tour) {
    await call('removeFriend', {userId: ben.id});
    await call('blockPerson', {userId: ben.id});
    await call('blockVenue', {restaurantId: premiumPlace.id});
    await call('listBlocks');
    await call('unblockPerson', {userId: ben.id});
    await call('unblockVenue', {restaurantId: premiumPlace.id});

    const {accessToken, refreshToken} = await call('startSession', {
        idToken: await walkSignIn(server, newAddress()),
        ...ONBOARDING,
    });
    await call('refreshSession', {refreshToken});
    await call('checkDeletion', {accessToken});
    await call('endSession', undefined, ben);
    await call('updateAccount', {displayName: 'Ana Costa'});
    await call('exportAccount');
    await call('deleteAccount');
}

/**
 * Calls every endpoint once, as someone who has been out with each of the town's regulars. Each tour has new people,
 * so none meets a limit.
 */
export async function tourEveryRoute(town: Town, meter: Meter): Promise<void> {
    const {server, regularIds, placeIds} = town;
    const [ana, ben] = [await addPerson(server, 'Ana Silva'), await addPerson(server, 'Ben Okafor')];
    await addOutings(
        server.context.db,
        zip(regularIds, placeIds).map((pair): Outing => [ana.id, ...pair]),
        server.context.clock.now(),
    );
    // A session's first request also checks that session.
    await ana.call('getAccount');

    const call: Tour['call'] = async (name, input, caller = ana) => {
        const text = await meter(name, () => caller.send(name, input).then(replyText));
        return 'output' in endpoints[name] ? JSON.parse(text) : undefined;
    };
    for (const leg of [browse, contribute, makeFriends, keepLists, chat, runCrew, plan, rememberAndSuggest, part]) {
        await leg({...town, ana, ben, call});
    }
}
