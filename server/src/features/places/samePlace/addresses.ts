import {foldName} from '../../../platform/text/foldName';
import {isSameWord} from './names';

export type AddressMatch =
    'same' | 'otherUnit' | 'sameStreet' | 'sameNumber' | 'unknown' | 'otherStreet' | 'otherNumber';

interface Address {
    house: number[];
    /** The a of 12a. */
    letter: string[];
    floors: string[];
    units: string[];
    street: string[];
    compass: string[];
}

const UNIT_WORDS = 'unit|suite|ste|apt|shop|stall|space|spc|room|rm|bldg|local|loja|lj|sala';
// A # marks the house number where there is no other.
const UNIT_MARK = String.raw`\b(?:${UNIT_WORDS})\b[\s.#]*|(?<=\d.*)#\s*|^#(?=\w+[\s,-]+\d+\b)`;
const LABEL = String.raw`([a-z]?-?\d+[a-z]?|[a-z])\b`;
const UNIT = new RegExp(`(?:${UNIT_MARK})${LABEL}`, 'g');
const FLOOR = new RegExp(
    String.raw`\b(\d+)(?:(?:st|nd|rd|th) (?:floor|fl)\b|[樓楼階층])|\b(?:floor|fl|level|piso)\b[\s.#]*(?!\d{5})${LABEL}`,
    'g',
);
// Five digits, unless they open an address as in "Elm Mall, 10200 Main St".
const POSTCODE = /(?<=\d.*)\b\d{5}(-\d+)?\b|(?<=,.*)\b\d{5}(-\d+)?\b(?! [^\s,]+ \w)/g;
// 12, 12a, 12-14 and 2/14, but not 12th.
const NUMBER = /(?<![a-z\d])\d+( ?[-/] ?\d+)*(?!\d|[a-z]{2})[a-z]?/g;
const NAMED_FOR_A_DAY = /^\d\d? de \D+\d/;
// Two numbers that are further apart are a unit and its building.
const WIDEST_FRONT = 20;

/** Kinds of street, points of the compass and particles, which sources abbreviate, translate and leave out. */
const COMMON_WORDS = new Set(
    `street st avenue ave av road rd boulevard blvd bd drive dr lane ln place pl plaza plz square sq court ct way
    highway hwy parkway pkwy route rt rte terrace ter crescent cres circle cir trail trl center centre ctr
    north south east west n s e w ne nw se sw o saint san the no
    rue r rua avenida avda calle c carrer via viale corso piazza strasse str jalan jl
    de del della di do da dos das du des la le el`.split(/\s+/),
);
const ORDINALS = 'first second third fourth fifth sixth seventh eighth ninth tenth'.split(' ');
const COMPASS = /^(north|south|east|west|[ns][ew]?|[ew])$/;

function wordsOf(street: string): string[] {
    return foldName(street.replace(/[,./\p{Pd}]/gu, ' '))
        .split(' ')
        .filter(Boolean)
        .map(word => (ORDINALS.includes(word) ? String(ORDINALS.indexOf(word) + 1) : word))
        .map(word => word.replace(/^0*(\d+)(st|nd|rd|th)?$/, '$1').replace(/(?<=...)str(asse)?$/, ''));
}

function tellingWords(words: string[]): string[] {
    const telling = words.filter(word => !COMMON_WORDS.has(word));
    // West Street and Avenue N have only common words, so their initials are used, which survive abbreviation.
    return telling.length > 0 || words.length === 0 ? telling : [words.map(word => word[0]).join('')];
}

const leadingNumber = (part: string) =>
    part.search(NUMBER) === 0 && !NAMED_FOR_A_DAY.test(part) ? part.match(NUMBER)?.[0] : undefined;
const labelsIn = (text: string, pattern: RegExp) =>
    [...text.matchAll(pattern)].map(([, ...labels]) => labels.join('').replace(/^0+|-/g, ''));
const isLoneNumber = (part = '') => /^\d{1,4}[a-z]?$/.test(part);

/** Reads "12 Elm St", "Elmstraße 12", "Rua 7 de Maio, 12" and "Elm Mall, Unit 4, 12 Elm St". */
function readAddress(address: string): Address {
    const text = address
        .normalize('NFKC')
        .toLowerCase()
        .replace(/[\p{Pd}−]|(?<=\d)(丁目|番地?)(?=\d)/gu, '-')
        .replace(/(?<=\d) ?bis\b/, 'b');
    const parts = text
        .replace(/\(.*?\)/g, ' ')
        .replace(FLOOR, ' ')
        .replace(UNIT, ' ')
        .replace(POSTCODE, '')
        .split(',')
        .map(part => part.replace(/^[\s/-]+/, '').trim())
        .filter(Boolean);
    const numbered = Math.max(
        0,
        parts.findIndex(part => part.search(NUMBER) >= 0),
    );
    const [part = '', next] = parts.slice(numbered);
    const house = leadingNumber(part) ?? (isLoneNumber(next) ? next : part.match(NUMBER)?.at(-1)) ?? '';
    const street = [...parts.slice(0, numbered), house === part && numbered === 0 ? next : part.replace(house, ' ')];
    const words = wordsOf(street.join(' '));
    return {
        house: house.match(/\d+/g)?.map(Number) ?? [],
        letter: house.match(/[a-z]/g) ?? [],
        floors: labelsIn(text, FLOOR),
        units: labelsIn(text, UNIT),
        street: tellingWords(words),
        compass: words.filter(word => COMPASS.test(word)).map(word => (word.length > 2 ? word[0]! : word)),
    };
}

/** 12-16 takes in 14, but is not 12-18: in Queens or Tokyo those are two buildings. Queens also writes 1216. */
function isSameHouse(one: number[], other: number[]): boolean {
    if (one.length === other.length) {
        return one.join() === other.join();
    }
    const takesIn = ([from = 0, to = 0]: number[], [number = 0, ...more]: number[]) =>
        more.length === 0 &&
        (number === from || number === to || (number > from && number < to && to - from <= WIDEST_FRONT));
    return one.join('') === other.join('') || takesIn(one, other) || takesIn(other, one);
}

/** Whether both lists have words and share none. */
const clash = (one: string[], other: string[]) =>
    one.length > 0 && other.length > 0 && !one.some(word => other.includes(word));

function isSameStreet({street: one, compass}: Address, {street: other, compass: otherCompass}: Address): boolean {
    const holds = (whole: string[], part: string[]) =>
        /\D..|\W./.test(part.join('')) && whole.join('').includes(part.join(''));
    const sharesWord = one.some(word => other.some(its => isSameWord(word, its)));
    return (
        !clash(compass, otherCompass) &&
        (one.join() === other.join() || sharesWord || holds(one, other) || holds(other, one))
    );
}

export function compareAddresses(one?: string | null, other?: string | null): AddressMatch {
    if (!one || !other) {
        return 'unknown';
    }
    const [a, b] = [readAddress(one), readAddress(other)];
    if (a.house.length === 0 || b.house.length === 0) {
        return isSameStreet(a, b) ? 'sameStreet' : 'otherStreet';
    }
    if (!isSameHouse(a.house, b.house)) {
        return 'otherNumber';
    }
    if (!isSameStreet(a, b)) {
        return 'sameNumber';
    }
    return clash(a.letter, b.letter) || clash(a.floors, b.floors) || clash(a.units, b.units) ? 'otherUnit' : 'same';
}
