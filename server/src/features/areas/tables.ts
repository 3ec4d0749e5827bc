import type {Area, Box} from '@sevenish/contract';
import type {Table} from '../../platform/database/types';

export interface AreaRow extends Area {
    foldedName: string;
}

export interface NeighbourhoodRow {
    id: string;
    areaId: string;
    name: string;
    bbox: Box;
    /** Lookup keys for the whole name without spaces and for its first word. The first key is phonetic. */
    keys: string[];
}

declare module 'knex/types/tables' {
    interface Tables {
        areas: Table<AreaRow>;
        neighbourhoods: Table<NeighbourhoodRow>;
    }
}
