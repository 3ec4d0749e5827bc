import type {Table} from '../../platform/database/types';

interface SavedPlaceRow {
    userId: string;
    restaurantId: string;
    savedAt: string;
}

declare module 'knex/types/tables' {
    interface Tables {
        savedPlaces: Table<SavedPlaceRow>;
    }
}
