import type {Plan} from '@sevenish/contract';
import {mayChange, toBeNudged} from '../../entities/planWording';
import {useGroupMenu} from '../chat/useGroupMenu';
import {useMenu} from '../navigation/useMenu';
import {useNavigation} from '../navigation/useNavigation';
import {useReport} from '../reports/useReport';
import {usePlanActions} from './usePlanActions';
import {usePlanAgain} from './usePlanAgain';

export function usePlanMenu(planId: string, conversationId: string | undefined): (plan: Plan) => void {
    const showMenu = useMenu();
    const navigation = useNavigation();
    const report = useReport();
    const chatActions = useGroupMenu(conversationId);
    const {removePlace, nudge, cancel, leave} = usePlanActions(planId);
    const {repeat, makeCrew} = usePlanAgain();

    return plan => {
        const {title, state, isOrganiser, places, crew} = plan;
        const removals = places
            .filter(({removable}) => removable)
            .map(place => ({title: place.name, value: () => removePlace(place)}));
        const showPlaces = () => navigation.push('Plans/Places', {planId});
        const hasTally = state === 'decided' && plan.votedCount > 0;
        showMenu(title, [
            mayChange(plan) && {
                title: 'Change the time or details',
                icon: 'pencil-outline',
                value: () => navigation.openModal('Plans/Edit', {planId}),
            },
            mayChange(plan) && plan.winnerId
                ? {title: 'Change the place', icon: 'swap-horizontal', value: showPlaces}
                : hasTally && {title: 'See the votes', icon: 'vote-outline', value: showPlaces},
            state !== 'cancelled' && {
                title: isOrganiser ? 'People and guest link' : 'People in this plan',
                icon: 'account-multiple-outline',
                value: () => navigation.push('Plans/Voters', {planId}),
            },
            mayChange(plan) && {
                title: 'Show the guest QR code',
                icon: 'qrcode',
                value: () => navigation.openViewer('Share/GuestCode', {planId}),
            },
            // An open vote has its own Nudge button.
            plan.canNudge &&
                state !== 'open' && {
                    title: `Nudge ${toBeNudged(plan)}`,
                    icon: 'bell-ring-outline',
                    value: () => nudge(plan),
                },
            removals.length > 0 && {
                title: 'Remove a place',
                icon: 'minus-circle-outline',
                value: () => showMenu('Remove which place?', removals),
            },
            (plan.over || state === 'cancelled') && {title: 'Plan again', icon: 'repeat', value: () => repeat(plan)},
            crew
                ? {
                      title: `Go to ${crew.name}`,
                      icon: 'account-group-outline',
                      value: () => navigation.showInTab('People', {route: 'Crews/Show', params: {crewId: crew.id}}),
                  }
                : plan.members.length > 1 && {
                      title: 'Make a crew of these people',
                      icon: 'account-group-outline',
                      value: () => makeCrew(plan),
                  },
            ...chatActions,
            !isOrganiser && {title: 'Report this plan', icon: 'flag-outline', value: () => report('plan', planId)},
            mayChange(plan)
                ? {title: 'Cancel this plan', icon: 'calendar-remove-outline', destructive: true, value: cancel}
                : {title: 'Leave this plan', icon: 'exit-to-app', destructive: true, value: () => leave(plan)},
        ]);
    };
}
