import {comingDaysAt, takesMessages, tierAllows, placeToday, type Perk, type Place} from '@sevenish/contract';
import {parsePhoneNumberFromString} from 'libphonenumber-js';
import type {Context} from '../../platform/context';
import {asFields, runPreparedAsJson} from '../../platform/database/preparedReads';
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

const STORED_FIELDS = [
    ['id', 'name', 'otherNames', 'kind', 'cuisines', 'amenities', 'lacks', 'priceLevel', 'dinersPrice'],
    ['lat', 'lng', 'address', 'neighbourhood', 'timeZone', 'hoursRules', 'happyHours', 'closedForGood'],
    ['starCounts', 'ratingAvg', 'ratingCount', 'status', 'source', 'fieldSources', 'checkedOn'],
    ['tier', 'featured', 'ownerUserId', 'contactPhone', 'website', 'socials', 'menuUrl', 'cameraStreamUrl'],
].flat();

const PLACE = `
    select ${asFields('place', [...STORED_FIELDS, 'areaName', 'hours', 'photos', 'pendingPhotos', 'ownerIsActive'])}
    from (
        select *, (select name from areas where id = area_id) as area_name,
            ${HOURS_COLUMN}, ${PHOTOS_COLUMN}, ${PENDING_PHOTOS_COLUMN}, ${ownerIsActiveColumn('restaurants')}
        from restaurants
        where id = :id and (status = 'live' or (status = 'pending' and created_by = :viewerId))
    ) as place`;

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
    // `publicContacts` shows imported contacts at any tier. Those that an owner typed still need Basic.
    const contact = (field: ContactField) =>
        publicContacts && !(row.ownerUserId && isTyped(row, field))
            ? (row[field] ?? undefined)
            : under('contactDetails', row[field]);
    return {
        neighbourhood: row.neighbourhood,
        otherNames: row.otherNames,
        lacks: row.lacks,
        checkedOn: row.checkedOn,
        kind: row.kind ?? undefined,
        status,
        areaName,
        amenities,
        timeZone,
        hours,
        comingDays: comingDaysAt(schedule, now),
        happyHours: row.happyHours.length > 0 ? row.happyHours : undefined,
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
        ...cardFacts(row),
        ...timedFields(schedule, now),
    };
}

/** A viewer with no id is the public. */
export async function getPlace(context: Context, viewer: {id: string | null}, {id}: {id: string}): Promise<Place> {
    const [row] = await runPreparedAsJson<ShownPlaceRow>(context, PLACE, {
        id,
        ...photosColumnValues(PHOTOS_PER_PLACE, viewer.id),
    });
    if (!row) {
        throw placeNotFound();
    }
    return toPlace(row, context.clock.now(), context.settings.PUBLIC_CONTACTS);
}
