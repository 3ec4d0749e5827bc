import type {Rating} from '@sevenish/contract';
import type {Table} from '../../platform/database/types';

export interface RatingRow extends Omit<Rating, 'author' | 'state'> {
    restaurantId: string;
    userId: string;
    hidden: boolean;
    held: boolean;
}

declare module 'knex/types/tables' {
    interface Tables {
        ratings: Table<RatingRow>;
    }
}
