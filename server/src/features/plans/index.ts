import type {Feature} from '../../platform/feature';
import {removePlanPlace, suggestPlanPlace, voteInPlan} from './voting/ballotService';
import {getPlanCandidates} from './creating/candidateService';
import {closeAtDeadline} from './voting/closingService';
import {createPlan} from './creating/creationService';
import {cancelPlan, closePlan, leavePlan, pickPlanWinner} from './voting/outcomeService';
import {guestRoutes} from '../../web/guest/guestRoutes';
import {forgetGuests, openGuestLink, removePlanGuest, revokeGuestLink} from './guests/guestLinkService';
import {inviteToPlan} from './creating/invitationService';
import {plansData} from './personalData';
import {getPlan, listPlans} from './readingService';
import {planReports} from './reportTarget';

export const plans: Feature = {
    handlers: {
        getPlanCandidates,
        createPlan,
        listPlans,
        getPlan,
        inviteToPlan,
        voteInPlan,
        suggestPlanPlace,
        removePlanPlace,
        closePlan,
        pickPlanWinner,
        cancelPlan,
        leavePlan,
        openGuestLink,
        revokeGuestLink,
        removePlanGuest,
    },
    pages: guestRoutes,
    jobs: [closeAtDeadline, forgetGuests],
    personalData: plansData,
    reportTargets: {plan: planReports},
};
