import {mealEndsAt, type PlaceCard, type Plan} from '@sevenish/contract';
import {compact} from 'es-toolkit';
import type {CalendarEntry} from '../definitions/Calendar';

const USUAL_LENGTH_MS = 2 * 3_600_000;

interface Occasion {
    title: string;
    startsAt: string;
    /** Defaults to two hours after the start. */
    endsAt?: string | null;
    body?: string;
}

export function toCalendarEntry(occasion: Occasion, place?: Pick<PlaceCard, 'name' | 'address'>): CalendarEntry {
    const {title, startsAt, endsAt, body = ''} = occasion;
    return {
        title: place ? `${title} at ${place.name}` : title,
        startsAt: new Date(startsAt).toISOString(),
        endsAt: new Date(endsAt ?? Date.parse(startsAt) + USUAL_LENGTH_MS).toISOString(),
        location: compact([place?.name, place?.address]).join(', '),
        notes: body,
    };
}

/** A plan that has lost its winner keeps its time, and must lead nobody to the old address. */
export function toPlanEntry(plan: Plan, winner: PlaceCard | undefined): CalendarEntry {
    return toCalendarEntry({...plan, endsAt: mealEndsAt(plan).toISOString(), body: plan.note ?? ''}, winner);
}
