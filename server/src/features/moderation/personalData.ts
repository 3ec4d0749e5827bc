import {compact, uniq} from 'es-toolkit';
import type {Knex} from 'knex';
import type {Context} from '../../platform/context';
import {eachRow} from '../../platform/database/batches';
import type {PersonalData} from '../../platform/feature';
import {enqueue} from '../../platform/jobs/queue';
import {removeMedia} from '../../platform/jobs/removeMedia';
import {deleteModerator} from './moderatorQueries';

function decisions(db: Knex, which: Knex.QueryCallback): AsyncIterable<object> {
    const entries = db('moderationLog as entry')
        .leftJoin('restaurants as place', 'place.id', 'entry.restaurantId')
        .where(which)
        .select('action', 'detail', 'restaurantId', 'place.name as placeName', 'entry.createdAt');
    return eachRow(entries, ['entry.id']);
}

/** Reports about the person go, with their copies. Reports that they sent still count, without their words. */
async function purgeReports(context: Context, trx: Knex.Transaction, userId: string): Promise<void> {
    const groupIds = trx('reports').where({authorId: userId}).select('groupId');
    const keys = uniq(compact(await trx('reports').whereIn('groupId', groupIds).pluck<string[]>('copy_photo_key')));
    await trx('reportGroups').whereIn('id', groupIds).delete();
    await trx('reports').where({reporterId: userId}).update({note: null});
    await enqueue(context, trx, removeMedia, {keys});
}

export const personalData: PersonalData = {
    tables: ['moderation_log', 'reports'],

    async export({db}, userId) {
        const reports = db('reports as r')
            .join('reportGroups as g', 'g.id', 'r.groupId')
            .leftJoin('restaurants as place', 'place.id', 'r.restaurantId')
            .where('r.reporterId', userId)
            .select('g.targetType', 'g.targetId', 'place.name as placeName')
            .select('r.reason', 'r.note', 'g.state', 'r.createdAt');
        const address = db('users').where({id: userId}).select('email');
        return {
            sections: {
                reports: eachRow(reports, ['r.createdAt', 'r.id']),
                moderatorsDecisions: decisions(db, entries => entries.where({personId: userId})),
                decisionsAsModerator: decisions(db, entries => entries.whereIn('moderatorEmail', address)),
            },
        };
    },

    async hide(_context, trx, userId) {
        const {email} = (await trx('users').where({id: userId}).first('email'))!;
        await deleteModerator(trx, email);
        await trx('moderationLog').where({moderatorEmail: email, moderatorId: null}).update({moderatorId: userId});
    },

    async purge(context, trx, userId) {
        await purgeReports(context, trx, userId);
        await trx('moderationLog').where({moderatorId: userId}).update({moderatorEmail: null});
    },
};
