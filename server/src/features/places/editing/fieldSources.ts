import {answerTo, factsOf, fromFacts, TOPICS, type Fact} from '@sevenish/contract';
import {compact, isEqual, isPlainObject, mapValues, omit, pick} from 'es-toolkit';
import {isEditor, outranks, type Source} from '../sources';
import type {PlaceRow} from '../tables';

type Answers = Partial<Pick<PlaceRow, 'amenities' | 'lacks'>>;
type Sourced = Pick<PlaceRow, 'source' | 'fieldSources'> & Answers;

/** What has one source: a field, some fields that only make sense together, or the answer about one amenity. */
type Part = Record<string, unknown>;

/** Fields that share the source of another field. */
const GOES_WITH: Partial<Record<string, string>> = {
    lng: 'lat',
    hoursRules: 'hours',
};

function partsOf({amenities, lacks, ...fields}: Answers): Record<string, Part> {
    const parts: Record<string, Part> = {};
    for (const [field, value] of Object.entries(fields)) {
        if (value !== undefined) {
            (parts[GOES_WITH[field] ?? field] ??= {})[field] = value;
        }
    }
    const facts = factsOf({amenities, lacks});
    for (const topic of amenities || lacks ? TOPICS : []) {
        parts[topic] = {[topic]: answerTo(topic, facts) ?? null};
    }
    return parts;
}

function fromParts<Details>(parts: Record<string, Part>): Details {
    const fields: Part = Object.assign({}, ...Object.values(parts));
    const answers = TOPICS[0]! in fields && fromFacts(compact(TOPICS.map(topic => fields[topic] as Fact | null)));
    return {...omit(fields, TOPICS), ...answers} as Details;
}

function isBlank(value: unknown): boolean {
    return Array.isArray(value) || isPlainObject(value) ? Object.values(value).every(isBlank) : (value ?? '') === '';
}

// Only exceptions are stored. The rest came with the place: from its import, or from the diner who added it.
function sourceOfPart(place: Sourced, name: string, part: Part | undefined): Source | null {
    return place.fieldSources[name] ?? (isBlank(part) ? null : (place.source ?? 'diner'));
}

/** Who gave a field, or the answer about an amenity. Null while nobody has. */
export function sourceOf(place: Sourced, field: string): Source | null {
    const name = GOES_WITH[field] ?? field;
    return sourceOfPart(place, name, partsOf(place)[name]);
}

interface Offer {
    part: Part;
    source: Source;
}

type Ruling = (offer: Offer, held: {part?: Part; source: Source | null}) => boolean;

const knowsBetter: Ruling = (offer, held) =>
    !isBlank(offer.part) && (held.source === null || outranks(offer.source, held.source));

const differs: Ruling = (offer, held) => !isEqual(offer.part, held.part);

// Before it hides a place, an import has weighed all the sources that list it.
const importPrevails: Ruling = (offer, held) =>
    'status' in offer.part ? !isEditor(held.source!) : offer.source === held.source || knowsBetter(offer, held);

function withOffers<Place extends Sourced>(place: Place, offers: Record<string, Offer>, prevails: Ruling): Place {
    const parts = partsOf(place);
    const fieldSources = {...place.fieldSources};
    for (const [name, {part: given, source}] of Object.entries(offers)) {
        const part = {...parts[name], ...given};
        if (prevails({part, source}, {part: parts[name], source: sourceOfPart(place, name, parts[name])})) {
            parts[name] = part;
            if (isEditor(source) || (source !== place.source && !isBlank(part))) {
                fieldSources[name] = source;
            } else {
                delete fieldSources[name];
            }
        }
    }
    return {...fromParts<Place>(parts), fieldSources};
}

/**
 * A person's changes all apply, and what they erase stays erased. An import may change or erase what it gave itself,
 * fill a blank, and overrule a lesser source.
 */
export function withChanges<Place extends Sourced>(place: Place, changes: Partial<Place>, source: Source): Place {
    const answers = (changes.amenities ?? changes.lacks) && pick(place, ['amenities', 'lacks']);
    const offers = mapValues(partsOf({...answers, ...changes}), part => ({part, source}));
    return withOffers(place, offers, isEditor(source) ? differs : importPrevails);
}

/** Takes those details of another listing that this one lacks, or has from a lesser source. */
export function withBestOf<Place extends Sourced>(
    place: Place,
    other: Sourced,
    details: Partial<Place>,
    {onlyBlanks = false} = {},
): Place {
    const offers = mapValues(partsOf(details), (part, name) => ({
        part,
        source: sourceOfPart(other, name, part) ?? 'diner',
    }));
    return withOffers(place, offers, (offer, held) => (onlyBlanks && held.source ? false : knowsBetter(offer, held)));
}

/** Two rows of one file about one place, as one. The first stands, and the second fills its blanks. */
export function withBlanksFilled<Details extends Answers>(first: Details, second: Details): Details {
    const parts = partsOf(second);
    for (const [name, part] of Object.entries(partsOf(first))) {
        parts[name] = isBlank(part) ? (parts[name] ?? part) : part;
    }
    return fromParts(parts);
}
