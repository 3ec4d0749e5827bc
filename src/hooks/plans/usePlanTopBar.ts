import type {Plan} from '@sevenish/contract';
import {mayChange} from '../../entities/planWording';
import {useTopBar} from '../navigation/useTopBar';
import {useGuests} from './useGuests';
import {usePlanMenu} from './usePlanMenu';

export function usePlanTopBar(planId: string, loaded: Plan | undefined): void {
    const showMenu = usePlanMenu(planId, loaded?.conversationId);
    const {shareLink} = useGuests(planId);

    function buttonsFor(plan: Plan) {
        const more = {id: 'more', label: 'More', icon: 'dots-horizontal', onPress: () => showMenu(plan)} as const;
        const link = {
            id: 'link',
            label: 'Share a guest link',
            icon: 'link-variant',
            onPress: () => shareLink(plan),
        } as const;
        return mayChange(plan) ? [more, link] : [more];
    }

    useTopBar({title: loaded?.title, right: loaded ? buttonsFor(loaded) : []});
}
