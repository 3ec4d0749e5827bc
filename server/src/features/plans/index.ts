import type {Feature} from '../../platform/feature';
import {becomeFirstOfCrew} from './creating/firstOfCrew';
import {forgetGuests} from './guests/forgetting';
import {forgetRemovedNeeds, releaseCrewNeeds} from './needs/crewNeedsService';
import {leavePlansOfBlocked} from './people/leavingService';
import {replaceSuspendedOrganiser} from './people/succession';
import {plansData} from './personalData';
import {placeData} from './placeData';
import {reviewPlansAtPlaces, reviewPlansLater} from './places/reviewService';
import {planReports} from './reportTarget';
import {handlers} from './routes';
import {closeWhenDue} from './voting/closingService';

export {momentOf} from './creating/candidateService';
export {startIn} from './editing/times';
export {calendarFile} from './guests/calendarFile';
export {guestsKeptUntil} from './guests/forgetting';
export {
    giveNeedsAsGuest,
    giveRsvpAsGuest,
    joinAsGuest,
    requireGuest,
    suggestAsGuest,
    tickTimeAsGuest,
    voteAsGuest,
    writeAsGuest,
} from './guests/guestService';
export {readGuestView, searchAsGuest, type FoundPlace, type GuestView} from './guests/guestViewService';
export {followMemberLink, visitAsMember} from './guests/memberLinkService';
export {followLink, guestOf, hasBecomeMember, personalTokenOf, type Visit} from './guests/visits';
export {isAbsent, pooledCrewNeeds, pooledNeedsOf} from './needs/pooling';
export {wentToMeal} from './people/attendance';
export {loadPlan} from './planQueries';
export {pastBefore} from './readingService';
export {possibleTimes, requireMember, requireStillOn, userIdsOf} from './rules';
export type {PlanNoticeKind} from './notices';

export const plans: Feature = {
    handlers,
    hooks: {
        crewMadeFromPlan: becomeFirstOfCrew,
        crewMemberGone: releaseCrewNeeds,
        personBlocked: leavePlansOfBlocked,
        personSuspended: replaceSuspendedOrganiser,
        placesChanged: reviewPlansLater,
    },
    jobs: [closeWhenDue, forgetGuests, forgetRemovedNeeds, reviewPlansAtPlaces],
    personalData: plansData,
    placeData,
    reportTargets: {plan: planReports},
};
