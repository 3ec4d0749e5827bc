import {describeFood, formatMealDate, MEAL_HOURS_LABELS, offersTimes, takesSuggestions} from '@sevenish/contract';
import {compact} from 'es-toolkit';
import type {Context} from '../../../platform/context';
import {memberPath, publicAddress} from '../../../platform/http/addresses';
import type {NoticeRow} from '../../notifications';
import {calendarFile, readGuestView, startIn, visitAsMember, type GuestView} from '../../plans';
import type {Letter} from './Letter';
import {noticeLetter, openingInApp} from './noticeLetter';
import {planNews} from './planNews';

type Plan = GuestView['plan'];

const LINK_WARNING = 'Don’t forward this e-mail: anyone with its link can answer for you.';
const CALENDAR_HINTS: Partial<Record<Plan['state'], string>> = {
    decided: 'Open the attached file to add or update this in your calendar.',
    cancelled: 'If this is in your calendar, the attached file marks it as cancelled.',
};

// A mail may be read on another day, so it gives dates and never says "tonight".

function highlightOf(plan: Plan): Letter['highlight'] {
    const winner = plan.places.find(({id}) => id === plan.winnerId);
    const when = offersTimes(plan)
        ? []
        : [formatMealDate(plan), winner?.mealHours === 'closed' && MEAL_HOURS_LABELS.closed];
    return winner && {title: winner.name, lines: compact([...when, winner.address])};
}

function sectionsOf(plan: Plan): Letter['sections'] {
    const times = offersTimes(plan) ? plan.times : compact([!plan.winnerId && plan]);
    const places = (takesSuggestions(plan) ? plan.places : []).map(place => ({
        title: place.name,
        detail: compact([describeFood(place), place.address]).join(' · '),
    }));
    const deadline = plan.state === 'open' && {title: formatMealDate(startIn(plan.timeZone, plan.closesAt))};
    return [
        {title: 'When', rows: times.map(time => ({title: formatMealDate(time)}))},
        {title: 'Where', rows: places},
        {title: 'Voting closes', rows: compact([deadline])},
        {title: 'Note', rows: plan.note ? [{title: plan.note}] : []},
    ].filter(({rows}) => rows.length > 0);
}

function actionLabel({state, hasVoted, myRsvp}: Plan): string {
    if (state === 'open' && !hasVoted) {
        return 'Vote now';
    }
    return state === 'cancelled' || myRsvp ? 'See the plan' : 'Say if you’re coming';
}

/** Uses nothing from the plan, which a removed member may not see. */
function removalLetter(context: Context, notices: NoticeRow[]): Letter | undefined {
    const notice = notices.find(({kind}) => kind === 'removal' || kind === 'disinvitation');
    return (
        notice && {
            ...noticeLetter(context, notice),
            // Counted under the plan's link. Under its button's, it would look like a digest and delay the next one.
            link: notice.subject,
            isReliedOn: notice.kind === 'removal',
            smallPrint: 'If you put this plan in your calendar, take it out.',
        }
    );
}

/** Made only from what the member's link shows, so a forwarded mail reveals no more than that. */
export async function planLetter(context: Context, planId: string, notices: NoticeRow[]): Promise<Letter | undefined> {
    const {userId, subject: link} = notices[0]!;
    const visit = await visitAsMember(context, planId, userId);
    if (!visit) {
        return removalLetter(context, notices);
    }
    const view = await readGuestView(context, visit);
    const news = planNews(view, notices);
    if (!news) {
        return undefined;
    }
    const {plan} = view;
    const calendarHint = CALENDAR_HINTS[plan.state];
    // A personal link has none of an organiser's powers.
    const mustPick = plan.isOrganiser && plan.state === 'undecided';
    return {
        ...news,
        link,
        senderId: visit.plan.organiserId,
        heading: plan.title,
        highlight: highlightOf(plan),
        sections: news.cancels ? [] : sectionsOf(plan),
        action: mustPick
            ? {...openingInApp(context, link), label: 'Pick a place'}
            : {label: actionLabel(plan), url: publicAddress(context, memberPath(visit.token))},
        smallPrint: compact([calendarHint, !news.cancels && !mustPick && LINK_WARNING]).join(' '),
        calendar: calendarHint && calendarFile(plan, context.clock.now()),
    };
}
