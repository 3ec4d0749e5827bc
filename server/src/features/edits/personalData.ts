import {eachRow} from '../../platform/database/batches';
import type {PersonalData} from '../../platform/feature';
import {editsBy} from './suggestionQueries';

export const personalData: PersonalData = {
    tables: ['place_edits'],
    async export({db}, userId) {
        return {sections: {suggestedEdits: eachRow(editsBy(db, userId), ['edit.createdAt', 'edit.id'])}};
    },
    // Approved edits are part of the place's details, and stay.
    async hide(_context, trx, userId) {
        await trx('placeEdits').where({userId}).delete();
    },
};
