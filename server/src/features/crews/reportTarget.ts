import type {ReportTarget} from '../../platform/reportTarget';
import {saveName} from './belongings';
import {changeCrews} from './changeService';
import {loadCrews} from './crewQueries';
import {withdrawFrom} from './notices';
import {memberIdsOf, memberOf} from './rules';

const PLAIN_NAME = 'Our crew';

/** It is the name that is reported and hidden. The crew goes on, since its members didn't write it. */
export const crewReports: ReportTarget = {
    async copy({db}, reporter, id) {
        const [crew] = await loadCrews(db, [id]);
        if (crew && crew.hiddenName === null && memberOf(crew, reporter.id)) {
            return {text: crew.name, authorId: crew.namedBy, restaurantId: null};
        }
    },

    async present(db, ids) {
        const crews = await db('crews').whereIn('id', ids).select('id', 'name', 'hiddenName');
        return crews.map(({id, name, hiddenName}) => ({
            id,
            state: hiddenName === null ? 'shown' : 'hidden',
            text: hiddenName ?? name,
        }));
    },

    setHidden: (context, trx, id, hidden) =>
        changeCrews(context, trx, trx('crews').where({id}), async locked => {
            const given = locked.crew.hiddenName ?? locked.crew.name;
            await saveName(locked, hidden ? {name: PLAIN_NAME, hiddenName: given} : {name: given, hiddenName: null});
            await withdrawFrom(locked, memberIdsOf(locked.crew));
        }),
};
