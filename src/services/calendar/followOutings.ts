import type {QueryKey} from '@tanstack/react-query';
import {intersection, uniqBy} from 'es-toolkit';
import type {Outing} from '../../entities/calendarAdditions';
import {queryKey, reload} from '../api/keys';
import type {Core} from '../createCore';
import type {SessionMember} from '../session/members';
import {FIND_CANCELLED} from './cancellations';
import type {CalendarService} from './createCalendarService';

/** Each is a query, so it runs at launch, on returning to the app, on reconnecting, and when its list is reloaded. */
export const CALENDAR_CHECKS: Record<Outing['kind'], QueryKey> = {
    plan: ['listPlans', 'calendar'],
    post: ['listHappening', 'calendar'],
};

/** With their empty input, these keys match the lists and not the check. */
const POST_LISTS = [queryKey('listHappening'), queryKey('listComingPosts')];

/** Takes an entry out of the calendar when its outing is off, and says so. */
export function followOutings(core: Core, calendar: CalendarService): SessionMember {
    const {api, queries, offlineCopies, notices, links} = core;
    const watched = () =>
        calendar.additions.getState().filter(({entry, warned}) => !warned && Date.parse(entry.startsAt) > Date.now());

    async function check({kind, id, link, entry}: Outing, signal: AbortSignal) {
        const made = watched().filter(addition => addition.id === id);
        const {off, reason} = await FIND_CANCELLED[kind](api, id, made);
        // Meanwhile a tap may have rewritten an entry, or a later check taken over.
        const unwanted = signal.aborted ? [] : intersection(off, watched());
        if (unwanted.length > 0) {
            const areGone = (await Promise.all(unwanted.map(calendar.withdraw))).every(Boolean);
            notices.bannerInTurn({
                title: areGone ? 'Removed from calendar' : 'Still in your calendar',
                body: `${reason}: ${entry.title}`,
                onPress: () => links.follow(link),
            });
            if (kind === 'post') {
                // A list that was loaded earlier would offer to add it again.
                void Promise.all(POST_LISTS.map(key => reload(queries, key)));
            }
        }
    }

    return {
        start() {
            for (const [kind, key] of Object.entries(CALENDAR_CHECKS)) {
                offlineCopies.keep({
                    queryKey: key,
                    staleTime: 0,
                    meta: {persist: false},
                    async queryFn({signal}) {
                        const outings = uniqBy(watched(), ({id}) => id).filter(outing => outing.kind === kind);
                        await Promise.allSettled(outings.map(outing => check(outing, signal)));
                        return null;
                    },
                });
            }
        },
    };
}
