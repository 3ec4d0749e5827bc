import {formatMealDate, offersTimes} from '@sevenish/contract';
import type {NoticeRow} from '../../notifications';
import type {GuestView, PlanNoticeKind} from '../../plans';
import type {Letter} from './Letter';

type News = Pick<Letter, 'subject' | 'lead' | 'isReliedOn' | 'cancels'>;
type Plan = GuestView['plan'];

function hasAnswered({myRsvp, hasAnsweredTimes, places}: Plan): boolean {
    return myRsvp !== null || hasAnsweredTimes || places.some(({myVote}) => myVote);
}

function mayCome(plan: Plan): boolean {
    return plan.myRsvp?.answer !== 'no' && (plan.isOrganiser || hasAnswered(plan));
}

/** "Friday dinner at Zest, Fri, Jan 15, 7 PM", with as much as is settled. */
function describe(plan: Plan): string {
    const where = plan.winnerName ? ` at ${plan.winnerName}` : '';
    return plan.title + where + (offersTimes(plan) ? '' : `, ${formatMealDate(plan)}`);
}

/** An invitation has no sender once that organiser’s account is deleted. */
function invitation({plan, organiserName}: GuestView, {senderIds}: NoticeRow): News {
    const question = plan.state === 'open' ? 'Have your say before voting closes.' : 'Can you come?';
    const opening = senderIds.length > 0 ? `${organiserName} invites you` : 'You’re invited';
    return {subject: `${opening}: ${describe(plan)}`, lead: `${opening}. ${question}`};
}

function nudge({plan, organiserName}: GuestView): News {
    const plea = `${organiserName} ${plan.state === 'open' ? 'is waiting for your vote' : 'asks whether you’re coming'}`;
    return {subject: `${plea}: ${describe(plan)}`, lead: `${plea}.`};
}

function outcome({plan, organiserName}: GuestView, kinds: PlanNoticeKind[]): [label: string, lead: string] | undefined {
    if (plan.state === 'undecided' && (kinds.includes('result') || kinds.includes('trouble'))) {
        const next = plan.isOrganiser ? 'Pick one in the app.' : `${organiserName} will pick one.`;
        return ['No place yet', `This plan has no place yet. ${next}`];
    }
    if (kinds.includes('result')) {
        return ['It’s decided', 'It’s decided. Here is where and when.'];
    }
    if (kinds.includes('switch')) {
        return ['Change of plan', 'The plan has changed. Here is where and when it is now.'];
    }
    if (kinds.includes('move')) {
        return offersTimes(plan)
            ? ['New times', 'The times on offer have changed.']
            : ['New time', 'The time has changed.'];
    }
    const winner = plan.places.find(({id}) => id === plan.winnerId);
    if (kinds.includes('trouble') && winner) {
        return winner.mealHours === 'closed'
            ? ['The place will be closed', `${winner.name} won’t be open for the whole meal.`]
            : ['Still on', `You can go to ${winner.name} after all.`];
    }
    return undefined;
}

/** Describes the most important notice that is still true of the plan. */
export function planNews(view: GuestView, notices: NoticeRow[]): News | undefined {
    const {plan, guest} = view;
    const isReliedOn = mayCome(plan);
    const kinds = notices.map(({kind}) => kind as PlanNoticeKind);
    const firstWord = !hasAnswered(plan) && notices.find(({kind}) => kind === 'invitation');
    if (plan.over || (plan.state === 'cancelled' && (firstWord || !kinds.includes('cancellation')))) {
        return undefined;
    }
    if (plan.state === 'cancelled') {
        const lead = `This plan, for ${formatMealDate(plan)}, was cancelled.`;
        return {subject: `Cancelled: ${describe(plan)}`, lead, isReliedOn, cancels: true};
    }
    if (firstWord) {
        return invitation(view, firstWord);
    }
    const [label, lead] = outcome(view, kinds) ?? [];
    if (lead) {
        return {subject: `${label}: ${describe(plan)}`, lead, isReliedOn};
    }
    return kinds.includes('nudge') && guest?.isNudged ? nudge(view) : undefined;
}
