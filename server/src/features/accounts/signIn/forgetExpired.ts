import type {Knex} from 'knex';
import type {Job} from '../../../platform/jobs/queue';
import {endIdleSessions} from '../sessions/sessionService';
import {discardSignIns} from './signInQueries';

/** Erases unused codes, abandoned sign-ups and the sessions of phones that stopped calling. */
export const forgetExpired: Job = {
    name: 'forget_expired_sign_ins',
    schedule: '*/10 * * * *',
    async run(context) {
        const {db, clock} = context;
        const expired: Knex.QueryCallback = rows => rows.where('expiresAt', '<=', clock.now());
        await db('mailedCodes').where(expired).delete();
        await db('codeMails').where(expired).delete();
        await db('issuerRecords').where(expired).delete();
        await db.transaction(trx => discardSignIns(context, trx, expired));
        await endIdleSessions(context);
    },
};
