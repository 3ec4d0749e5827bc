import {formatMealTime, offersTimes, planLink} from '@sevenish/contract';
import {compact} from 'es-toolkit';
import {writeLine, type GroupMember} from '../chat';
import {notify, putBackUnmailed, takeUnmailed, withdrawNotices} from '../notifications';
import type {LockedPlan, Voter} from './planQueries';
import {userIdsOf} from './rules';

type Member = Pick<Voter, 'userId'>;

const INVITING = {mail: 'invitations'} as const;
const OUTCOME = {pressing: true, mail: 'outcomes'} as const;

/** Whether each kind of notice is urgent, and whether it is mailed. */
const KINDS = {
    invitation: INVITING,
    nudge: INVITING,
    suggestion: {},
    arrival: {},
    departure: {},
    request: {},
    change: {pressing: true},
    result: OUTCOME,
    switch: OUTCOME,
    move: OUTCOME,
    trouble: OUTCOME,
    cancellation: OUTCOME,
    // `removal` is for someone who may have been coming, and `disinvitation` for one who only knew of the plan.
    removal: {mail: OUTCOME.mail},
    disinvitation: {mail: OUTCOME.mail},
};

export type PlanNoticeKind = keyof typeof KINDS;

export const NO_LONGER_IN = 'You’re no longer in this plan.';

/** Bodies for mail that is sent after the organiser has gone. They hold nothing that the organiser wrote. */
const IMPERSONAL_BODIES: Partial<Record<string, string>> = {
    invitation: 'You’re invited.',
    result: 'Voting has closed.',
    switch: 'The place has changed.',
    move: 'The time has changed.',
    trouble: 'There is news of a place in this plan.',
    cancellation: 'This plan was cancelled.',
    removal: NO_LONGER_IN,
    disinvitation: NO_LONGER_IN,
} satisfies Partial<Record<PlanNoticeKind, string>>;

interface PlanNotice {
    kind: PlanNoticeKind;
    body: string;
    /** The member who did it, if not the organiser. A result is the whole plan's, whoever cast the last vote. */
    by?: Member;
    /** Makes the notice about one person, so that it neither waits for the plan's other notices nor replaces them. */
    aboutId?: string;
    /** Replaces the link to the plan, for someone who can't open it. */
    link?: string;
    /** The notice holds none of the organiser's words, so it also reaches someone who has blocked them. */
    impersonal?: boolean;
}

export function asGroupMember({id, userId, displayName}: Pick<Voter, 'id' | 'userId' | 'displayName'>): GroupMember {
    return userId ? {id: userId} : {id, guestName: displayName};
}

/** A line in the thread, which waits there for whoever is offline. With `about`, the text follows that person's name. */
export function addLine({context, trx, plan}: LockedPlan, text: string, about?: GroupMember): Promise<void> {
    return writeLine(context, trx, plan.id, {text, about});
}

/** Each notice is also from the organiser, who wrote the title. */
export async function tellMembers(
    {context, trx, plan}: LockedPlan,
    {kind, body, by, aboutId, impersonal, link = planLink(plan.id)}: PlanNotice,
    members: Member[] = plan.voters,
): Promise<void> {
    const userIds = userIdsOf(members);
    if (!plan.hidden && userIds.length > 0) {
        await notify(context, trx, userIds, {
            title: offersTimes(plan) ? plan.title : `${plan.title} · ${formatMealTime(plan, context.clock.now())}`,
            lastingTitle: plan.title,
            body,
            link,
            from: impersonal ? [] : compact([plan.organiserId, by?.userId]),
            subject: compact([planLink(plan.id), aboutId]).join(' '),
            kind,
            aboutId,
            ...KINDS[kind],
        });
    }
}

export function tellOrganiser(locked: LockedPlan, notice: PlanNotice): Promise<void> {
    return tellMembers(locked, notice, [{userId: locked.plan.organiserId}]);
}

export function tellOthers(change: LockedPlan & {me: Member}, notice: PlanNotice): Promise<void> {
    const others = change.plan.voters.filter(({userId}) => userId !== change.me.userId);
    return tellMembers(change, notice, others);
}

export function withdrawFromMembers(
    {context, trx, plan}: LockedPlan,
    members: Member[] = plan.voters,
    onlyKind?: PlanNoticeKind,
): Promise<void> {
    const outdated = userIdsOf(members).map(userId => ({userId, subject: planLink(plan.id)}));
    return withdrawNotices(context, trx, outdated, onlyKind);
}

/** For a plan that gets a new organiser. Waiting mail is still sent, with no sender and under the new title. */
export async function withdrawOrganisersWords(locked: LockedPlan, title: string): Promise<void> {
    const {trx, plan} = locked;
    const unmailed = await takeUnmailed(trx, userIdsOf(plan.voters), planLink(plan.id));
    const reworded = unmailed.flatMap(notice => {
        const body = IMPERSONAL_BODIES[notice.kind];
        return body ? {...notice, title, body} : [];
    });
    await withdrawFromMembers(locked);
    await putBackUnmailed(trx, reworded);
}
