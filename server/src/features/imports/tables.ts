import type {Table} from '../../platform/database/types';
import type {DataSource, PlaceRow} from '../places';

/** What a source last said of a place, by which it is known again. People's later edits don't touch it. */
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
