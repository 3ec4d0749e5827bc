import {DateTime} from 'luxon';
import {markRead} from '../../server/src/features/chat/threads/readStateService';
import {createCrew} from '../../server/src/features/crews/crewService';
import {getCrew} from '../../server/src/features/crews/readingService';
import {putListPlace} from '../../server/src/features/lists/entries/entryService';
import {createPlan} from '../../server/src/features/plans/creating/creationService';
import {setCrewNeeds} from '../../server/src/features/plans/needs/crewNeedsService';
import {setPlanRsvp} from '../../server/src/features/plans/people/rsvpService';
import type {Context} from '../../server/src/platform/context';
import type {DemoPerson} from './cast';
import type {Demo} from './Demo';
import {writeLines} from './people';
import type {DemoPlace} from './places';
import {actingIn} from './plans';

interface Dinner {
    crewId: string;
    /** The organiser first. */
    party: DemoPerson[];
    /** The winner first, and then the runner-up. */
    ballot: DemoPlace[];
    start: DateTime;
}

const FRIDAY = 5;

const backAt = (context: Context, moment: DateTime): Context => ({...context, clock: {now: () => moment.toJSDate()}});

async function dine(present: Context, {crewId, party, ballot, start}: Dinner): Promise<void> {
    const context = backAt(present, start.minus({hours: 6}));
    const restaurantIds = ballot.map(({id}) => id);
    const startsAt = start.toJSDate().toISOString();
    const {id} = await createPlan(context, party[0]!, {title: 'Friday crew dinner', crewId, startsAt, restaurantIds});
    const {vote} = actingIn(context, id, restaurantIds);
    for (const member of party) {
        await vote(member, 'yes', 'fine');
    }
    for (const member of party) {
        await setPlanRsvp(context, member, {id, answer: 'going'});
    }
}

/** Five friends who ate together on each of the last three Fridays. */
export async function seedCrews({context, cast, areas, known}: Demo): Promise<void> {
    const {alex, mara, jonah} = cast;
    const [ana, ben] = cast.neighbours as [DemoPerson, DemoPerson];
    const yesterday = DateTime.fromJSDate(context.clock.now(), {zone: areas.alderport.timeZone}).minus({days: 1});
    const lastFriday = yesterday
        .minus({days: (yesterday.weekday + 7 - FRIDAY) % 7})
        .startOf('day')
        .set({hour: 19});

    const {id: crewId} = await createCrew(backAt(context, lastFriday.minus({weeks: 3})), alex, {
        name: 'Friday crew',
        friendIds: [mara, jonah, ana, ben].map(({id}) => id),
    });
    // None of these closes on a holiday, which a past Friday may have been.
    const dinners = [
        {party: [alex, mara, jonah, ana, ben], ballot: [known.casaColibri, known.nightOwl]},
        {party: [jonah, alex, mara, ana, ben], ballot: [known.fornoNove, known.casaColibri]},
        {party: [mara, alex, jonah, ana, ben], ballot: [known.nightOwl, known.fornoNove]},
    ];
    for (const [weeks, dinner] of [...dinners.entries()].reverse()) {
        await dine(context, {...dinner, crewId, start: lastFriday.minus({weeks})});
    }

    await setCrewNeeds(context, mara, {id: crewId, amenities: ['vegetarian']});
    await setCrewNeeds(context, ben, {id: crewId, amenities: ['step_free']});
    const {listId} = await getCrew(context, alex, {id: crewId});
    await putListPlace(context, mara, {
        id: listId,
        restaurantId: known.greenhouse.id,
        note: 'The long table seats ten',
    });
    await putListPlace(context, ben, {id: listId, restaurantId: known.cedarHouse.id});
    await writeLines(context, crewId, [
        [190, ana, 'Where to next? I’ve had enough pizza for a while'],
        [170, ben, known.cedarHouse],
        [169, ben, 'It’s on our list now. The mezze is meant to be great'],
        [45, jonah, 'I’m in. Someone start the plan'],
    ]);
    for (const {id: memberId} of [alex, mara]) {
        await markRead(context, {id: crewId, memberId}, 3);
    }
}
