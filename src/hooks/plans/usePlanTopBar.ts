import type {Plan} from '@sevenish/contract';
import {useTopBar} from '../navigation/useTopBar';
import {useGuests} from './useGuests';
import {usePlanMenu} from './usePlanMenu';

export function usePlanTopBar(planId: string, loaded: Plan | undefined): void {
    const showMenu = usePlanMenu(planId);
    const {shareLink} = useGuests(planId);

    function buttonsFor(plan: Plan) {
        const more = {id: 'more', label: 'More', icon: 'dots-horizontal', onPress: () => showMenu(plan)} as const;
        const link = {
            id: 'link',
            label: 'Share a guest link',
            icon: 'link-variant',
            onPress: () => shareLink(plan),
        } as const;
        if (!plan.isOrganiser) {
            return [more];
        }
        return plan.state === 'cancelled' ? [] : [more, link];
    }

    useTopBar({title: loaded?.title, right: loaded ? buttonsFor(loaded) : []});
}
