import {MS_PER_DAY} from '@sevenish/contract';

const SPREADSHEET_DAY_ZERO = Date.UTC(1899, 11, 30);

const dayOf = (ms: number) => new Date(ms).toISOString().slice(0, 10);

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const MONTH = `(${MONTHS.join('|')})[a-z]*`;

const joined = (parts: string[]) => parts.map(part => part.padStart(2, '0')).join('-');

/** Day and month come in either order, so they are used only if a month's name or a number over 12 settles it. */
function withYearLast([one = '', other = '', year = '']: string[]): string {
    const named = MONTHS.findIndex(name => `${one} ${other}`.toLowerCase().includes(name)) + 1;
    const [month = 0, day = 0] = named
        ? [named, Number(one) || Number(other)]
        : [one, other].map(Number).sort((a, b) => a - b);
    return named || day > MONTHS.length || day === month ? joined([year, String(month), String(day)]) : year;
}

const SPELLINGS: [RegExp, (parts: string[]) => string][] = [
    [/^((?:19|20)\d\d)(\d\d)(\d\d)$/, parts => parts.join('-')],
    [/^(\d{4})[-/.](\d\d?)(?:[-/.](\d\d?))?(?!\d)/, joined],
    [/^(\d{5})(?:[.,]\d+)?$/, ([days]) => dayOf(SPREADSHEET_DAY_ZERO + Number(days) * MS_PER_DAY)],
    [/^(\d{10})(?:\d{3})?$/, ([seconds]) => dayOf(Number(seconds) * 1000)],
    [/^(\d\d?)[-/.](\d\d?)[-/.](\d{4})(?!\d)/, withYearLast],
    [new RegExp(String.raw`^(?:(\d\d?)\W*${MONTH}\W*|${MONTH}\W+(\d\d?)\W+)(\d{4})(?!\d)`, 'i'), withYearLast],
    [/(?<!\d)(\d{4})(?!\d)/, ([year]) => `${year}`],
    // 6/30/25, 12/30/25 and 30-Jun-25 end in their year. 25/06/30 may begin with it.
    [/^(?:\d\W\d\d?|\d\d\W(?:\d|1[3-9]|[23]\d)|\d\d?\W\p{L}{3,})\W(\d\d)(?!\d)/u, ([year]) => `20${year}`],
];

/** As much of YYYY-MM-DD as is certain. Of 01/02/2024, that is only the year. */
export function readDate(text = ''): string | undefined {
    for (const [pattern, spell] of SPELLINGS) {
        const parts = pattern.exec(text)?.slice(1).filter(Boolean);
        if (parts) {
            return spell(parts);
        }
    }
    return undefined;
}
