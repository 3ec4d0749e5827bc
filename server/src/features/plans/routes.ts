import type {Handlers} from '../../platform/http/endpoints';
import {getPlanCandidates} from './creating/candidateService';
import {createPlan} from './creating/creationService';
import {inviteToPlan} from './creating/invitationService';
import {updatePlan} from './editing/editService';
import {admitPlanGuest, openGuestLink, removePlanGuest, revokeGuestLink} from './guests/guestLinkService';
import {acceptPlanRequest, askToJoinPlan, declinePlanRequest, getPlanLink} from './guests/joinRequestService';
import {getAppliedNeeds, replaceAppliedNeeds} from './needs/appliedService';
import {setCrewNeeds} from './needs/crewNeedsService';
import {setPlanNeeds} from './needs/planNeedsService';
import {leavePlan, removePlanMember} from './people/leavingService';
import {nudgePlan} from './people/nudgeService';
import {setPlanRsvp} from './people/rsvpService';
import {getPlan, listPlans} from './readingService';
import {setPlanAvailability, voteInPlan} from './voting/answerService';
import {removePlanPlace, suggestPlanPlace} from './voting/ballotService';
import {cancelPlan, closePlan, pickPlanWinner} from './voting/outcomeService';

export const handlers: Partial<Handlers> = {
    getPlanCandidates,
    createPlan,
    listPlans,
    getPlan,
    updatePlan,
    inviteToPlan,
    removePlanMember,
    setPlanAvailability,
    setPlanRsvp,
    setPlanNeeds,
    setCrewNeeds,
    getAppliedNeeds,
    replaceAppliedNeeds,
    nudgePlan,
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
    admitPlanGuest,
    getPlanLink,
    askToJoinPlan,
    acceptPlanRequest,
    declinePlanRequest,
};
