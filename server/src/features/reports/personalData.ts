import {compact, uniq} from 'es-toolkit';
import type {PersonalData} from '../../platform/feature';
import {enqueue} from '../../platform/jobs/queue';
import {removeMedia} from '../../platform/jobs/housekeeping';

export const personalData: PersonalData = {
    tables: ['reports'],

    async export({db}, userId) {
        const reports = await db('reports as r')
            .join('reportGroups as g', 'g.id', 'r.groupId')
            .where('r.reporterId', userId)
            .select('g.targetType', 'g.targetId', 'r.reason', 'r.note', 'g.state', 'r.createdAt')
            .orderBy('r.createdAt');
        return {sections: {reports}};
    },

    /** Reports about the person go, with their copies. Reports that they sent still count, without their words. */
    async purge(context, trx, userId) {
        const groupIds = trx('reports').where({authorId: userId}).select('groupId');
        const keys = uniq(compact(await trx('reports').whereIn('groupId', groupIds).pluck<string[]>('copy_photo_key')));
        await trx('reportGroups').whereIn('id', groupIds).delete();
        await trx('reports').where({reporterId: userId}).update({note: null});
        await enqueue(context, trx, removeMedia, {keys});
    },
};
