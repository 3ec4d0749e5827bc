import {Refusal} from '@sevenish/contract';
import type {Context} from '../../../platform/context';
import {idIn, isSignedFor, signedId} from '../../../platform/crypto/signedId';
import {readWholePlan} from '../readingService';
import {memberOf} from '../rules';
import {takesVisits, type Visit} from './visits';

// A token holds a voter's id. Someone who rejoins a plan gets a new id, so their old link stays dead.
const PURPOSE = 'link of member';

/** The visit that a member's link would make. Its token goes in their mail. */
export async function visitAsMember(context: Context, planId: string, userId: string): Promise<Visit | undefined> {
    const plan = await readWholePlan(context, 'id', planId, null);
    const member = plan && takesVisits(context, plan) ? memberOf(plan, userId) : undefined;
    return plan && member && {token: signedId(context, PURPOSE, member.id), secret: '', plan, memberId: member.id};
}

export async function followMemberLink(context: Context, token: string): Promise<Visit> {
    const memberId = isSignedFor(context, PURPOSE, token) ? idIn(token) : undefined;
    const plan = memberId && (await readWholePlan(context, 'memberId', memberId, null));
    if (!plan || !takesVisits(context, plan)) {
        throw new Refusal(
            'NOT_FOUND',
            'This link no longer works. If you’re still in the plan, you’ll find it in the app.',
        );
    }
    return {token, secret: '', plan, memberId};
}
