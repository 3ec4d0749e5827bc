import type {Feature} from '../../feature';
import {removePlanPlace, suggestPlanPlace, voteInPlan} from './ballot';
import {getPlanCandidates} from './candidates';
import {closeAtDeadline} from './closing';
import {createPlan} from './creating';
import {cancelPlan, closePlan, leavePlan, pickPlanWinner} from './ending';
import {guestPages} from './guest/pages';
import {forgetGuests, openGuestLink, removePlanGuest, revokeGuestLink} from './guestLinks';
import {inviteToPlan} from './inviting';
import {plansData} from './personalData';
import {getPlan, listPlans} from './reading';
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
    pages: guestPages,
    jobs: [closeAtDeadline, forgetGuests],
    personalData: plansData,
    reportTargets: {plan: planReports},
};
