import {randomUUID} from 'node:crypto';
import {walkSignIn} from '../../../dev/signIn/walkSignIn';
import {setSuspended} from '../../src/features/accounts/suspension';
import {sendMessages} from '../../src/features/chat/sending';
import {addHeaderPhoto} from '../../src/features/photos/headerPhotos';
import {saveSurvey} from '../../src/features/surveys/managing';
import {befriend} from '../chat';
import {addPost, addSponsoredCard} from '../happening';
import {newAddress} from '../people';
import {cameraPhoto, decidePhotos} from '../photos';
import {metersNorth} from '../places';
import {addOpenPlaces, openAsGuest, planOf} from '../plans';
import type {TestServer} from '../server';
import {signInByEmail} from '../signIn';

export const NEW_PLACE = {address: '1 Telltale Lane', ...metersNorth(500), cuisines: ['pizza'], priceLevel: 2};
export const CLAIM = {name: 'Telltale claimant', role: 'Owner', businessEmail: 'office@sevenish.test'};

/** What people wrote in private, and who may read it. */
export const SECRETS = {
    message: {text: 'Telltale word to a friend', readers: ['ana', 'friend']},
    enquiry: {text: 'Telltale question for the venue', readers: ['ana']},
    withheld: {text: 'Telltale word after the block', readers: ['blocked']},
    plan: {text: 'Telltale surprise dinner', readers: ['ana', 'friend']},
    addition: {text: 'Telltale Unchecked Diner', readers: ['ana', 'moderator']},
    claim: {text: CLAIM.businessEmail, readers: ['ana', 'moderator']},
    report: {text: 'Telltale complaint', readers: ['ana', 'moderator']},
};

async function addThreads({context}: TestServer, {ana, friend, blocked, suspended, diner, neighbour, cousin}) {
    async function write(sender, party: object, body: string) {
        const {id} = await sender.call('startConversation', party);
        const [ack] = await sendMessages(context, [
            {conversationId: id, senderId: sender.id, clientId: randomUUID(), body},
        ]);
        return {id, messageId: ack.id};
    }
    await Promise.all([friend, blocked, suspended, cousin].map(other => befriend(ana, other)));
    await write(blocked, {userId: ana.id}, 'Hello');
    await ana.call('blockPerson', {userId: blocked.id});
    await ana.call('blockVenue', {restaurantId: suspended.venue.id});
    await write(blocked, {userId: ana.id}, SECRETS.withheld.text);
    await write(suspended, {userId: ana.id}, 'Hello');
    await write(friend, {userId: ana.id}, 'Hello');
    return {
        thread: await write(ana, {userId: friend.id}, SECRETS.message.text),
        enquiry: await write(diner, {restaurantId: ana.venue.id}, SECRETS.enquiry.text),
        invite: await ana.call('getMyInvite'),
        incoming: await diner.call('sendFriendRequest', {email: ana.email}),
        outgoing: await ana.call('answerInvitation', await neighbour.call('getMyInvite')),
    };
}

async function addPhotos(server: TestServer, {ana, diner}) {
    const jpeg = await cameraPhoto({width: 64, height: 48});
    const upload = person => person.call('uploadPhoto', {restaurantId: ana.venue.id, photo: jpeg});
    const [approved, reported, pending] = [await upload(ana), await upload(diner), await upload(ana)];
    const {reviewId} = await decidePhotos(server, approved, reported);
    const report = await ana.call('sendReport', {
        targetType: 'photo',
        targetId: reported.id,
        reason: 'other',
        note: SECRETS.report.text,
    });
    const profile = await ana.call('uploadProfilePhoto', {photo: jpeg});
    const header = await addHeaderPhoto(server.context, ana, ana.venue.id, jpeg);
    return {jpeg, photos: {approved, pending, profile, header}, reviewId, report};
}

async function addListings(server: TestServer, {ana, friend}) {
    const places = await addOpenPlaces(server, ['Xi’an House', 'Yard Pizza', 'Zest']);
    const questions = ['Food?', 'Service?', 'Room?'].map(prompt => ({prompt, choices: ['Good', 'Poor']}));
    await saveSurvey(server.context, ana, ana.venue.id, questions);
    await Promise.all([
        ...[ana, friend].map(person => person.call('rateRestaurant', {id: ana.venue.id, stars: 4, text: 'Telltale'})),
        ...places.map(({id}) => ana.call('savePlace', {restaurantId: id})),
        ana.call('claimRestaurant', {id: places[1].id, ...CLAIM}),
        ana.call('addRestaurant', {...NEW_PLACE, name: 'Zest', ...metersNorth(10)}),
        addPost(server, ana.venue, {kind: 'event', title: 'Quiz night', startTime: '23:59'}),
    ]);
    return {
        places,
        addition: await ana.call('addRestaurant', {...NEW_PLACE, name: SECRETS.addition.text}),
        survey: (await ana.call('getSurvey', {id: ana.venue.id})).survey,
        post: await addPost(server, ana.venue),
        card: await addSponsoredCard(server, ana.venue),
    };
}

async function addPlans(server: TestServer, {ana, friend, suspended}, places) {
    const input = planOf(server, places, [friend, suspended], {title: SECRETS.plan.text});
    const [plan, closedPlan] = [await ana.call('createPlan', input), await ana.call('createPlan', input)];
    await ana.call('closePlan', closedPlan);
    const {url} = await ana.call('openGuestLink', plan);
    const browser = await openAsGuest(url);
    await browser.join('Gus');
    const {id} = await server.db('planVoters').where({userId: null}).first();
    return {plan, closedPlan, guest: {id, browser, path: new URL(url).pathname}};
}

/** One of everything that has an id, mostly Ana's, and two of whatever comes in a list. */
export async function addThings(server: TestServer, cast) {
    const {context, db} = server;
    const listings = await addListings(server, cast);
    const things = {
        ...listings,
        ...(await addThreads(server, cast)),
        ...(await addPhotos(server, cast)),
        ...(await addPlans(server, cast, listings.places)),
        idToken: await walkSignIn(server, newAddress()),
        refreshToken: (await signInByEmail(server)).refreshToken,
    };
    await db.transaction(trx => setSuspended(context, trx, cast.suspended.id, true));
    return things;
}
