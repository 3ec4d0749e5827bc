import {mealEndsAt, Refusal} from '@sevenish/contract';
import {compact} from 'es-toolkit';
import ical, {ICalAlarmType, ICalEventStatus, type ICalEventData} from 'ical-generator';
import type {GuestView} from './guestViewService';

const ALERT_SECONDS_BEFORE = 3600;

function detailsOf({title, note, state, places, winnerId}: GuestView['plan']): Partial<ICalEventData> {
    if (state === 'cancelled') {
        return {summary: title, status: ICalEventStatus.CANCELLED};
    }
    const winner = places.find(({id}) => id === winnerId);
    if (state !== 'decided' || !winner) {
        throw new Refusal('NOT_FOUND', 'This plan isn’t decided yet, so there is nothing to add to a calendar.');
    }
    return {
        summary: `${title} at ${winner.name}`,
        location: compact([winner.name, winner.address]).join(', '),
        description: note,
        alarms: [{type: ICalAlarmType.display, trigger: ALERT_SECONDS_BEFORE}],
    };
}

/** With the same id and a higher sequence, a file that is imported after a change replaces the first entry. */
export function calendarFile(plan: GuestView['plan'], now: Date): string {
    const event = {
        id: plan.id,
        sequence: plan.revision,
        stamp: now,
        start: new Date(plan.startsAt),
        end: mealEndsAt(plan),
        ...detailsOf(plan),
    };
    // The library leaves the last line without the ending that RFC 5545 asks of every line.
    return `${ical({prodId: '//Sevenish//Plans//EN', events: [event]})}\r\n`;
}
