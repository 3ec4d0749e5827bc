import {addModerator} from '../../server/src/features/moderation/moderatorQueries';
import type {Demo} from './Demo';
import {TEST_LOGINS} from './logins';

export async function seedConsole({context}: Demo): Promise<void> {
    await addModerator(context.db, TEST_LOGINS.moderator.email);
}
