import type {Knex} from 'knex';
import type {Actor, Context} from './context';

/** What a report keeps of its target, so that an edit can't hide it from the moderators. */
export interface ReportedCopy {
    text: string;
    authorId: string | null;
    restaurantId: string | null;
    photoId?: string;
}

export interface ReportTarget {
    /** Undefined when the target doesn't exist or the reporter can't see it. */
    copy(context: Context, reporter: Pick<Actor, 'id'>, id: string): Promise<ReportedCopy | undefined>;
    setHidden(context: Context, trx: Knex.Transaction, id: string, hidden: boolean): Promise<void>;
}
