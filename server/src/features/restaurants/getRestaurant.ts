import {openStateAt, tierAllows, venueToday, weekSpans, type Perk, type Place} from '@sevenish/contract';
import type {Actor, Context} from '../../context';
import {cardFacts} from './cardFacts';
import {leadingPhotos, toPlacePhoto, type StoredPhoto} from './placePhotos';
import {placeNotFound, restaurantsWithHours, type RestaurantWithHours} from './restaurants';

const PHOTOS_PER_PLACE = 10;

type PlaceRow = RestaurantWithHours & {areaName: string | null; photos: StoredPhoto[]};

function toPlace(row: PlaceRow, now: Date): Place {
    const {status, areaName, amenities, timeZone, hours, starCounts, tier} = row;
    const under = <T>(perk: Perk, value: T | null) => (tierAllows(tier, perk) ? (value ?? undefined) : undefined);
    return {
        ...cardFacts(row),
        status,
        areaName,
        amenities,
        timeZone,
        hours,
        openState: openStateAt({timeZone, spans: weekSpans(hours)}, now),
        today: venueToday(timeZone, now),
        photos: row.photos.map(toPlacePhoto),
        headerPhotos: row.photos.filter(photo => photo.source === 'owner').map(toPlacePhoto),
        starCounts,
        claimed: row.ownerUserId !== null,
        tier,
        takesMessages: tierAllows(tier, 'messages'),
        contactPhone: under('contactDetails', row.contactPhone),
        socials: under('contactDetails', row.socials),
        menuUrl: under('menu', row.menuUrl),
        cameraStreamUrl: under('camera', row.cameraStreamUrl),
    };
}

export async function getRestaurant(
    {db, clock}: Context,
    actor: Pick<Actor, 'id'>,
    {id}: {id: string},
): Promise<Place> {
    const row: PlaceRow | undefined = await restaurantsWithHours(db)
        .select('areas.name as areaName', leadingPhotos(db, PHOTOS_PER_PLACE, actor.id))
        .leftJoin('areas', 'areas.id', 'restaurants.areaId')
        .where('restaurants.id', id)
        .first();
    if (row?.status !== 'live' && !(row?.status === 'pending' && row.createdBy === actor.id)) {
        throw placeNotFound();
    }
    return toPlace(row, clock.now());
}
