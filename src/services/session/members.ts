import {compact} from 'es-toolkit';
import {openUserStorage, storedUserIds, type UserStorage} from './userStorage';

/** A service that holds data about the signed-in person. */
export interface SessionMember {
    /** Runs after signing in and after each launch. The first screen waits for it, so await no request here. */
    start?(person: {userId: string; storage: UserStorage}): void | Promise<void>;
    /** What signing out now would lose, such as "2 messages". */
    unsent?(): string | null | undefined;
    /** Stops the service and drops its memory and cached files. What it put in `storage` is removed for it. */
    wipe?(): void | Promise<void>;
    /** Deletes the files of someone's unsent values, which are about to be removed. */
    deleteUnsentFiles?(storage: UserStorage): Promise<void>;
}

/** One member's failure stops neither the others nor the sign-in or sign-out. */
export function createMembers() {
    const members: SessionMember[] = [];
    let storage: UserStorage | undefined;

    async function eraseEveryone(exceptUserId?: string) {
        for (const userId of (await storedUserIds()).filter(id => id !== exceptUserId)) {
            const theirs = openUserStorage(userId);
            await Promise.allSettled(members.map(async member => member.deleteUnsentFiles?.(theirs)));
            await theirs.empty();
        }
    }

    return {
        join(member: SessionMember) {
            members.push(member);
        },

        async start(userId: string) {
            const person = {userId, storage: openUserStorage(userId)};
            storage = person.storage;
            await Promise.allSettled([eraseEveryone(userId), ...members.map(async each => each.start?.(person))]);
        },

        /** Such as "2 messages and 1 photo", or empty. */
        unsent: () => compact(members.map(member => member.unsent?.())).join(' and '),

        async wipe({keepUnsent}: {keepUnsent: boolean}) {
            // Begun while the storage is open, so that a member can save what was just typed.
            const wiped = Promise.allSettled(members.map(async member => member.wipe?.()));
            storage?.close();
            await wiped;
            await Promise.allSettled([keepUnsent ? storage?.empty({keepUnsent}) : eraseEveryone()]);
        },
    };
}
