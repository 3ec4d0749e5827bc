import type {Knex} from 'knex';
import type {Context} from '../../platform/context';
import {runHooks} from '../../platform/hooks';

/** Leaves out whoever has blocked one of the senders. */
export async function willingToHear(
    context: Context,
    db: Knex,
    userIds: string[],
    senderIds: string[],
): Promise<string[]> {
    if (senderIds.length === 0) {
        return userIds;
    }
    const audience = new Set(userIds);
    await runHooks(context, 'beforeNotice', db, senderIds, audience);
    return [...audience];
}
