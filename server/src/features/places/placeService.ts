import {comingDaysAt, takesMessages, tierAllows, placeToday, type Perk, type Place} from '@sevenish/contract';
import {pick} from 'es-toolkit';
import {parsePhoneNumberFromString} from 'libphonenumber-js';
import type {Context} from '../../platform/context';
import {runPrepared} from '../../platform/database/preparedReads';
import {cardFacts} from './cards/cardFacts';
import {timedFields} from './cards/openStates';
import {
    PENDING_PHOTOS_COLUMN,
    PHOTOS_COLUMN,
    photosColumnValues,
    toPlacePhoto,
    type StoredPhoto,
} from './cards/photoQueries';
import {isTyped, type ContactField} from './editing/ownership';
import {scheduleOf} from './hours/schedules';
import {HOURS_COLUMN, ownerIsActiveColumn, placeNotFound, type PlaceWithHours} from './placeQueries';

const PHOTOS_PER_PLACE = 10;

// Columns are named, since a migration would break a prepared `select *` in the processes that are still running.
const PLACE = `
    select id, name, lat, lng, address, price_level, diners_price, cuisines, amenities, star_counts, rating_avg, rating_count,
        featured, source, status, time_zone, tier, owner_user_id, contact_phone, socials, menu_url, camera_stream_url,
        kind, neighbourhood, other_names, lacks, checked_on, website,
        (select name from areas where id = area_id) as area_name, ${HOURS_COLUMN}, ${PHOTOS_COLUMN},
        hours_rules, happy_hours, closed_for_good, field_sources,
        ${PENDING_PHOTOS_COLUMN}, ${ownerIsActiveColumn('restaurants')}
    from restaurants
    where id = :id and (status = 'live' or (status = 'pending' and created_by = :viewerId))`;

type ShownPlaceRow = PlaceWithHours & {
    areaName: string | null;
    ownerIsActive: boolean;
    photos: StoredPhoto[];
    pendingPhotos: StoredPhoto[];
};

/** An import stores a number's bare digits. One that its owner spaced stays as it was typed. */
function spaced(phone: string | undefined): string | undefined {
    return (phone && /^\+\d+$/.test(phone) && parsePhoneNumberFromString(phone)?.formatInternational()) || phone;
}

function toPlace(row: ShownPlaceRow, now: Date, publicContacts: boolean): Place {
    const {status, areaName, amenities, timeZone, hours, starCounts, tier, ownerIsActive} = row;
    const under = <T>(perk: Perk, value: T | null) => (tierAllows(tier, perk) ? (value ?? undefined) : undefined);
    const schedule = scheduleOf(row);
    // The setting opens up open data, and what an owner types is still what Basic adds.
    const contact = (field: ContactField) =>
        publicContacts && !(row.ownerUserId && isTyped(row, field))
            ? (row[field] ?? undefined)
            : under('contactDetails', row[field]);
    return {
        ...cardFacts(row),
        ...pick(row, ['neighbourhood', 'otherNames', 'lacks', 'checkedOn']),
        kind: row.kind ?? undefined,
        status,
        areaName,
        amenities,
        timeZone,
        hours,
        comingDays: comingDaysAt(schedule, now),
        happyHours: row.happyHours.length > 0 ? row.happyHours : undefined,
        ...timedFields(schedule, now),
        today: placeToday(timeZone, now),
        photos: [...row.photos, ...row.pendingPhotos].map(toPlacePhoto),
        headerPhotos: row.photos.filter(photo => photo.source === 'owner').map(toPlacePhoto),
        starCounts,
        claimed: row.ownerUserId !== null,
        tier,
        takesMessages: takesMessages({tier, placeStatus: status, ownerIsActive}),
        contactPhone: spaced(contact('contactPhone')),
        website: contact('website'),
        socials: under('contactDetails', row.socials),
        menuUrl: under('menu', row.menuUrl),
        cameraStreamUrl: under('camera', row.cameraStreamUrl),
    };
}

/** A viewer with no id is the public. */
export async function getPlace(context: Context, viewer: {id: string | null}, {id}: {id: string}): Promise<Place> {
    const [row] = await runPrepared<ShownPlaceRow>(context, PLACE, {
        id,
        ...photosColumnValues(PHOTOS_PER_PLACE, viewer.id),
    });
    if (!row) {
        throw placeNotFound();
    }
    return toPlace(row, context.clock.now(), context.settings.PUBLIC_CONTACTS);
}
