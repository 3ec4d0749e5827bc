import {APP_PATHS} from '@sevenish/contract';
import {compact, mapValues} from 'es-toolkit';
import Papa from 'papaparse';
import {Unreadable} from '../../entities/takeout';
import {isMapsLink} from './mapsLink';
import {positionOf, type RawEntry} from './rawEntry';

// Papa's own guess is misled by a description above the header.
const DELIMITERS = [',', ';', '\t'];
const OPENING_ROWS = 30;
// Papa takes a quotation mark after a space for part of the text.
const QUOTED_CELL = /(^|[,;\t]) *("[^"]*(?:""[^"]*)*")/gm;
const PLACE_PAGE = new RegExp(`${APP_PATHS.place}/([\\da-f-]{36})$`);

const HEADINGS = {
    title: /^(title|name|titel|titre|título|titolo|tytuł|název|название|タイトル|제목|标题|標題)$/i,
    note: /^(note|notiz|nota|notitie|notatka|poznámka|anteckning|заметка|メモ|메모|备注|記事)s?$/i,
    comment: /^(comment|kommentar|commentaire|coment[aá]rio|commento|opmerking|komentarz|комментарий|コメント)$/i,
    link: /^url$/i,
    address: /^address$/i,
    lat: /^latitude$/i,
    lng: /^longitude$/i,
};

interface Layout {
    firstRow: number;
    /** Each column's index, or -1 if it is missing. */
    columns: Record<keyof typeof HEADINGS, number>;
}

const columnsOf = (row: string[]) => mapValues(HEADINGS, heading => row.findIndex(cell => heading.test(cell)));

/** A table with addresses but no links is an address book, not a Sevenish export. */
function byHeadings(rows: string[][]): Layout | undefined {
    return rows
        .map((row, at) => ({firstRow: at + 1, columns: columnsOf(row)}))
        .find(({columns: {title, note, link, address, lat}}) =>
            address < 0 ? title >= 0 && Math.max(link, note) >= 0 : Math.min(title, link, lat) >= 0,
        );
}

/** In any other language, Takeout's columns still begin with the title, the note and the link. */
function byLinks(rows: string[][]): Layout | undefined {
    const firstRow = rows.findIndex(row => isMapsLink(row[2] ?? ''));
    return firstRow < 0 ? undefined : {firstRow, columns: {...columnsOf([]), title: 0, note: 1, link: 2}};
}

function parse(text: string, delimiter: string, preview = 0) {
    return Papa.parse<string[]>(text, {delimiter, newline: '\n', preview, transform: cell => cell.trim()});
}

function findLayout(text: string): (Layout & {delimiter: string}) | undefined {
    const layouts = DELIMITERS.flatMap(delimiter => {
        const rows = parse(text, delimiter, OPENING_ROWS).data;
        const [headed, linked] = [byHeadings(rows), byLinks(rows)];
        // "Titel" is in many languages whose word for a note isn't known here.
        const layout = headed && headed.columns.note >= 0 ? headed : (linked ?? headed);
        return layout ? {...layout, delimiter} : [];
    });
    return layouts[0];
}

function entryOf(row: string[], columns: Layout['columns']): RawEntry | undefined {
    // An export puts an apostrophe before whatever a spreadsheet would take for a formula.
    const cells = mapValues(columns, column => (row[column] ?? '').replace(/^'(?=[=+@\s-])/, ''));
    const {title: name, address, link} = cells;
    const note = compact([cells.note, cells.comment]).join('\n');
    if (columns.address >= 0) {
        const position = positionOf(cells.lat, cells.lng);
        const placeId = PLACE_PAGE.exec(link)?.[1];
        return name ? {name, address, note, position, placeId, isBusiness: Boolean(link)} : undefined;
    }
    // Takeout's lists also hold web pages and pictures.
    return (link ? isMapsLink(link) : name) ? {name, note, link} : undefined;
}

/** Reads a list from Takeout or from Sevenish. Undefined for any other text. */
export function csvEntries(fileName: string, written: string): RawEntry[] | undefined {
    const text = written.replace(/\r\n?/g, '\n').replace(QUOTED_CELL, '$1$2');
    const layout = findLayout(text);
    if (!layout) {
        return undefined;
    }
    const {data, errors} = parse(text, layout.delimiter);
    // The rows after a stray quotation mark would be read as one note, addresses and all.
    if (errors[0]) {
        const row = (errors[0].row ?? 0) + 1;
        throw new Unreadable(
            `Row ${row} of “${fileName}” has a stray quotation mark. Mend it, or export the list again.`,
        );
    }
    return compact(data.slice(layout.firstRow).map(row => entryOf(row, layout.columns)));
}
