import type {Amenity, Cuisine, HoursRow, HoursRule, PlaceKind, PlaceStatus, Tier, Topic} from '@sevenish/contract';
import type {Table} from '../../platform/database/types';
import type {DataSource, Source} from './sources';

export interface PlaceRow {
    id: string;
    name: string;
    foldedName: string;
    /** In other languages, former ones, and its brand. */
    otherNames: string[];
    kind: PlaceKind | null;
    lat: number;
    lng: number;
    timeZone: string;
    areaId: string | null;
    address: string | null;
    neighbourhood: string | null;
    cuisines: Cuisine[];
    amenities: Amenity[];
    /** Amenities known to be absent. One that is in neither list is unknown. */
    lacks: Topic[];
    /** The day on which somebody last confirmed the details. */
    checkedOn: string | null;
    priceLevel: number | null;
    /** Holidays, dates, seasons and open ends. They come from the same source as the week's rows. */
    hoursRules: HoursRule[];
    happyHours: HoursRow[];
    closedForGood: boolean;
    /** The median of diners' answers, once there are enough. It stands in for an unknown `priceLevel`. */
    dinersPrice: number | null;
    starCounts: number[];
    ratingCount: number;
    ratingAvg: number;
    tier: Tier;
    featured: boolean;
    ownerUserId: string | null;
    contactPhone: string | null;
    website: string | null;
    socials: string[];
    menuUrl: string | null;
    cameraStreamUrl: string | null;
    status: PlaceStatus;
    createdBy: string | null;
    possibleDuplicateOf: string | null;
    /** The place that this one became part of. Its id leads there. */
    mergedInto: string | null;
    /** Who gave each field, where that wasn't whoever brought the place. Read it through `sourceOf`. */
    fieldSources: Partial<Record<string, Source>>;
    /** The import that brought it. */
    source: DataSource | null;
    createdAt: string;
}

/** A card's JSON without its open state, and the schedule from which that follows. */
export interface StoredCard {
    card: string;
    schedule: string;
}

/** Only a live place has one. */
export interface SearchRow extends StoredCard {
    id: string;
    version: number;
    closedForGood: boolean;
}

declare module 'knex/types/tables' {
    interface Tables {
        restaurants: Table<PlaceRow>;
        openingHours: Table<HoursRow & {restaurantId: string}>;
        placeLocks: Table<{id: string; outdated: boolean}>;
        searchRows: Table<SearchRow>;
    }
}
