import type {InputOf} from '@sevenish/contract';
import type {Actor, Context} from '../../platform/context';
import type {PersonalData} from '../../platform/feature';
import {defineLimit} from '../../platform/rateLimit';

const limitRegistrations = defineLimit({
    name: 'push token',
    times: 120,
    perSeconds: 3600,
    message: 'This phone has registered for notifications too often. Try again later.',
});

/** A token names a phone, so it follows whoever signed in there last, even if the person before left offline. */
export async function setPushToken(
    context: Context,
    {id, sessionId}: Actor,
    {token, platform = 'android'}: InputOf<'setPushToken'>,
): Promise<void> {
    await limitRegistrations(context, id);
    await context.db.transaction(async trx => {
        if (await trx('sessions').where({id: sessionId}).forNoKeyUpdate().first('id')) {
            await trx('pushTokens').where({sessionId}).delete();
            await trx('pushTokens').insert({token, platform, sessionId}).onConflict('token').merge();
        }
    });
}

export const pushTokenData: PersonalData = {
    tables: ['push_tokens'],
    async export({db}, userId) {
        const phones = db('pushTokens').join('sessions', 'sessions.id', 'sessionId').where({userId});
        return {sections: {phonesWithNotifications: await phones.select('pushTokens.platform')}};
    },
};
