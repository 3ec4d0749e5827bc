import type {AdditionRejection} from '@sevenish/contract';
import type {Table} from '../../platform/database/types';

export interface RejectionRow {
    restaurantId: string;
    reason: AdditionRejection;
}

declare module 'knex/types/tables' {
    interface Tables {
        additionRejections: Table<RejectionRow>;
    }
}
