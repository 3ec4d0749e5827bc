import type {Area} from '@sevenish/contract';
import type {Table} from '../../platform/database/types';

export interface AreaRow extends Area {
    foldedName: string;
}

declare module 'knex/types/tables' {
    interface Tables {
        areas: Table<AreaRow>;
    }
}
