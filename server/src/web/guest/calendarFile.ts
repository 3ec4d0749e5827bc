import {mealEndsAt, Refusal, type Plan} from '@sevenish/contract';
import {compact} from 'es-toolkit';
import ical from 'ical-generator';

/** Its id is the plan's, so that importing it after a change of place replaces the first entry. */
export function calendarFile(plan: Plan, now: Date): string {
    const winner = plan.places.find(({id}) => id === plan.winnerId);
    if (!winner) {
        throw new Refusal('NOT_FOUND', 'This plan has no place yet, so there is nothing to add to a calendar.');
    }
    const event = {
        id: plan.id,
        stamp: now,
        start: new Date(plan.startsAt),
        end: mealEndsAt(plan),
        summary: `${plan.title} at ${winner.name}`,
        location: compact([winner.name, winner.address]).join(', '),
    };
    return ical({prodId: '//Sevenish//Plans//EN', events: [event]}).toString();
}
