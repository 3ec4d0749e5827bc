import {wholeNumber, type Page, type Paging} from '@sevenish/contract';
import type {Context} from '../../platform/context';
import {readPage} from '../../platform/database/paging';
import {requireModerator, type ConsoleActor} from './moderator';
import type {Decision, LogRow} from './tables';

export interface LogEntry extends LogRow {
    personName: string | null;
    placeName: string | null;
}

/** Latest first. */
export async function readLog(
    {db}: Context,
    actor: ConsoleActor,
    about: Partial<Decision>,
    paging: Paging = {},
): Promise<Page<LogEntry>> {
    requireModerator(actor);
    const entries = db('moderationLog as entry')
        .leftJoin('users as person', 'person.id', 'personId')
        .leftJoin('restaurants as place', 'place.id', 'restaurantId')
        .where(about)
        .select('entry.*', 'person.displayName as personName', 'place.name as placeName');
    const columns = {'entry.id': wholeNumber('id', 1, Number.MAX_SAFE_INTEGER)};
    return readPage(entries, {direction: 'desc', columns}, paging);
}
