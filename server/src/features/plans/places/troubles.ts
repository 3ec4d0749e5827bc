import {isClosedThroughout, offersTimes} from '@sevenish/contract';
import {addLine, tellMembers} from '../notices';
import type {LockedPlan, PlanPlace, PlanRow} from '../planQueries';
import {hoursAt, isStillOn, possibleTimes} from '../rules';
import type {Trouble} from '../tables';

interface News {
    placeId: string;
    trouble: Trouble | null;
    words: string;
}

function newsOf(plan: PlanRow, place: PlanPlace): News[] {
    const trouble = isClosedThroughout(hoursAt(place, possibleTimes(plan))) ? 'closed' : null;
    if (trouble === place.trouble) {
        return [];
    }
    const closed = offersTimes(plan) ? 'won’t be open at any of the times' : 'won’t be open for the whole meal';
    const mended = place.trouble === 'unlisted' ? 'is listed again' : 'is no longer closed for the meal';
    return [{placeId: place.id, trouble, words: `${place.name} ${trouble ? closed : mended}.`}];
}

/** Announces once each place that has closed, been unlisted or come back. After the vote, only the winner matters. */
export async function tellOfTroubles(locked: LockedPlan): Promise<void> {
    const {context, trx, plan} = locked;
    const remedy = plan.state === 'undecided' ? ', so the organiser will pick another place' : '';
    const news: News[] = [
        ...plan.newlyUnlisted.map(({id, name}) => ({
            placeId: id,
            trouble: 'unlisted' as const,
            words: `${name} is no longer listed${remedy}.`,
        })),
        ...plan.places
            .filter(({id}) => (plan.winnerId ? id === plan.winnerId : plan.state === 'open'))
            .flatMap(place => newsOf(plan, place)),
    ];
    if (news.length === 0 || !isStillOn(context, plan)) {
        return;
    }
    for (const {placeId, trouble} of news) {
        await trx('planPlaces').where({planId: plan.id, restaurantId: placeId}).update({trouble});
    }
    const body = news.map(({words}) => words).join(' ');
    await addLine(locked, body);
    await tellMembers(locked, {kind: 'trouble', body});
}
