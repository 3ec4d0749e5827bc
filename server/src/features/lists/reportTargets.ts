import {compact} from 'es-toolkit';
import type {ReportTarget} from '../../platform/reportTarget';
import {announceChange} from '../notifications';
import {WORDS_SHOW} from './entries/readingQueries';
import {listsOf, lockList} from './listQueries';
import {withdrawListNotices} from './notices';
import type {EntryRow} from './tables';

const stateOf = ({hidden}: {hidden: boolean}) => (hidden ? 'hidden' : 'shown');
const wordsOf = ({name, address, note}: EntryRow) => compact([name, address, note]).join('\n');

/** A hidden list is closed to its members, and stays its owner's. A crew's list is reported as the crew. */
export const listReports: ReportTarget = {
    async copy({db}, reporter, id) {
        const [list] = await listsOf(db, reporter.id).where({'lists.id': id, kind: 'named'});
        return list && {text: list.name, authorId: list.ownerId, restaurantId: null};
    },

    async present(db, ids) {
        const lists = await db('lists').whereIn('id', ids);
        return lists.map(list => ({id: list.id, state: stateOf(list), text: list.name}));
    },

    async setHidden(context, trx, id, hidden) {
        const list = await lockList(trx, id);
        if (list) {
            await trx('lists').where({id}).update({hidden});
            await withdrawListNotices(context, trx, list);
            await announceChange(trx, list.memberIds, 'lists');
        }
    },
};

/** An entry's words. Its place stays in the list when they are hidden. */
export const noteReports: ReportTarget = {
    async copy({db}, reporter, id) {
        const entry: EntryRow | undefined = await db('listEntries as entry')
            .where({id})
            .whereIn('listId', listsOf(db, reporter.id).select('lists.id'))
            .whereRaw(WORDS_SHOW, {userId: reporter.id})
            .first();
        const text = entry && wordsOf(entry);
        return text ? {text, authorId: entry.addedBy, restaurantId: entry.restaurantId} : undefined;
    },

    async present(db, ids) {
        const entries = await db('listEntries').whereIn('id', ids);
        return entries.map(entry => ({id: entry.id, state: stateOf(entry), text: wordsOf(entry)}));
    },

    async setHidden(_context, trx, id, hidden) {
        const entry = await trx('listEntries').where({id}).first('listId');
        const list = entry && (await lockList(trx, entry.listId));
        if (list) {
            await trx('listEntries').where({id}).update({hidden});
            await announceChange(trx, list.memberIds, 'lists');
        }
    },
};
