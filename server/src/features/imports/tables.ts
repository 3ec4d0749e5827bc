import type {Table} from '../../platform/database/types';
import type {Imported} from './matching';

export interface ImportedPlaceRow extends Imported {
    fingerprint: string;
    /** What the moderators have been told, so that they are asked once. */
    reportedAs: 'absent' | 'closedDown' | null;
}

declare module 'knex/types/tables' {
    interface Tables {
        importedPlaces: Table<ImportedPlaceRow>;
    }
}
