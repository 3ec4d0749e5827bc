import type {ListSummary} from '@sevenish/contract';
import {isOwnNamed} from '../../entities/listWording';
import type {Shortlist} from '../explore/useShortlist';
import {useNavigation} from '../navigation/useNavigation';
import {useTopBar} from '../navigation/useTopBar';
import {useListMenu} from './useListMenu';

/** A list's name and actions or, while places are being ticked, their count and the way out. */
export function useListTopBar(list: ListSummary | undefined, {ids, cancel}: Shortlist): void {
    const navigation = useNavigation();
    const showMenu = useListMenu();

    function actionsOf(shown: ListSummary) {
        const openSharing = () => navigation.push('Lists/Members', {listId: shown.id});
        const more = {
            id: 'more',
            label: 'List options',
            icon: 'dots-horizontal',
            onPress: () => showMenu(shown),
        } as const;
        const share = {
            id: 'share',
            label: 'Share this list',
            icon: 'account-plus-outline',
            onPress: openSharing,
        } as const;
        return isOwnNamed(shown) ? [more, share] : [more];
    }

    useTopBar(
        ids
            ? {
                  title: ids.length > 0 ? `${ids.length} selected` : 'Tick places',
                  right: [{id: 'cancel', label: 'Cancel', onPress: cancel}],
              }
            : {title: list?.name, right: list ? actionsOf(list) : []},
    );
}
