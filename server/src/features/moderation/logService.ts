import {wholeNumber, type Page, type Paging} from '@sevenish/contract';
import type {Knex} from 'knex';
import {readPage} from '../../platform/database/paging';
import type {Outcome, RequestContext} from '../../console/requestContext';

/** Never holds what a diner wrote. */
export interface Decision {
    /** A sentence without its subject, such as "Approved a claim". */
    action: string;
    detail?: string;
    personId?: string | null;
    restaurantId?: string | null;
    reviewId?: string;
}

export interface LogEntry extends Decision {
    id: number;
    moderatorEmail: string | null;
    personName: string | null;
    placeName: string | null;
    createdAt: string;
}

/** Runs a moderator's change and logs it in one transaction, so that neither can happen without the other. */
export function moderate(
    {context, actor}: RequestContext,
    change: (trx: Knex.Transaction) => Promise<Outcome & {log: Decision | Decision[]}>,
): Promise<Outcome> {
    return context.db.transaction(async trx => {
        const {log, ...outcome} = await change(trx);
        const signature = {moderatorEmail: actor.email, createdAt: context.clock.now()};
        const entries = [log].flat().map(decision => ({...decision, ...signature}));
        if (entries.length > 0) {
            await trx('moderationLog').insert(entries);
        }
        return outcome;
    });
}

/** Latest first. */
export function readLog(db: Knex, about: Partial<Decision>, paging: Paging): Promise<Page<LogEntry>> {
    const entries = db('moderationLog as entry')
        .leftJoin('users as person', 'person.id', 'personId')
        .leftJoin('restaurants as place', 'place.id', 'restaurantId')
        .where(about)
        .select('entry.*', 'person.displayName as personName', 'place.name as placeName');
    const columns = {'entry.id': wholeNumber('id', 1, Number.MAX_SAFE_INTEGER)};
    return readPage(entries, {direction: 'desc', columns}, paging);
}
