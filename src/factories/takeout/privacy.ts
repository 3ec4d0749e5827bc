const oneOf = (words: string) => `(?:${words.trim().split(/\s+/).join('|')})`;

const HOUSE = '\\d+[a-z]?(?:[-/]\\d+[a-z]?)?';
const KIND_LAST = oneOf(`street st avenue ave av road rd boulevard blvd drive dr lane ln pl ct terrace ter parkway pkwy
    highway hwy crescent cres cir sq trl broadway`);
const KIND_FIRST = oneOf(`rue avenue ave av boulevard bd chemin impasse calle carrer avenida rua via viale corso ul
    jalan jl`);
const KIND_JOINED = oneOf(
    'straße strasse str weg gasse platz allee straat laan gracht gatan vägen vej gade veien katu',
);
const AFTER_STREET = '(?: (?:[ns][ew]?|[ew]|north|south|east|west))?(?: (?:apt|unit|suite|ste|fl|#).*)?';

const ADDRESS_OR_PIN = new RegExp(
    [
        `^${HOUSE},? (?:[^,]+ )?${KIND_LAST}\\.?${AFTER_STREET}(?:,|$)`,
        `^${HOUSE},? ${KIND_FIRST}\\.? `,
        `^${KIND_FIRST}\\.? [^,]+,? ${HOUSE}(?:,| -|$)`,
        `^[^,]*${KIND_JOINED}\\.? ${HOUSE}(?:,|$)`,
        '\\d(?:丁目|番地|-chōme)',
        // Coordinates, in decimals or degrees, and a plus code.
        '\\d[.,]\\d{3,}\\D{1,6}\\d{1,3}[.,]\\d{3,}',
        "\\d° ?\\d+['′’]",
        '^[2-9cfghjmpqrvwx]{4,8}\\+[2-9cfghjmpqrvwx]{2,3}\\b',
        '^dropped pin',
        '://',
    ].join('|'),
    'i',
);

const LABEL =
    /^((my )?(home|house|work|office)|zuhause|arbeit|domicile|travail|casa|trabajo|lavoro)$|['’]s (house|home|apartment|flat)$/i;
// In any script, but not the 5 of "5th".
const NUMBER = /\p{Nd}(?!\p{Nd}|st|nd|rd|th)/iu;
const EATERY = oneOf(`restaurant café cafe coffee bar pub grill kitchen bistro diner deli bakery pizza pizzeria sushi
    ramen pho burger burgers tacos taqueria bagels bbq tavern lounge brewery brewing steakhouse`);
const NAMES_AN_EATERY = new RegExp(`^${EATERY} | ${EATERY}$`, 'i');

/** An address with no business's name, or a position. Neither ever leaves the phone. */
export const isPrivate = (text: string) => ADDRESS_OR_PIN.test(text.normalize('NFKC'));

/** No list of street words covers the world, so any number may be a house number. */
export const mayBePrivate = (text: string) => LABEL.test(text) || (NUMBER.test(text) && !NAMES_AN_EATERY.test(text));

const numbersIn = (text: string): string[] => text.match(/\p{Nd}+/gu) ?? [];

/** Google may give a house a name, as "12 Saddle Ridge" at 12 Saddle Rdg. "Pier 39" at 2 Beach St is no house. */
export function mayNameItsAddress(name: string, address: string): boolean {
    return mayBePrivate(name) && numbersIn(name).every(number => !address || numbersIn(address).includes(number));
}
