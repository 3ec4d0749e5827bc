import type {Suggestion} from '@sevenish/contract';
import {aCard} from './places';

export function aSuggestion(name: string, changes: Partial<Suggestion> = {}): Suggestion {
    return {
        ...aCard({name}),
        startsAt: '2027-01-08T03:00:00.000Z',
        timeZone: 'America/Los_Angeles',
        mealHours: 'open',
        fit: 'yes',
        reasons: ['Takes reservations'],
        unknowns: [],
        ...changes,
    };
}
