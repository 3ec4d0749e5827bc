import {Refusal} from '@sevenish/contract';
import type {Knex} from 'knex';
import type {Context} from '../../platform/context';
import type {Decision} from './tables';

/** Whoever acts in the console, with the rights that were read for this request. */
export interface ConsoleActor {
    email: string;
    /** Null for a moderator who has never used the app. */
    userId: string | null;
    moderates: boolean;
}

/** A change's result, with what the log says of it. */
export type Logged<T = unknown> = T & {log: Decision};

export function requireModerator({moderates}: ConsoleActor): void {
    if (!moderates) {
        throw new Refusal('FORBIDDEN', 'This page is for moderators.');
    }
}

/**
 * Checks the actor, then runs their change and logs it in one transaction, so that neither can happen without the
 * other. The entry is null when nothing came out different.
 */
export async function moderate<T extends {log: Decision | null}>(
    context: Context,
    actor: ConsoleActor,
    change: (trx: Knex.Transaction) => Promise<T>,
): Promise<T> {
    requireModerator(actor);
    return context.db.transaction(async trx => {
        const result = await change(trx);
        if (result.log) {
            await trx('moderationLog').insert({
                ...result.log,
                moderatorEmail: actor.email,
                createdAt: context.clock.now(),
            });
        }
        return result;
    });
}

/** The refusal for a moderator whose item another has just decided. */
export function alreadyDecided(): Refusal {
    return new Refusal('CONFLICT', 'This was decided or withdrawn in the meantime, so nothing was changed.');
}
