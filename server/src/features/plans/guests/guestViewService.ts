import {
    describeFit,
    firstNameOf,
    mealHoursOf,
    nearbySearchBox,
    NO_NEEDS,
    parse,
    placeSearchSchema,
    type BallotPlace,
    type Page,
    type PlaceCard,
    type Plan,
    type Rsvp,
    type SearchResults,
} from '@sevenish/contract';
import {omit} from 'es-toolkit';
import type {Context} from '../../../platform/context';
import {readGroupAsGuest, type GuestViewMessage} from '../../chat';
import {schedulesByIds} from '../../places';
import {searchPlaces} from '../../search';
import {limitPlanChanges} from '../limits';
import {isAwaited, questionOf} from '../rules';
import {toPlan} from '../views';
import {requireGuest} from './guestService';
import {guestOf, hasBecomeMember, organiserNameOf, type Visit} from './visits';

const PLACES_FOUND = 6;

/** All that the holder of a guest link may know. Of people it has first names alone. */
export interface GuestView {
    plan: Omit<Plan, 'members' | 'guests' | 'organiserId' | 'joinRequests'>;
    organiserName: string;
    /** Undefined until they have joined. `byMail` marks a member's link, which anyone may have been forwarded. */
    guest: {name: string; isNudged: boolean; byMail: boolean} | undefined;
    isMember: boolean;
    /** They may give needs here, and reasons for a No. */
    takesNeeds: boolean;
    /** Undefined until the organiser has let them in. */
    inside: {messages: Page<GuestViewMessage>; people: {name: string; rsvp: Rsvp | null}[]} | undefined;
}

export type FoundPlace = PlaceCard & Pick<BallotPlace, 'mealHours' | 'hoursByTime'>;

/** A member's link may be forwarded. In a small plan, a place's fit and reasons would reveal their answers. */
function withoutNeeds(plan: GuestView['plan']): GuestView['plan'] {
    const places = plan.places.map(place => ({
        ...place,
        ...describeFit(place, NO_NEEDS),
        reasonCounts: {},
        myReason: null,
    }));
    return {...plan, places, passedOverId: null, myNeeds: null};
}

/** `cursor` asks for earlier messages. */
export async function readGuestView(context: Context, visit: Visit, cursor?: string): Promise<GuestView> {
    const {plan} = visit;
    const guest = guestOf(context, visit);
    const byMail = Boolean(visit.memberId);
    const messages =
        guest?.inThread && !byMail
            ? await readGroupAsGuest(context, {conversationId: plan.id, guestId: guest.id, cursor})
            : undefined;
    const shown = omit(toPlan(context, plan, guest), ['members', 'guests', 'organiserId', 'joinRequests']);
    return {
        plan: {...(byMail ? withoutNeeds(shown) : shown), note: guest ? plan.note : null},
        organiserName: organiserNameOf(plan),
        guest: guest && {
            name: firstNameOf(guest),
            isNudged: guest.nudgedAbout === questionOf(plan) && isAwaited(plan, guest),
            byMail,
        },
        takesNeeds: guest?.userId === null,
        isMember: hasBecomeMember(context, visit),
        inside: messages && {
            messages,
            people: plan.voters.map(voter => ({name: firstNameOf(voter), rsvp: voter.rsvp})),
        },
    };
}

/** The app's own search, around the plan's first place. */
export async function searchAsGuest(context: Context, visit: Visit, q: string): Promise<FoundPlace[]> {
    const {plan} = visit;
    await limitPlanChanges(context, requireGuest(context, visit).id);
    const first = plan.cards.find(({facts}) => facts.id === plan.places[0]?.id);
    if (!first) {
        return [];
    }
    const search = parse(placeSearchSchema, {q, bbox: nearbySearchBox(first.facts), limit: PLACES_FOUND});
    const {items}: SearchResults = JSON.parse(String((await searchPlaces(context, search)).text));
    const schedules = await schedulesByIds(
        context.db,
        items.map(({id}) => id),
    );
    return items.flatMap(card => {
        const schedule = schedules.get(card.id);
        if (!schedule) {
            return [];
        }
        const hoursByTime = plan.times.map(({startsAt}) => mealHoursOf(schedule, startsAt));
        return {...card, mealHours: mealHoursOf(schedule, plan.startsAt), hoursByTime};
    });
}
