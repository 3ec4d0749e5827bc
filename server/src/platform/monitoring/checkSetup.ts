import {randomUUID} from 'node:crypto';
import type {Knex} from 'knex';
import type {MediaStore} from '../../adapters/media';
import type {Context} from '../context';
import type {RawResult} from '../database/types';

/** In another encoding, PostgreSQL refuses an emoji or counts its bytes against a text's limit. */
async function requireUtf8(db: Knex): Promise<void> {
    const {rows} = await db.raw<RawResult<{serverEncoding: string}>>('show server_encoding');
    const {serverEncoding} = rows[0]!;
    if (serverEncoding !== 'UTF8') {
        throw new Error(
            `DATABASE_URL names a database in ${serverEncoding}. Create one with: createdb -T template0 -E UTF8 -l C.UTF-8`,
        );
    }
}

async function tryStore(media: MediaStore): Promise<void> {
    const key = `check-${randomUUID()}`;
    await media.put(key, Buffer.from(key));
    await media.get(key).finally(() => media.remove(key));
}

/** Checks the services at start-up, before a user hits a fault. The server still runs without mail or photos. */
export async function checkSetup({
    db,
    log,
    mailer,
    media,
}: Pick<Context, 'db' | 'log' | 'mailer' | 'media'>): Promise<void> {
    await requireUtf8(db);
    // These messages are safe to log, because they hold no user data.
    const complainOf = (setting: string) => (error: NodeJS.ErrnoException) =>
        log.error({setting, reason: error.message || error.code}, 'A service does not work');
    await Promise.all([mailer.check().catch(complainOf('SMTP_URL')), tryStore(media).catch(complainOf('MEDIA_URL'))]);
}
