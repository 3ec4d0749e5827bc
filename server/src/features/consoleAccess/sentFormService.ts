import {setTimeout} from 'node:timers/promises';
import {Refusal} from '@sevenish/contract';
import type {Context} from '../../platform/context';
import {keyedHash} from '../../platform/crypto/secrets';
import type {Job} from '../../platform/jobs/queue';
import {fromNow} from '../../platform/time/fromNow';
import {CONSOLE_SESSION_LENGTH} from './sessionService';

const POLL_MS = 100;
const ABANDONED_AFTER_SECONDS = 10;

/** What `work` gave or, for a repeat, the page that the first try led to. */
type Result<T> = {first: T} | {repeat: {next?: string}};

/**
 * Runs `work` at most once for a form, on any server. A repeat waits for the first try. The try is recorded before the
 * work begins, so after a crash the sender sees that the outcome is unknown, and the work isn't done twice.
 */
export async function carryOutOnce<T extends {next?: string}>(
    context: Context,
    form: string,
    work: () => Promise<T>,
): Promise<Result<T>> {
    const {db, clock} = context;
    const formHash = keyedHash(context, 'sent console form', form);
    const noted = () => db('sentConsoleForms').where({formHash});
    const note = () => db('sentConsoleForms').insert({formHash, sentAt: clock.now()}, '*').onConflict().ignore();

    while ((await note()).length === 0) {
        const earlier = await noted().first();
        if (earlier?.done) {
            return {repeat: {next: earlier.nextPage ?? undefined}};
        }
        if (earlier && new Date(earlier.sentAt) < fromNow(context, {seconds: -ABANDONED_AFTER_SECONDS})) {
            throw new Refusal(
                'CONFLICT',
                'This form was sent before, and may have gone through. Check, and press the button again if it didn’t.',
            );
        }
        await setTimeout(POLL_MS);
    }
    try {
        const first = await work();
        await noted().update({done: true, nextPage: first.next ?? null});
        return {first};
    } catch (error) {
        // A refusal changed nothing, so the same form may be tried again.
        if (error instanceof Refusal) {
            await noted().delete();
        }
        throw error;
    }
}

/** A form can't be carried out once its session has ended. */
export const forgetSentForms: Job = {
    name: 'forget_sent_console_forms',
    schedule: '25 4 * * *',
    run: context =>
        context
            .db('sentConsoleForms')
            .where('sentAt', '<', fromNow(context, {days: -CONSOLE_SESSION_LENGTH.days}))
            .delete(),
};
