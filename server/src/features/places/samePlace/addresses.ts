import {foldName} from '../../../platform/text/foldName';
import {isSameWord} from './names';

export type AddressMatch = 'same' | 'sameStreet' | 'sameNumber' | 'unknown' | 'otherStreet' | 'otherNumber';

const UNIT_WORDS = 'unit|suite|ste|apt|shop|stall|space|spc|room|rm|bldg|floor|fl|level|local|loja|lj|sala|piso';
const NOT_THE_BUILDING = new RegExp(
    String.raw`\(.*?\)|\b\d+(st|nd|rd|th) (floor|fl)\b|(\b(${UNIT_WORDS})\b[\s.#]*|(?<=\d.*)#\s*)([a-z]?-?\d+[a-z]?|[a-z])\b`,
    'g',
);
const POSTCODE = /\b\d{5}(-\d+)?\b/;
// 12, 12a and 12-14, but not 12th.
const NUMBER = /(?<![a-z\d])\d+(-\d+)*(?!\d|[a-z]{2})[a-z]?/g;

/** Kinds of street, points of the compass and particles, which sources abbreviate, translate and leave out. */
const COMMON_WORDS = new Set(
    `street st avenue ave av road rd boulevard blvd bd drive dr lane ln place pl plaza plz square sq court ct way
    highway hwy parkway pkwy route rt rte terrace ter crescent cres circle cir trail trl center centre ctr
    north south east west n s e w ne nw se sw o saint san the no
    rue r rua avenida avda calle c carrer via viale corso piazza strasse str jalan jl
    de del della di do da dos das du des la le el`.split(/\s+/),
);
const ORDINALS = 'first second third fourth fifth sixth seventh eighth ninth tenth'.split(' ');

function streetWords(text: string): string[] {
    const words = foldName(text.replace(/[,./\p{Pd}]/gu, ' '))
        .split(' ')
        .filter(Boolean)
        .map(word => (ORDINALS.includes(word) ? String(ORDINALS.indexOf(word) + 1) : word))
        .map(word => word.replace(/^0*(\d+)(st|nd|rd|th)?$/, '$1').replace(/(?<=...)str(asse)?$/, ''));
    const telling = words.filter(word => !COMMON_WORDS.has(word));
    // West Street and Avenue N have no others. Their initials survive abbreviation.
    return telling.length > 0 || words.length === 0 ? telling : [words.map(word => word[0]).join('')];
}

const leadingNumber = (part = '') => (part.search(NUMBER) === 0 ? part.match(NUMBER)?.[0] : undefined);
const isLoneNumber = (part = '') => /^\d{1,4}[a-z]?$/.test(part);

/** Reads "12 Elm St", "Elmstraße 12", "Rua 7 de Maio, 12" and "Elm Mall, Unit 4, 12 Elm St". */
function readAddress(address: string): {house: number[]; street: string[]} {
    const parts = address
        .normalize('NFKC')
        .toLowerCase()
        .replace(/[\p{Pd}−]/gu, '-')
        .replace(NOT_THE_BUILDING, ' ')
        .split(',')
        .map((part, index) => (index > 0 ? part.replace(POSTCODE, '') : part).replace(/^[\s/-]+/, '').trim())
        .filter(Boolean);
    const numbered = Math.max(
        0,
        parts.findIndex(part => part.search(NUMBER) >= 0),
    );
    const [part = '', next] = parts.slice(numbered);
    const house = leadingNumber(part) ?? (isLoneNumber(next) ? next : part.match(NUMBER)?.at(-1)) ?? '';
    const street = [...parts.slice(0, numbered), house === part && numbered === 0 ? next : part.replace(house, ' ')];
    return {house: house.match(/\d+/g)?.map(Number) ?? [], street: streetWords(street.join(' '))};
}

/** 12-16 takes in 14, but is not 12-18: in Queens or Tokyo those are two buildings. */
function isSameHouse(one: number[], other: number[]): boolean {
    const takesIn = ([from = 0, to = 0]: number[], [number = 0, ...more]: number[]) =>
        more.length === 0 && (number === from || number === to || (number > from && number < to));
    return one.join('') === other.join('') || takesIn(one, other) || takesIn(other, one);
}

function isSameStreet(one: string[], other: string[]): boolean {
    const holds = (whole: string[], part: string[]) =>
        /\D../.test(part.join('')) && whole.join('').includes(part.join(''));
    return one.some(word => other.some(its => isSameWord(word, its))) || holds(one, other) || holds(other, one);
}

export function compareAddresses(one?: string | null, other?: string | null): AddressMatch {
    if (!one || !other) {
        return 'unknown';
    }
    const [a, b] = [readAddress(one), readAddress(other)];
    const onOneStreet = a.street.join() === b.street.join() || isSameStreet(a.street, b.street);
    if (a.house.length === 0 || b.house.length === 0) {
        return onOneStreet ? 'sameStreet' : 'otherStreet';
    }
    if (!isSameHouse(a.house, b.house)) {
        return 'otherNumber';
    }
    return onOneStreet ? 'same' : 'sameNumber';
}
