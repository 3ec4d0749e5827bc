import {crewLink, PEOPLE_LINK} from '@sevenish/contract';
import type {PersonRow} from '../accounts';
import {writeLine} from '../chat';
import {notify, withdrawNotices} from '../notifications';
import type {LockedCrew} from './crewQueries';

interface CrewNotice {
    kind: 'invitation' | 'departure' | 'change';
    body: string;
    /** Who made the change. Empty when it happened automatically. */
    from: string[];
    /** Replaces the link to the crew, for someone who can't open it. */
    link?: string;
}

/** Adds a system line to the crew's thread. The text follows that person's name. */
export function addLine({context, trx, crew}: LockedCrew, userId: string, text: string): Promise<void> {
    return writeLine(context, trx, crew.id, {text, about: {id: userId}});
}

export async function tell({context, trx, crew}: LockedCrew, userIds: string[], notice: CrewNotice): Promise<void> {
    const link = crewLink(crew.id);
    if (userIds.length > 0) {
        await notify(context, trx, userIds, {
            title: crew.name,
            link,
            subject: link,
            ...(notice.kind === 'invitation' && {mail: 'invitations'}),
            ...notice,
        });
    }
}

export function tellAdded(locked: LockedCrew, by: PersonRow, userIds: string[]): Promise<void> {
    return tell(locked, userIds, {
        kind: 'invitation',
        body: `${by.displayName} added you to this crew.`,
        from: [by.id],
    });
}

export function tellRemoved(
    locked: LockedCrew,
    userId: string,
    notice: Pick<CrewNotice, 'body' | 'from'>,
): Promise<void> {
    return tell(locked, [userId], {kind: 'departure', link: PEOPLE_LINK, ...notice});
}

export function withdrawFrom({context, trx, crew}: LockedCrew, userIds: string[]): Promise<void> {
    const outdated = userIds.map(userId => ({userId, subject: crewLink(crew.id)}));
    return withdrawNotices(context, trx, outdated);
}
