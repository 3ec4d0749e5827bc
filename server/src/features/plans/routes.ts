import type {Handlers} from '../../platform/http/endpoints';
import {getPlanCandidates} from './creating/candidateService';
import {createPlan} from './creating/creationService';
import {inviteToPlan} from './creating/invitationService';
import {openGuestLink, removePlanGuest, revokeGuestLink} from './guests/guestLinkService';
import {leavePlan} from './leavingService';
import {getPlan, listPlans} from './readingService';
import {removePlanPlace, suggestPlanPlace, voteInPlan} from './voting/ballotService';
import {cancelPlan, closePlan, pickPlanWinner} from './voting/outcomeService';

export const handlers: Partial<Handlers> = {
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
};
