import {metersBetween, PLACE_LIMITS, textLength, type Point} from '@sevenish/contract';
import {compact, median, partition} from 'es-toolkit';
import type {RestaurantChanges} from '../restaurants/editRestaurants';
import {OSM_SOURCE} from '../restaurants/restaurants';
import {nameKey} from '../search/foldName';
import type {SourceFile} from './formats/openFile';
import type {Identity} from './matching';
import {readAmenities} from './meaning/amenities';
import {readableCase} from './meaning/capitals';
import {readCuisines} from './meaning/cuisines';
import {isClosedDown, isFoodPlace, isOnEarth} from './meaning/eligibility';
import {readHours} from './meaning/hours';
import {readPriceLevel} from './meaning/price';
import {noteRow, type ImportReport, type SkipReason} from './report';
import {UnreadableFile, type SourceRecord, type Tags} from './sourceRecord';

// What fits the heap that `npm run admin` allows. That cap also makes Node collect garbage early.
const MAX_ROWS = 1_200_000;
// A stray is both this far from the middle of the table, and this many times further than is typical.
const STRAY_METERS = 150_000;
const STRAY_FACTOR = 20;

/** A place as the file describes it. */
export interface Listing extends Identity {
    row: number;
    details: RestaurantChanges & Point & {name: string};
    /** Kept only so that a place imported earlier can be hidden. */
    closedDown: boolean;
}

function tidy(text = ''): string {
    return readableCase(
        text
            .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')
            .trim()
            .normalize(),
    );
}

function readAddress(tags: Tags): string | null {
    const street = tags['addr:street'] ?? tags['addr:place'];
    const address = tidy(tags['addr:full'] ?? (street && compact([tags['addr:housenumber'], street]).join(' ')));
    return address && textLength(address) <= PLACE_LIMITS.address ? address : null;
}

function skipReason(
    {tags, position, overflows}: SourceRecord,
    name: string,
    fromOsm: boolean,
    today: string,
): SkipReason | undefined {
    const faults: [SkipReason, boolean | undefined][] = [
        ['overflowing', overflows],
        ['closedDown', isClosedDown(tags, today)],
        ['notFood', !isFoodPlace(tags, fromOsm)],
        ['unnamed', !name],
        ['nameTooLong', textLength(name) > PLACE_LIMITS.name],
        ['noPosition', !isOnEarth(position)],
    ];
    return faults.find(([, applies]) => applies)?.[0];
}

function toListing({row, id, tags}: SourceRecord, name: string, {lat, lng}: Point, closedDown: boolean): Listing {
    const details = {
        name,
        lat,
        lng,
        address: readAddress(tags),
        cuisines: readCuisines(tags).slice(0, PLACE_LIMITS.cuisines),
        amenities: readAmenities(tags),
        priceLevel: readPriceLevel(tags.price),
        hours: readHours(tags.opening_hours),
    };
    return {
        row,
        sourceId: id?.replace(/\p{C}/gu, '') ?? null,
        foldedName: nameKey(name),
        lat,
        lng,
        details,
        closedDown,
    };
}

/** Finds the rows of a table whose sign was lost, whose columns were swapped, or that a geocoder sent abroad. */
function strayTest(points: Point[]): (point: Point) => boolean {
    const middle = {lat: median(points.map(point => point.lat)), lng: median(points.map(point => point.lng))};
    const reach = Math.max(STRAY_METERS, STRAY_FACTOR * median(points.map(point => metersBetween(middle, point))));
    return point => metersBetween(middle, point) > reach;
}

/** Gives the file's records their meaning, and enters in the report each row that is left out. */
export async function readListings(file: SourceFile, report: ImportReport, now: Date): Promise<Listing[]> {
    const fromOsm = file.source === OSM_SOURCE;
    const today = now.toISOString();
    const listings = new Map<string, Listing>();
    const closedDown: Listing[] = [];
    for await (const record of file.records) {
        const {row, id, tags, position} = record;
        const name = tidy(tags.name);
        // A table of inspections has a row for each visit, and osmium can write a building as both line and polygon.
        const key = fromOsm && id ? id : [id, name, position?.lat, position?.lng].join('\n');
        const reason = skipReason(record, name, fromOsm, today) ?? (listings.has(key) ? 'repeated' : undefined);
        if (++report.rows > MAX_ROWS) {
            throw new UnreadableFile(
                `A file can have at most ${MAX_ROWS.toLocaleString('en-US')} rows. Split it by area.`,
            );
        }
        if (reason) {
            noteRow(report.skipped, reason, row);
            if (reason === 'closedDown' && isOnEarth(position)) {
                closedDown.push(toListing(record, name, position, true));
            }
            continue;
        }
        const listing = toListing(record, name, position!, false);
        listings.set(key, listing);
        if (tags.opening_hours && !listing.details.hours?.length) {
            noteRow(report.doubts, 'hours', row);
        }
        if (tags.price && !listing.details.priceLevel) {
            noteRow(report.doubts, 'price', row);
        }
    }

    const open = [...listings.values()];
    const [strays, believable] = partition(open, fromOsm ? () => false : strayTest(open));
    strays.forEach(({row}) => noteRow(report.skipped, 'noPosition', row));
    return [...believable, ...closedDown];
}
