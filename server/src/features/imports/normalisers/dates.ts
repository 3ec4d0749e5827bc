const DAY_MS = 86_400_000;
const SPREADSHEET_DAY_ZERO = Date.UTC(1899, 11, 30);

const dayOf = (ms: number) => new Date(ms).toISOString().slice(0, 10);

const SPELLINGS: [RegExp, (parts: string[]) => string][] = [
    [/^((?:19|20)\d\d)(\d\d)(\d\d)$/, parts => parts.join('-')],
    [/^(\d{4})[-/.](\d\d?)(?:[-/.](\d\d?))?(?!\d)/, parts => parts.map(part => part.padStart(2, '0')).join('-')],
    [/^(\d{5})(?:[.,]\d+)?$/, ([days]) => dayOf(SPREADSHEET_DAY_ZERO + Number(days) * DAY_MS)],
    [/^(\d{10})(?:\d{3})?$/, ([seconds]) => dayOf(Number(seconds) * 1000)],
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
