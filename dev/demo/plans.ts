import {Refusal, type Vote} from '@sevenish/contract';
import {DateTime} from 'luxon';
import {createPlan} from '../../server/src/features/plans/creating/creationService';
import {voteInPlan} from '../../server/src/features/plans/voting/ballotService';
import type {Actor, Context} from '../../server/src/platform/context';
import type {Demo} from './Demo';
import {TEST_LOGINS} from './logins';
import {actorAt, placeNamed} from './lookups';
import {KNOWN_PLACES} from './sketches';

interface DemoPlan {
    meal: string;
    startsAt(nextDinner: DateTime): DateTime;
    places: {name: string}[];
    /** The first is the organiser. Someone with no votes has yet to answer. */
    party: [{email: string}, ...Vote[]][];
}

// The open plan stays open for at least a sitting with the preview.
const LEAST_NOTICE = {hours: 3};

const {alex, mara, jonah} = TEST_LOGINS;

const PLANS: DemoPlan[] = [
    {
        meal: 'dinner',
        startsAt: nextDinner => nextDinner,
        places: [KNOWN_PLACES.nightOwl, KNOWN_PLACES.casaColibri, KNOWN_PLACES.greenhouse],
        party: [
            [alex, 'yes', 'fine', 'no'],
            [mara, 'yes', 'yes', 'fine'],
            [jonah, 'yes', 'fine', 'yes'],
            [{email: 'ana.adler@sevenish.test'}],
        ],
    },
    {
        meal: 'lunch',
        startsAt: nextDinner => nextDinner.plus({days: 2}).set({hour: 12, minute: 30}),
        places: [KNOWN_PLACES.greenhouse, KNOWN_PLACES.fornoNove, KNOWN_PLACES.corner],
        party: [
            [mara, 'fine', 'yes', 'no'],
            [alex, 'fine', 'yes', 'fine'],
            [jonah, 'yes', 'fine', 'no'],
        ],
    },
];

/** Does nothing while its organiser has a plan still to come. */
async function holdVote(context: Context, plan: DemoPlan): Promise<void> {
    const {db, clock} = context;
    const voters = await Promise.all(plan.party.map(([{email}]) => actorAt(db, email)));
    const [organiser, ...friends] = voters as [Actor, ...Actor[]];
    if (await db('plans').where({organiserId: organiser.id}).where('closesAt', '>', clock.now()).first()) {
        return;
    }
    const places = await Promise.all(plan.places.map(({name}) => placeNamed(db, name)));
    const now = DateTime.fromJSDate(clock.now(), {zone: places[0]!.timeZone}).setLocale('en-US');
    const tonight = now.startOf('day').set({hour: 19, minute: 15});
    const at = plan.startsAt(tonight >= now.plus(LEAST_NOTICE) ? tonight : tonight.plus({days: 1}));
    const {id} = await createPlan(context, organiser, {
        title: `${at.toFormat('cccc')} ${plan.meal}`,
        startsAt: at.toJSDate().toISOString(),
        closesAt: at.minus({minutes: 30}).toJSDate().toISOString(),
        restaurantIds: places.map(place => place.id),
        friendIds: friends.map(friend => friend.id),
    });
    for (const [turn, [, ...votes]] of plan.party.entries()) {
        for (const [index, vote] of votes.entries()) {
            await voteInPlan(context, voters[turn]!, {id, restaurantId: places[index]!.id, vote});
        }
    }
}

export async function seedPlans({context}: Pick<Demo, 'context'>): Promise<void> {
    for (const plan of PLANS) {
        await holdVote(context, plan);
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
