import {minBy} from 'es-toolkit';
import type {CalendarEntry} from '../../definitions/Calendar';
import {canMoveTo, shiftTo, type CalendarAddition, type Outing} from '../../entities/calendarAdditions';
import {toCalendarEntry, toPlanEntry} from '../../factories/calendarEntry';
import type {Api} from '../api/createApi';
import {isRefusal} from '../api/errors';

/** What an entry should be now, or why it should go. */
export type Verdict = CalendarEntry | 'cancelled' | 'gone';

type LookUp = (api: Api, id: string, made: CalendarAddition[]) => Promise<(addition: CalendarAddition) => Verdict>;

/** Any other failure says nothing about the plan. A plain 404 may come from a proxy or a wrong address. */
function nullIfGone(error: unknown): null {
    if (!isRefusal(error, 'UNKNOWN_PLAN')) {
        throw error;
    }
    return null;
}

/** Judges one outing's entries. The server is asked by id, since a list may lack it for any reason. */
export const LOOK_UP: Record<Outing['kind'], LookUp> = {
    async plan(api, id) {
        const plan = await api.call('getPlan', {id}).catch(nullIfGone);
        return () => {
            if (!plan || plan.state === 'cancelled') {
                return plan ? 'cancelled' : 'gone';
            }
            const winner = plan.places.find(place => place.id === plan.winnerId);
            return toPlanEntry(plan, winner);
        };
    },

    async post(api, id, made) {
        const {schedule, event} = await api.call('getPostSchedule', {id});
        return addition => {
            const asItWas = addition.missed ?? addition.entry;
            // A post that moved after the entry's date has been reused for another event.
            if (!schedule || (event?.movedAt && event.movedAt > addition.entry.endsAt)) {
                return asItWas;
            }
            const start = schedule.starts.find(
                each => canMoveTo(addition, each, schedule.weekly) && minBy(made, by => shiftTo(by, each)) === addition,
            );
            const date = event?.dates.find(({startsAt}) => startsAt === start);
            if (event && date) {
                return toCalendarEntry({...event, ...date}, event.place);
            }
            return start ? asItWas : 'cancelled';
        };
    },
};
