import type {Plan} from '@sevenish/contract';
import {useMenu} from '../navigation/useMenu';
import {useNavigation} from '../navigation/useNavigation';
import {useReport} from '../reports/useReport';
import {usePlanActions} from './usePlanActions';

export function usePlanMenu(planId: string): (plan: Plan) => void {
    const showMenu = useMenu();
    const navigation = useNavigation();
    const report = useReport();
    const {removePlace, cancel, leave} = usePlanActions(planId);

    return ({title, state, isOrganiser, places}) => {
        const isOn = state !== 'cancelled';
        const removals = places
            .filter(({removable}) => removable)
            .map(place => ({title: place.name, value: () => removePlace(place)}));
        showMenu(title, [
            isOn && {
                title: isOrganiser ? 'People and guest link' : 'People in this plan',
                icon: 'account-multiple-outline',
                value: () => navigation.push('Plans/Voters', {planId}),
            },
            removals.length > 0 && {
                title: 'Remove a place',
                icon: 'minus-circle-outline',
                value: () => showMenu('Remove which place?', removals),
            },
            !isOrganiser && {title: 'Report this plan', icon: 'flag-outline', value: () => report('plan', planId)},
            isOn && !isOrganiser && {title: 'Leave this plan', icon: 'exit-to-app', destructive: true, value: leave},
            isOn &&
                isOrganiser && {
                    title: 'Cancel this plan',
                    icon: 'calendar-remove-outline',
                    destructive: true,
                    value: cancel,
                },
        ]);
    };
}
