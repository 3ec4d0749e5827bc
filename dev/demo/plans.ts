import {randomUUID} from 'node:crypto';
import {Refusal, type Vote} from '@sevenish/contract';
import {DateTime} from 'luxon';
import {sendMessage} from '../../server/src/features/chat/sending/sendingService';
import {followLink, giveRsvpAsGuest, joinAsGuest, writeAsGuest} from '../../server/src/features/plans';
import {createPlan} from '../../server/src/features/plans/creating/creationService';
import {updatePlan} from '../../server/src/features/plans/editing/editService';
import {admitPlanGuest, openGuestLink} from '../../server/src/features/plans/guests/guestLinkService';
import {setPlanNeeds} from '../../server/src/features/plans/needs/planNeedsService';
import {setPlanRsvp} from '../../server/src/features/plans/people/rsvpService';
import {getPlan} from '../../server/src/features/plans/readingService';
import {setPlanAvailability, voteInPlan} from '../../server/src/features/plans/voting/answerService';
import type {Actor, Context} from '../../server/src/platform/context';
import {randomToken} from '../../server/src/platform/crypto/secrets';
import type {Demo} from './Demo';
import {TEST_LOGINS} from './logins';
import {actorAt, placeNamed} from './lookups';
import {KNOWN_PLACES} from './sketches';

type Party = Record<'alex' | 'mara' | 'jonah' | 'ana', Actor>;

// The open plan stays open for at least a sitting with the preview.
const LEAST_NOTICE = {hours: 3};

const {nightOwl, casaColibri, greenhouse, fornoNove, corner} = KNOWN_PLACES;

const instantOf = (time: DateTime) => time.toJSDate().toISOString();

async function idsOf({db}: Context, places: {name: string}[]): Promise<string[]> {
    return (await Promise.all(places.map(({name}) => placeNamed(db, name)))).map(({id}) => id);
}

/** What members do in one plan. Votes go to its places in order. */
export function actingIn(context: Context, id: string, restaurantIds: string[]) {
    return {
        async vote(voter: Actor, ...votes: Vote[]) {
            for (const [index, vote] of votes.entries()) {
                await voteInPlan(context, voter, {id, restaurantId: restaurantIds[index]!, vote});
            }
        },
        say: (sender: Actor, body: string) =>
            sendMessage(context, {conversationId: id, clientId: randomUUID(), senderId: sender.id, body}),
    };
}

async function holdVote(context: Context, {alex, mara, jonah, ana}: Party, dinner: DateTime): Promise<void> {
    const restaurantIds = await idsOf(context, [nightOwl, casaColibri, greenhouse]);
    const times = [dinner, dinner.plus({hours: 1}), dinner.plus({days: 1})].map(instantOf);
    const {id} = await createPlan(context, alex, {
        title: `${dinner.toFormat('cccc')} dinner`,
        startsAt: instantOf(dinner),
        times,
        restaurantIds,
        friendIds: [mara.id, jonah.id, ana.id],
    });
    const {vote, say} = actingIn(context, id, restaurantIds);
    await setPlanAvailability(context, alex, {id, times: times.slice(0, 2)});
    await setPlanAvailability(context, mara, {id, times: times.slice(1)});
    await setPlanAvailability(context, jonah, {id, times: times.slice(1)});
    await setPlanNeeds(context, alex, {id, maxPrice: 2});
    await setPlanNeeds(context, mara, {id, amenities: ['vegetarian']});
    await vote(alex, 'yes', 'fine');
    await voteInPlan(context, alex, {id, restaurantId: restaurantIds[2]!, vote: 'no', reason: 'too_far'});
    await vote(mara, 'yes', 'yes', 'fine');
    await vote(jonah, 'yes', 'fine', 'yes');
    await say(mara, 'I’m at work until half seven, so eight is safer');
    await say(jonah, 'Eight works. Noodles, surely?');
}

async function settleOnLunch(context: Context, {alex, mara, jonah}: Party, dinner: DateTime): Promise<void> {
    const restaurantIds = await idsOf(context, [greenhouse, fornoNove, corner]);
    const lunch = dinner.plus({days: 2}).set({hour: 12, minute: 30});
    const {id} = await createPlan(context, mara, {
        title: `${lunch.toFormat('cccc')} lunch`,
        startsAt: instantOf(lunch),
        restaurantIds,
        friendIds: [alex.id, jonah.id],
    });
    const {vote, say} = actingIn(context, id, restaurantIds);
    await vote(mara, 'yes', 'fine', 'no');
    await vote(alex, 'fine', 'yes', 'fine');
    await vote(jonah, 'yes', 'fine', 'no');

    const token = (await openGuestLink(context, mara, {id})).url.split('/').at(-1) + randomToken();
    const asSam = () => followLink(context, token);
    await joinAsGuest(context, await asSam(), {displayName: 'Sam', oldEnough: true}, 'the demo town');
    await admitPlanGuest(context, mara, {id, guestId: (await getPlan(context, mara, {id})).guests[0]!.id});
    await setPlanRsvp(context, mara, {id, answer: 'going', extra: 1});
    await setPlanRsvp(context, alex, {id, answer: 'going', extra: 1});
    await giveRsvpAsGuest(context, await asSam(), {answer: 'going'});
    await updatePlan(context, mara, {id, startsAt: instantOf(lunch.plus({minutes: 30}))});
    await say(mara, 'They don’t take bookings. I’ll go early and hold the long table');
    await writeAsGuest(context, await asSam(), {clientId: randomUUID(), body: 'Cards only, right?'});
    await say(alex, 'Yes. See you there');
}

/** Each plan is left out while its organiser has one still to come. */
export async function seedPlans({context}: Pick<Demo, 'context'>): Promise<void> {
    const {db, clock} = context;
    const party = {
        alex: await actorAt(db, TEST_LOGINS.alex.email),
        mara: await actorAt(db, TEST_LOGINS.mara.email),
        jonah: await actorAt(db, TEST_LOGINS.jonah.email),
        ana: await actorAt(db, 'ana.adler@sevenish.test'),
    };
    const {timeZone} = await placeNamed(db, nightOwl.name);
    const now = DateTime.fromJSDate(clock.now(), {zone: timeZone}).setLocale('en-US');
    const tonight = now.startOf('day').set({hour: 19});
    const dinner = tonight >= now.plus(LEAST_NOTICE) ? tonight : tonight.plus({days: 1});
    for (const [organiser, seed] of [
        [party.alex, holdVote],
        [party.mara, settleOnLunch],
    ] as const) {
        if (!(await db('plans').where({organiserId: organiser.id}).where('closesAt', '>', clock.now()).first())) {
            await seed(context, party, dinner);
        }
    }
}

/** The town is seeded once and plans run out, so each start replaces those that have. */
export async function renewPlans(context: Context): Promise<void> {
    try {
        await seedPlans({context});
    } catch (error) {
        // Whoever uses the preview may since have removed a friend or closed a place.
        if (!(error instanceof Refusal)) {
            throw error;
        }
        console.log(`The demo’s plans were not renewed. ${error.message}`);
    }
}
