import {formatMealDate, offersTimes} from '@sevenish/contract';
import type {GuestView, PlanNoticeKind} from '../../plans';
import type {Letter} from './Letter';

type News = Pick<Letter, 'subject' | 'lead' | 'isReliedOn' | 'cancels'>;
type Plan = GuestView['plan'];

function mayCome({myRsvp, isOrganiser, hasAnsweredTimes, places}: Plan): boolean {
    return myRsvp ? myRsvp.answer !== 'no' : isOrganiser || hasAnsweredTimes || places.some(({myVote}) => myVote);
}

/** "Friday dinner at Zest, Fri, Jan 15, 7 PM", with as much as is settled. */
function describe(plan: Plan): string {
    const where = plan.winnerName ? ` at ${plan.winnerName}` : '';
    return plan.title + where + (offersTimes(plan) ? '' : `, ${formatMealDate(plan)}`);
}

function invitation({plan, organiserName}: GuestView): News {
    const question = plan.state === 'open' ? 'Have your say before voting closes.' : 'Can you come?';
    return {
        subject: `${organiserName} invites you: ${describe(plan)}`,
        lead: `${organiserName} invites you. ${question}`,
    };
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

/** The weightiest of these kinds of notice that still holds, worded for the plan as it is now. */
export function planNews(view: GuestView, kinds: PlanNoticeKind[]): News | undefined {
    const {plan, guest} = view;
    const isReliedOn = mayCome(plan);
    const isFirstWord = kinds.includes('invitation') && !isReliedOn && !plan.myRsvp;
    if (plan.over || (plan.state === 'cancelled' && (isFirstWord || !kinds.includes('cancellation')))) {
        return undefined;
    }
    if (plan.state === 'cancelled') {
        const lead = `This plan, for ${formatMealDate(plan)}, was cancelled.`;
        return {subject: `Cancelled: ${describe(plan)}`, lead, isReliedOn, cancels: true};
    }
    if (isFirstWord) {
        return invitation(view);
    }
    const [label, lead] = outcome(view, kinds) ?? [];
    if (lead) {
        return {subject: `${label}: ${describe(plan)}`, lead, isReliedOn};
    }
    return kinds.includes('nudge') && guest?.isNudged ? nudge(view) : undefined;
}
