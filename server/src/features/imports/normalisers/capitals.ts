const SMALL_WORDS = new Set('a an and at by de del di du et for in of on or the to y'.split(' '));
const ABBREVIATIONS = new Set('blvd ct ctr dr fl ft ln ltd mr mrs ms mt pl rd sq st'.split(' '));
const INITIALISMS = new Set('ii iii iv ihop ny nyc tgi ucla ucsf uk usa ymca'.split(' '));

// Up to this length a name in capitals is taken for initials, as KFC is.
const LONGEST_INITIALS = 3;

function capitalised(word: string): string {
    return word
        .replace(/^\p{L}/u, letter => letter.toUpperCase())
        .replace(
            /^(Mc|[ODL]['’])(\p{L})(?=\p{L}{2})/u,
            (_, prefix: string, letter: string) => prefix + letter.toUpperCase(),
        );
}

function readableWord(word: string, isInside: boolean): string {
    const lower = word.toLowerCase();
    if (/^\d+(st|nd|rd|th)$/.test(lower) || (isInside && SMALL_WORDS.has(lower))) {
        return lower;
    }
    const isCode = /\d|&|^\p{L}$/u.test(word) || /^[b-df-hj-np-tv-xz]+(['’]s)?$/.test(lower) || INITIALISMS.has(lower);
    return isCode && !ABBREVIATIONS.has(lower) ? word.replace(/(['’])S$/, '$1s') : capitalised(lower);
}

/** "MCDONALD'S ON 3RD" becomes "McDonald's on 3rd". Text with any small letter is as its writer meant it. */
export function readableCase(text: string): string {
    if (/\p{Ll}/u.test(text.replaceAll('ß', '')) || text.length <= LONGEST_INITIALS) {
        return text;
    }
    return text.replace(/[\p{L}\d]+(?:['’&][\p{L}\d]+)*/gu, (word, at: number) => {
        const betweenWords = /\p{L} $/u.test(text.slice(0, at)) && /^ [\p{L}\d]/u.test(text.slice(at + word.length));
        return readableWord(word, betweenWords);
    });
}
