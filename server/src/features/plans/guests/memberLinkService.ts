import {Refusal} from '@sevenish/contract';
import type {Context} from '../../../platform/context';
import {idIn, isSignedFor, signedId} from '../../../platform/crypto/signedId';
import type {Voter} from '../planQueries';
import {readWholePlan} from '../readingService';
import {memberOf} from '../rules';
import {takesVisits, type Visit} from './visits';

// Whoever comes back to a plan is a new voter, so the link of someone who has left never works again.
const purposeOf = (member: Pick<Voter, 'id'>) => `link of member ${member.id}`;

/** The visit that a member's link would make. Its token goes in their mail. */
export async function visitAsMember(context: Context, planId: string, userId: string): Promise<Visit | undefined> {
    const plan = await readWholePlan(context, 'id', planId, null);
    const member = plan && takesVisits(context, plan) ? memberOf(plan, userId) : undefined;
    return (
        plan && member && {token: signedId(context, purposeOf(member), planId), secret: '', plan, memberId: member.id}
    );
}

export async function followMemberLink(context: Context, token: string): Promise<Visit> {
    const planId = idIn(token);
    const members: Pick<Voter, 'id' | 'userId'>[] = planId
        ? await context
              .db('planVoters')
              .join('users', 'users.id', 'userId')
              .where({planId, status: 'active'})
              .select('planVoters.id', 'userId')
        : [];
    const member = members.find(one => isSignedFor(context, purposeOf(one), token));
    const visit = member && (await visitAsMember(context, planId!, member.userId!));
    if (!visit || visit.memberId !== member.id) {
        throw new Refusal(
            'NOT_FOUND',
            'This link no longer works. If you’re still in the plan, you’ll find it in the app.',
        );
    }
    return visit;
}
