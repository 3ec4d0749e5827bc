import {compact} from 'es-toolkit';
import {openUserStorage, wipeUserStorage, type UserStorage} from './userStorage';

/** A service that holds something of the signed-in person. */
export interface SessionMember {
    /** Runs after signing in and after each launch. The first screen waits for it, so await no request here. */
    start?(person: {userId: string; storage: UserStorage}): void | Promise<void>;
    /** What signing out now would lose, such as "2 messages". */
    unsent?(): string | null | undefined;
    /** Stops the service and drops its memory and files. What it put in `storage` is removed for it. */
    wipe?(): void | Promise<void>;
}

/** One member's failure stops neither the others nor the sign-in or sign-out. */
export function createMembers() {
    const members: SessionMember[] = [];
    let storage: UserStorage | undefined;

    return {
        join(member: SessionMember) {
            members.push(member);
        },

        async start(userId: string) {
            const person = {userId, storage: openUserStorage(userId)};
            storage = person.storage;
            await Promise.allSettled([wipeUserStorage(userId), ...members.map(async each => each.start?.(person))]);
        },

        /** Such as "2 messages and 1 photo", or empty. */
        unsent: () => compact(members.map(member => member.unsent?.())).join(' and '),

        async wipe() {
            storage?.close();
            await Promise.allSettled(members.map(async member => member.wipe?.()));
            await Promise.allSettled([wipeUserStorage()]);
        },
    };
}
