import type {Knex} from 'knex';
import type {Actor, Context} from './context';

/** What a report keeps of its target, so that an edit can't hide it from the moderators. */
export interface ReportedCopy {
    text: string;
    authorId: string | null;
    restaurantId: string | null;
    photoId?: string;
}

/** A target as it is now, which may be long after its report. */
export interface PresentTarget {
    id: string;
    /** `waiting` means that it is in one of the moderators' other queues. */
    state: 'shown' | 'waiting' | 'hidden';
    /** The current text, for a target that its author can edit. */
    text?: string;
    /** The photo that an account shows. */
    photoId?: string | null;
}

export interface ReportTarget {
    /** Undefined when the target doesn't exist or the reporter can't see it. */
    copy(context: Context, reporter: Pick<Actor, 'id'>, id: string): Promise<ReportedCopy | undefined>;
    /** Leaves out deleted targets. */
    present(db: Knex, ids: string[]): Promise<PresentTarget[]>;
    setHidden(context: Context, trx: Knex.Transaction, id: string, hidden: boolean): Promise<void>;
}
