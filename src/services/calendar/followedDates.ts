import {debounce, groupBy, isEqual, union} from 'es-toolkit';
import {isComing, type CalendarAddition} from '../../entities/calendarAdditions';
import type {Api} from '../api/createApi';

const GATHER_MS = 200;

/** Tells the server which dates of venues' events are in the calendar, so that it can say when one changes. */
export function createFollowedDates(api: Api, followed: () => CalendarAddition[]) {
    const reported = new Map<string, string[]>();

    const report = debounce(() => {
        const events = followed().filter(addition => addition.kind === 'post' && isComing(addition));
        const byPost = groupBy(events, ({id}) => id);
        for (const id of union(Object.keys(byPost), [...reported.keys()])) {
            const starts = byPost[id]?.map(({entry, missed}) => (missed ?? entry).startsAt) ?? [];
            if (!isEqual(starts, reported.get(id))) {
                reported.set(id, starts);
                api.call('followPost', {id, starts}).catch(() => reported.delete(id));
            }
        }
    }, GATHER_MS);

    return {
        report: () => report(),

        forget() {
            report.cancel();
            reported.clear();
        },
    };
}
