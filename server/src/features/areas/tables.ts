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
    /** Those of its name run together, the sound first, and those of its first word. */
    keys: string[];
}

declare module 'knex/types/tables' {
    interface Tables {
        areas: Table<AreaRow>;
        neighbourhoods: Table<NeighbourhoodRow>;
    }
}
