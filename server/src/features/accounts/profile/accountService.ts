import {Refusal, type InputOf, type User} from '@sevenish/contract';
import type {Knex} from 'knex';
import type {Actor, Context} from '../../../platform/context';
import {defineLimit} from '../../../platform/rateLimit';
import {requireArea} from '../../areas';
import {flagDoubtfulName} from '../../moderation';
import {signedOut} from '../sessions/accessTokens';
import type {UserRow} from '../tables';
import {requireShowableName} from './displayName';
import {toUser} from './userQueries';

type HomeArea = Pick<UserRow, 'homeAreaName' | 'homeAreaBbox'>;

const NO_HOME_AREA: HomeArea = {homeAreaName: null, homeAreaBbox: null};

const limitChanges = defineLimit({
    name: 'account changes',
    times: 120,
    perSeconds: 60,
    message: 'That’s a lot of changes. Wait a minute, then try again.',
});

const activeUser = (db: Knex, {id}: Actor) => db('users').where({id, status: 'active'});

export async function getAccount(context: Context, actor: Actor): Promise<User> {
    const user = await activeUser(context.db, actor).first();
    if (!user) {
        throw signedOut();
    }
    return toUser(user);
}

/** The box always comes from the area's record, so no client can store a position through it. */
async function homeAreaNamed(context: Context, name: string | null): Promise<HomeArea> {
    if (!name) {
        return NO_HOME_AREA;
    }
    const area = await requireArea(context.db, {name});
    return {homeAreaName: area.name, homeAreaBbox: area.bbox};
}

export async function updateAccount(
    context: Context,
    actor: Actor,
    {homeAreaName, ...changes}: InputOf<'updateAccount'>,
): Promise<User> {
    await limitChanges(context, actor.id);
    requireShowableName(changes.displayName);
    const homeArea = homeAreaName === undefined ? {} : await homeAreaNamed(context, homeAreaName);

    return context.db.transaction(async trx => {
        const before = await activeUser(trx, actor).forNoKeyUpdate().first();
        if (!before) {
            throw signedOut();
        }
        const {homeAreaConsent = before.homeAreaConsent} = changes;
        if (homeAreaName && !homeAreaConsent && changes.homeAreaConsent === undefined) {
            throw Refusal.ofField('homeAreaName', 'Allow Sevenish to remember your home area first.');
        }
        const [after = before] = await activeUser(trx, actor)
            .update({...changes, homeAreaConsent, ...(homeAreaConsent ? homeArea : NO_HOME_AREA)})
            .returning<UserRow[]>('*');
        if (after.displayName !== before.displayName) {
            await flagDoubtfulName(context, trx, after);
        }
        return toUser(after);
    });
}
