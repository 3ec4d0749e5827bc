import {PLACE_LIMITS, textLength} from '@sevenish/contract';
import {partition} from 'es-toolkit';
import {isTable} from '../places';
import type {SourceFile} from './formats/openFile';
import {PHONE_TAGS, WEBSITE_TAGS} from './normalisers/contacts';
import {readDate} from './normalisers/dates';
import {classifyFoodPlace, isClosedDown, withoutClosedNote, yearInspected} from './normalisers/eligibility';
import {CHECKED_TAGS} from './normalisers/facts';
import {readNeighbourhoodPoint, type NeighbourhoodPoint} from './normalisers/localities';
import type {Verdict} from './normalisers/permitNames';
import {areSwapped, isOnEarth, spansSeveralTowns, strayTest} from './normalisers/positions';
import {tidy} from './normalisers/tidy';
import {noteRow, type ImportReport, type SkipReason} from './report';
import {toSourcePlace, type SourcePlace} from './sourcePlace';
import {UnreadableFile, type SourceRecord, type Tags} from './sourceRecord';

// What fits the heap that `npm run admin` allows.
const MAX_ROWS = 1_200_000;
const SWAPPED =
    'Latitude and longitude look swapped: as written, these places lie at sea or in Antarctica. ' +
    'Name them the other way round with --column lat=HEADING --column lng=HEADING.';

/** Each detail that a file may give in a form that can't be read, with its tags. */
const FALLIBLE = [
    ['price', 'priceLevel', ['price']],
    ['phone', 'contactPhone', PHONE_TAGS],
    ['website', 'website', WEBSITE_TAGS],
    ['checked', 'checkedOn', CHECKED_TAGS],
] as const;

// A geocoder may put the branches along one street at one point.
const houseNumberOf = (tags: Tags) => /\d+/.exec(tags['addr:housenumber'] ?? tags['addr:full'] ?? '')?.[0];

function skipReason(
    {tags, position, overflows}: SourceRecord,
    name: string,
    isFood: Verdict,
    today: string,
): SkipReason | undefined {
    const faults: [SkipReason, boolean | undefined][] = [
        ['overflowing', overflows],
        ['closedDown', isClosedDown(tags, today)],
        ['notFood', isFood === 'no'],
        ['paused', tags.doubt === 'paused'],
        ['unconfirmed', tags.doubt === 'unconfirmed'],
        ['unnamed', !name],
        ['nameTooLong', textLength(name) > PLACE_LIMITS.name],
        ['noPosition', !isOnEarth(position)],
    ];
    return faults.find(([, applies]) => applies)?.[0];
}

/** Gives the file's records their meaning, and enters in the report each row that is not a place. */
export async function readSourcePlaces(
    file: SourceFile,
    report: ImportReport,
    now: Date,
    onNeighbourhood?: (point: NeighbourhoodPoint) => void,
): Promise<SourcePlace[]> {
    const fromMap = !isTable(file.source);
    const today = now.toISOString();
    const sourcePlaces = new Map<string, SourcePlace>();
    const closedDown: SourcePlace[] = [];
    const lastInspections = new Map<string, {year: number; closed: boolean}>();
    for await (const record of file.records) {
        const {row, id, tags, position} = record;
        const name = tidy(tags.name);
        // A table of inspections has a row for each visit, and osmium can write a building as both line and polygon.
        const key = fromMap && id ? id : [id, name, houseNumberOf(tags), position?.lat, position?.lng].join('\n');
        const isFood = classifyFoodPlace(tags, fromMap);
        const reason = skipReason(record, name, isFood, today) ?? (sourcePlaces.has(key) ? 'repeated' : undefined);
        if (++report.rows > MAX_ROWS) {
            throw new UnreadableFile(
                `A file can have at most ${MAX_ROWS.toLocaleString('en-US')} rows. Split it by area.`,
            );
        }
        const neighbourhood = reason === 'notFood' && readNeighbourhoodPoint(record);
        if (neighbourhood) {
            noteRow(report.skipped, 'neighbourhood', row);
            onNeighbourhood?.(neighbourhood);
            continue;
        }
        const year = yearInspected(tags);
        const lastYear = lastInspections.get(key)?.year ?? 0;
        if (year && (reason === 'closedDown' ? year >= lastYear : year > lastYear)) {
            lastInspections.set(key, {year, closed: reason === 'closedDown'});
        }
        if (reason) {
            noteRow(report.skipped, reason, row);
            if (reason === 'closedDown' && isOnEarth(position)) {
                closedDown.push(toSourcePlace(record, withoutClosedNote(name), fromMap, 'closedDown', today));
            }
            continue;
        }
        const sourcePlace = toSourcePlace(record, name, fromMap, isFood === 'yes' ? 'open' : 'doubtful', today);
        sourcePlaces.set(key, sourcePlace);
        if (tags.opening_hours && !sourcePlace.details.hours?.length && !sourcePlace.details.hoursRules?.length) {
            noteRow(report.doubts, 'hours', row);
        }
        if (tags.happy_hours && !/^no$/i.test(tags.happy_hours) && !sourcePlace.details.happyHours?.length) {
            noteRow(report.doubts, 'happyHour', row);
        }
        for (const [doubt, field, keys] of FALLIBLE) {
            if (!sourcePlace.details[field] && keys.some(tag => tags[tag])) {
                noteRow(report.doubts, doubt, row);
            }
        }
        if (sourcePlace.hasUnreadableFact) {
            noteRow(report.doubts, 'fact', row);
        }
        if ([tags.end_date, tags.inspected].some(date => date && !readDate(date))) {
            noteRow(report.doubts, 'date', row);
        }
    }

    // The inspections that a place passed stay in the table after it has gone.
    for (const [key, {closed}] of lastInspections) {
        const sourcePlace = sourcePlaces.get(key);
        if (closed && sourcePlace) {
            noteRow(report.skipped, 'closedDown', sourcePlace.row);
            sourcePlaces.delete(key);
        }
    }

    const open = [...sourcePlaces.values()];
    if (!fromMap && areSwapped(open)) {
        throw new UnreadableFile(SWAPPED);
    }
    const [strays, believable] = partition(open, fromMap ? () => false : strayTest(open));
    strays.forEach(({row}) => noteRow(report.skipped, 'noPosition', row));
    report.spansSeveralTowns = spansSeveralTowns(believable);
    return [...believable, ...closedDown];
}
