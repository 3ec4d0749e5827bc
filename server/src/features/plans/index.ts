import type {Feature} from '../../platform/feature';
import {forgetGuests} from './guests/guestLinkService';
import {leavePlansOfBlocked} from './leavingService';
import {plansData} from './personalData';
import {planReports} from './reportTarget';
import {handlers} from './routes';
import {closeAtDeadline} from './voting/closingService';

export {guestsKeptUntil} from './guests/guestLinkService';
export {guestOf, joinAsGuest, readLinkedPlan, voteAsGuest, type GuestRequestContext} from './guests/guestService';
export {memberOf} from './planQueries';
export {toPlan} from './views';

export const plans: Feature = {
    handlers,
    hooks: {personBlocked: leavePlansOfBlocked},
    jobs: [closeAtDeadline, forgetGuests],
    personalData: plansData,
    reportTargets: {plan: planReports},
};
