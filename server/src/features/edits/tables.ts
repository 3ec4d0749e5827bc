import type {Edit} from '@sevenish/contract';
import type {Table} from '../../platform/database/types';

export interface EditRow extends Omit<Edit, 'placeName'> {
    userId: string;
}

declare module 'knex/types/tables' {
    interface Tables {
        placeEdits: Table<EditRow>;
    }
}
