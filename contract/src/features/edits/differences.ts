import {
    CLOSURE_LABELS,
    CUISINE_LABELS,
    factsOf,
    foldWeek,
    formatPriceLevel,
    questionOn,
    TOPICS,
    wordFor,
    type WeekRows,
} from '../places';
import type {Editable} from './endpoints';

/** One detail that an edit changes, in words. */
export interface Difference {
    label: string;
    before: string;
    after: string;
}

type Described = Omit<Editable, 'hours'> & {hours?: WeekRows};

export const PIN_LABEL = 'Pin';
export const NOT_KNOWN = 'Not known';

export const describeClosure = (closure: Editable['closure']) => (closure ? CLOSURE_LABELS[closure] : 'In business');

/** Fields that are changed together. */
const PARTS: (keyof Editable)[][] = [
    ['name'],
    ['address'],
    ['lat', 'lng'],
    ['cuisines'],
    ['priceLevel'],
    ['closure'],
    ['hours'],
    ['amenities', 'lacks'],
];

function describeHours(hours: WeekRows): string {
    const days = hours.length > 0 ? foldWeek(hours) : [];
    return days.map(({name, spans}) => `${name}: ${spans.join(', ') || 'closed'}`).join('\n');
}

function inWords({name, address, lat, lng, cuisines = [], priceLevel, closure, hours = [], ...lists}: Described) {
    const facts = factsOf(lists);
    const words: Record<string, string | null | undefined> = {
        Name: name,
        Address: address,
        [PIN_LABEL]: `${lat?.toFixed(5)}, ${lng?.toFixed(5)}`,
        Cuisine: cuisines.map(cuisine => CUISINE_LABELS[cuisine]).join(', '),
        Price: formatPriceLevel(priceLevel ?? 0),
        Status: describeClosure(closure),
        Hours: describeHours(hours),
        ...Object.fromEntries(TOPICS.map(topic => [questionOn(topic).title, wordFor(topic, facts)])),
    };
    return words;
}

/** What a reader would see change. Each fact is a detail of its own. */
export function differencesFrom(place: Described, changes: Editable): Difference[] {
    const given = Object.entries(changes).filter(([, value]) => value !== undefined);
    const [before, after] = [inWords(place), inWords({...place, ...Object.fromEntries(given)})];
    return Object.keys(before)
        .map(label => ({label, before: before[label] || NOT_KNOWN, after: after[label] || NOT_KNOWN}))
        .filter(detail => detail.before !== detail.after);
}

/** Those of the given fields that would change the place. */
export function changesTo(place: Described, given: Editable): Editable {
    const parts = PARTS.map(fields => Object.fromEntries(fields.map(field => [field, given[field]])));
    return Object.assign({}, ...parts.filter(part => differencesFrom(place, part).length > 0));
}
