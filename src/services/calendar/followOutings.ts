import type {QueryKey} from '@tanstack/react-query';
import {compact, groupBy, isEqual, uniqBy} from 'es-toolkit';
import {isComing, isFollowed, type CalendarAddition, type Outing} from '../../entities/calendarAdditions';
import {cancelledLine, changedLine} from '../../entities/calendarWording';
import {isTemporary} from '../api/errors';
import {queryKey, reload} from '../api/keys';
import type {Core} from '../createCore';
import type {SessionMember} from '../session/members';
import type {CalendarService, Result} from './createCalendarService';
import {createFollowedDates} from './followedDates';
import {LOOK_UP, type Verdict} from './lookUpOutings';

/** Each is a query, so it runs at launch, on returning to the app, on reconnecting, and when its list is reloaded. */
export const CALENDAR_CHECKS: Record<Outing['kind'], QueryKey> = {
    plan: ['listPlans', 'calendar'],
    post: ['listHappening', 'calendar'],
};

/** With their empty input, these keys match the lists and not the check. */
const POST_LISTS = [queryKey('listHappening'), queryKey('listComingPosts')];

interface Change {
    addition: CalendarAddition;
    verdict: Verdict;
    result: Result;
}

/** One banner for changes of one kind, as when every date of a weekly event has moved. */
function describe(changes: Change[]) {
    const {addition, verdict} = changes[0]!;
    const done = changes.every(({result}) => result === 'done');
    if (typeof verdict === 'object') {
        const title = done ? 'Calendar updated' : 'Your calendar is out of date';
        return {title, body: `${changedLine(addition.entry, verdict)}: ${verdict.title}`};
    }
    const entries = changes.map(change => change.addition.entry);
    const reason = verdict === 'gone' ? 'No longer in your plans' : cancelledLine(entries);
    return {
        title: done ? 'Removed from calendar' : 'Still in your calendar',
        body: compact([reason, addition.entry.title]).join(': '),
    };
}

/** Keeps each entry in step with its outing, and says what it did. */
export function followOutings(core: Core, calendar: CalendarService): SessionMember {
    const {api, queries, offlineCopies, notices, links} = core;
    const followed = () => calendar.additions.getState().filter(isFollowed);
    const followedDates = createFollowedDates(api, followed);
    calendar.additions.subscribe(followedDates.report);

    async function apply(addition: CalendarAddition, verdict: Verdict): Promise<Result> {
        const isOff = typeof verdict === 'string';
        if (isOff && Date.parse(addition.entry.startsAt) > Date.now()) {
            return calendar.withdraw(addition);
        }
        const isOn = !isOff && isComing({entry: verdict});
        if (isOn && !isEqual(verdict, addition.missed ?? addition.entry)) {
            return calendar.follow(addition, verdict);
        }
        if (!isOn && !isComing(addition)) {
            await calendar.settle(addition);
        }
        return undefined;
    }

    async function check({kind, id, link}: Outing, signal: AbortSignal) {
        const made = followed().filter(addition => addition.id === id);
        const verdictOf = await LOOK_UP[kind](api, id, made);
        const changes: Change[] = [];
        // A later check may have taken over, with a later answer.
        for (const addition of signal.aborted ? [] : made) {
            const verdict = verdictOf(addition);
            changes.push({addition, verdict, result: await apply(addition, verdict)});
        }
        const news = changes.filter(({result}) => result);
        for (const alike of Object.values(groupBy(news, ({verdict}) => typeof verdict))) {
            notices.bannerInTurn({...describe(alike), onPress: () => links.follow(link)});
        }
        if (kind === 'post' && news.length > 0) {
            // A list that was loaded earlier would still show the old dates.
            void Promise.all(POST_LISTS.map(key => reload(queries, key)));
        }
    }

    async function checkAll(kind: string, signal: AbortSignal) {
        await calendar.review();
        const outings = uniqBy(followed(), ({id}) => id).filter(outing => outing.kind === kind);
        const checks = await Promise.allSettled(outings.map(outing => check(outing, signal)));
        followedDates.report();
        // A failed query is tried again.
        const failure = checks.filter(each => each.status === 'rejected').find(({reason}) => isTemporary(reason));
        return failure ? Promise.reject(failure.reason) : null;
    }

    return {
        start() {
            for (const [kind, key] of Object.entries(CALENDAR_CHECKS)) {
                offlineCopies.keep({
                    queryKey: key,
                    queryFn: ({signal}) => checkAll(kind, signal),
                    staleTime: 0,
                    meta: {persist: false},
                });
            }
        },

        wipe: followedDates.forget,
    };
}
