import {eachRow} from '../../platform/database/batches';
import type {PersonalData} from '../../platform/feature';
import {removeMember} from './belongings';
import {changeCrews} from './changeService';
import {crewsOf} from './crewQueries';
import {replaceLeader} from './leavingService';

/** A crew keeps its name, which is what the others know it by. */
const withdraw: PersonalData['hide'] = async (context, trx, userId) => {
    await changeCrews(context, trx, crewsOf(trx, userId).orWhere({namedBy: userId}), async locked => {
        await removeMember(locked, userId);
        if (locked.crew.leaderId === userId) {
            await replaceLeader(locked);
        }
    });
    await trx('crews').where({namedBy: userId}).update({namedBy: null, hiddenName: null});
};

export const crewsData: PersonalData = {
    tables: ['crews', 'crew_members'],

    /** Who else is in a crew is the others' data. */
    async export({db}, userId) {
        const memberships = db('crewMembers')
            .join('crews', 'id', 'crewId')
            .where({userId})
            .select('id', 'name', 'joinedAt', db.raw('leader_id = user_id as run_by_you'));
        return {sections: {crews: eachRow(memberships, ['joinedAt', 'id'])}};
    },

    hide: withdraw,
    // Runs again at the purge, in case the person was being added to a crew as the account was deleted.
    purge: withdraw,
};
