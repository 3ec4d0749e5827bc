import type {PersonalData} from '../../platform/feature';

export const personalData: PersonalData = {
    tables: ['rating_prompts'],
    export: async ({db}, userId) => ({
        sections: {ratingPrompts: await db('ratingPrompts').where({userId}).select('askedUntil')},
    }),
};
