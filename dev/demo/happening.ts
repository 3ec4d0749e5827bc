import {addDays, POST_LIMITS, type Area} from '@sevenish/contract';
import {updateAccount} from '../../server/src/features/accounts/profile/accountService';
import {createPost} from '../../server/src/features/happening/posts/postingService';
import {saveSponsoredCard} from '../../server/src/features/happening/sponsored/sponsoredCardService';
import {localDay} from '../../server/src/platform/time/localDay';
import type {Demo} from './Demo';
import {DEMO_MODERATOR} from './logins';
import type {DemoPlace} from './places';
import {EVENT_NOTES, HOUSE_POSTS, KITCHEN_POSTS, ONE_OFF_POSTS, type DemoPost} from './posts';

/** Nearly every post is weekly for a year, so the town stays busy long after it was seeded. */
export async function seedHappening({context, areas, cast, places, known}: Demo): Promise<void> {
    const {db, clock} = context;
    // One instant for all the posts, or today's would be refused if midnight came meanwhile.
    const now = clock.now();
    const today = localDay(areas.alderport.timeZone, now).date;
    const inAYear = addDays(today, POST_LIMITS.daysAhead);
    const next = (weekday: number) => addDays(today, (weekday - new Date(today).getUTCDay() + 7) % 7);
    const post = ({id, owner}: DemoPlace, fields: DemoPost, date: string, repeatsUntil?: string) =>
        createPost({...context, clock: {now: () => now}}, owner!, {...fields, restaurantId: id, date, repeatsUntil});
    const sponsor = ({id}: DemoPlace, area: Area, headline: string) =>
        saveSponsoredCard(context, DEMO_MODERATOR, {
            restaurantId: id,
            areaId: area.id,
            headline,
            startDate: today,
            endDate: inAYear,
        });

    for (const [name, weekdays, fields] of HOUSE_POSTS) {
        await Promise.all(weekdays.map(weekday => post(known[name], fields, next(weekday), inAYear)));
    }
    await Promise.all(ONE_OFF_POSTS.map(([name, days, fields]) => post(known[name], fields, addDays(today, days))));

    const hosts = places.filter(place => place.tier === 'premium' && !Object.values(known).includes(place));
    await Promise.all(
        hosts.map(async (host, turn) => {
            const [special, event] = KITCHEN_POSTS.get(host.kitchen)!;
            await post(host, special, next(turn % 7), inAYear);
            await post(host, {...event, body: EVENT_NOTES[turn % EVENT_NOTES.length]}, next((turn + 3) % 7), inAYear);
        }),
    );

    await sponsor(known.sushiKaze, areas.alderport, 'A counter for eight');
    await sponsor(known.greenhouse, areas.alderport, 'Long tables under the vines');
    await updateAccount(context, cast.alex, {homeAreaConsent: true, homeAreaName: areas.fernhill.name});
    // The owners' header photos were all seeded just now, and would otherwise all be today's news.
    await db.raw(`update photos set approved_at = approved_at - interval '30 days' where source = 'owner'`);
}
