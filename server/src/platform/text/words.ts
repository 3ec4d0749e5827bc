import {range, uniq} from 'es-toolkit';
import {foldName} from './foldName';

const BETWEEN_WORDS = /[,;:!?()"“”/&+_|·–—-]/g;
// Longer than any real word, and short enough for an index.
const WORD = /(?<!\S)\S{1,40}/gu;

/** Scripts in which a name's words are written together. */
export const UNSPACED = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}\p{sc=Thai}]/u;

/** The folded words of a text. Apostrophes and full stops don't split words. */
export function wordsOf(text: string): string[] {
    return foldName(text.replace(BETWEEN_WORDS, ' ')).match(WORD) ?? [];
}

export function ordinal(number: number): string {
    const isTeen = Math.floor(number / 10) % 10 === 1;
    return `${number}${(!isTeen && ['th', 'st', 'nd', 'rd'][number % 10]) || 'th'}`;
}

const groups = (list: string) => list.split(/,\s+/).map(group => group.split(' '));

const CARDINALS = `one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen
    seventeen eighteen nineteen twenty`.split(/\s+/);
const ORDINALS = `first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth
    fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth`.split(/\s+/);

const STREET_TYPES = groups(`street st, avenue ave av, road rd, boulevard blvd bd, drive dr, lane ln, place pl,
    square sq, court ct, highway hwy, parkway pkwy, terrace ter, crescent cres, alley aly, strasse str, avenida av,
    circle cir, way wy, north n, south s, east e, west w, northeast ne, northwest nw, southeast se, southwest sw`);

const EQUIVALENTS = [
    ...STREET_TYPES,
    ...groups(`saint st, sainte ste, mount mt, fort ft, mister mr, doctor dr, brothers bros, company co, junior jr,
        heights hts, center centre, little lil, barbecue barbeque bbq, doughnut donut, doughnuts donuts`),
    ...range(CARDINALS.length).flatMap(index => [
        [CARDINALS[index]!, String(index + 1)],
        [ORDINALS[index]!, ordinal(index + 1)],
    ]),
];

/** Words for kinds of street, which many addresses share. */
export const STREET_WORDS = new Set(STREET_TYPES.flat());

/** For each word that has other spellings, all of them: "st" is also "street" and "saint". */
export const SPELLINGS = new Map(
    EQUIVALENTS.flat().map(word => [word, uniq(EQUIVALENTS.filter(group => group.includes(word)).flat())]),
);
