import type {Vote} from '@sevenish/contract';
import {DateTime} from 'luxon';
import type {Context} from '../../server/src/context';
import {voteInPlan} from '../../server/src/features/plans/ballot';
import {createPlan} from '../../server/src/features/plans/creating';
import type {DemoPerson} from './cast';
import type {Demo} from './Demo';
import type {DemoPlace} from './places';

// The open plan stays open for at least a sitting with the preview.
const LEAST_NOTICE = {hours: 3};

/** The first is the organiser. Someone with no votes has yet to answer. */
type Party = [[DemoPerson, ...Vote[]], ...[DemoPerson, ...Vote[]][]];

async function holdVote(
    context: Context,
    meal: string,
    at: DateTime,
    places: DemoPlace[],
    party: Party,
): Promise<void> {
    const [[organiser], ...friends] = party;
    const {id} = await createPlan(context, organiser, {
        title: `${at.toFormat('cccc')} ${meal}`,
        startsAt: at.toJSDate().toISOString(),
        closesAt: at.minus({minutes: 30}).toJSDate().toISOString(),
        restaurantIds: places.map(place => place.id),
        friendIds: friends.map(([friend]) => friend.id),
    });
    for (const [voter, ...votes] of party) {
        for (const [index, vote] of votes.entries()) {
            await voteInPlan(context, voter, {id, restaurantId: places[index]!.id, vote});
        }
    }
}

export async function seedPlans({context, cast, areas, known}: Demo): Promise<void> {
    const {alex, mara, jonah, neighbours} = cast;
    const now = DateTime.fromJSDate(context.clock.now(), {zone: areas.alderport.timeZone}).setLocale('en-US');
    const tonight = now.startOf('day').set({hour: 19, minute: 15});
    const dinner = tonight >= now.plus(LEAST_NOTICE) ? tonight : tonight.plus({days: 1});
    const lunch = dinner.plus({days: 2}).set({hour: 12, minute: 30});

    await holdVote(
        context,
        'dinner',
        dinner,
        [known.nightOwl, known.casaColibri, known.greenhouse],
        [[alex, 'yes', 'fine', 'no'], [mara, 'yes', 'yes', 'fine'], [jonah, 'yes', 'fine', 'yes'], [neighbours[0]!]],
    );
    await holdVote(
        context,
        'lunch',
        lunch,
        [known.greenhouse, known.fornoNove, known.corner],
        [
            [mara, 'fine', 'yes', 'no'],
            [alex, 'fine', 'yes', 'fine'],
            [jonah, 'yes', 'fine', 'no'],
        ],
    );
}
