import type {Table} from '../../platform/database/types';
import type {DataSource, PlaceRow} from '../places';

/** What a source last said about a place, used to recognise it in the next import. People's edits don't change it. */
export interface ImportedPlaceRow extends Pick<PlaceRow, 'name' | 'lat' | 'lng' | 'address' | 'contactPhone'> {
    id: number;
    restaurantId: string;
    source: DataSource;
    sourceId: string | null;
    fingerprint: string;
    /** Null while the source lists it as open. Remembered, so that the moderators are asked once. */
    departure: 'absent' | 'closedDown' | null;
}

declare module 'knex/types/tables' {
    interface Tables {
        importedPlaces: Table<ImportedPlaceRow>;
    }
}
