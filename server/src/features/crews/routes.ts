import type {Handlers} from '../../platform/http/endpoints';
import {createCrew, renameCrew} from './crewService';
import {leaveCrew} from './leavingService';
import {addCrewMembers, removeCrewMember} from './memberService';
import {getCrew, listCrews} from './readingService';

export const handlers: Partial<Handlers> = {
    createCrew,
    listCrews,
    getCrew,
    renameCrew,
    addCrewMembers,
    removeCrewMember,
    leaveCrew,
};
