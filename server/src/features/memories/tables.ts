import type {Table} from '../../platform/database/types';

interface RatingPromptRow {
    userId: string;
    /** The start of the latest meal that the person has been asked about. */
    askedUntil: string;
}

declare module 'knex/types/tables' {
    interface Tables {
        ratingPrompts: Table<RatingPromptRow>;
    }
}
