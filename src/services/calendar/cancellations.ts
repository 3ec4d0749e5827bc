import {DateTime} from 'luxon';
import {canMoveTo, type CalendarAddition, type Outing} from '../../entities/calendarAdditions';
import type {Api} from '../api/createApi';
import {isRefusal} from '../api/errors';

interface Cancellation {
    off: CalendarAddition[];
    /** Goes before the outing's title. */
    reason: string;
}

/** Any other failure says nothing about the plan. A plain 404 may come from a proxy or a wrong address. */
function nullIfGone(error: unknown): null {
    if (!isRefusal(error, 'UNKNOWN_PLAN')) {
        throw error;
    }
    return null;
}

function cancelled(off: CalendarAddition[]): Cancellation {
    // In the phone's zone, as its calendar shows them.
    const days = off.map(({entry}) => DateTime.fromISO(entry.startsAt).toFormat('LLL d'));
    return {off, reason: `Cancelled for ${days.length === 1 ? days[0] : `${days.length} dates`}`};
}

/** Which of one outing's entries are off. The server is asked by id, since a list may lack it for any reason. */
export const FIND_CANCELLED: Record<
    Outing['kind'],
    (api: Api, id: string, made: CalendarAddition[]) => Promise<Cancellation>
> = {
    async plan(api, id, made) {
        const plan = await api.call('getPlan', {id}).catch(nullIfGone);
        if (!plan) {
            return {off: made, reason: 'No longer in your plans'};
        }
        return cancelled(plan.state === 'cancelled' ? made : []);
    },

    async post(api, id, made) {
        const {schedule} = await api.call('getPostSchedule', {id});
        return cancelled(
            made.filter(each => schedule?.starts.every(start => !canMoveTo(each, start, schedule.weekly))),
        );
    },
};
