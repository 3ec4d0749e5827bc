import {countOf, firstNameOf, type Crew, type Person, type PlanSummary} from '@sevenish/contract';

const MOST_NAMED = 4;

/** The members whom the viewer would invite. */
export function crewmatesOf({members}: Crew, myId: string): Person[] {
    return members.filter(({id, blocked}) => id !== myId && !blocked);
}

/** "You, Mara and Jonah", "You, Mara, Jonah, Ana, Ben and 3 others". */
export function namesIn(crew: Crew, myId: string): string {
    const names = ['You', ...crewmatesOf(crew, myId).slice(0, MOST_NAMED).map(firstNameOf)];
    if (crew.memberCount > names.length) {
        names.push(countOf(crew.memberCount - names.length, 'other'));
    }
    return names.length > 1 ? `${names.slice(0, -1).join(', ')} and ${names.at(-1)}` : 'Only you';
}

/** The meal that a new plan is based on: the crew's last meal, or else its first coming one. */
export function usualMealOf(coming: PlanSummary[], past: PlanSummary[]): PlanSummary | undefined {
    const held = coming.filter(({state}) => state !== 'cancelled');
    // For some hours after it is over, a plan is still among the coming ones.
    return held.filter(({over}) => over).at(-1) ?? past[0] ?? held[0];
}

export function leavingWarning({isLeader, memberCount}: Crew): string {
    if (memberCount === 1) {
        return 'You’re the last one in it, so the crew, its chat and its list will be deleted. Your plans stay.';
    }
    return `You’ll lose its chat and its list, and keep the plans that you’re in.${isLeader ? ' Someone else will run it.' : ''}`;
}
