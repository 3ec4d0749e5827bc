import type {ConsoleActor} from '../../server/src/features/moderation/moderator';
import type {TestLogin} from '../preview/api';

export const TEST_LOGINS = {
    alex: {displayName: 'Alex Rivera', email: 'alex@sevenish.test', role: 'Diner'},
    mara: {displayName: 'Mara Okafor', email: 'mara@sevenish.test', role: 'Diner'},
    jonah: {displayName: 'Jonah Tran', email: 'jonah@sevenish.test', role: 'Diner'},
    priya: {displayName: 'Priya Shah', email: 'priya@sevenish.test', role: 'New diner'},
    owner: {displayName: 'Kenji Mori', email: 'owner@sevenish.test', role: 'Owner', usesConsole: true},
    moderator: {displayName: 'Dana Whitfield', email: 'moderator@sevenish.test', role: 'Moderator', usesConsole: true},
} satisfies Record<string, TestLogin>;

export type LoginName = keyof typeof TEST_LOGINS;

export const DEMO_MODERATOR: ConsoleActor = {email: TEST_LOGINS.moderator.email, userId: null, moderates: true};
