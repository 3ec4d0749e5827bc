import {countOf, endpoints, type ListSummary} from '@sevenish/contract';
import {isOwnNamed, isShared} from '../../entities/listWording';
import {csvNameOf} from '../../entities/takeout';
import {doneIfGone, useApiMutation} from '../api/useApiMutation';
import {useDownload} from '../api/useDownload';
import {useDialogs} from '../navigation/useDialogs';
import {useMenu} from '../navigation/useMenu';
import {useNavigation} from '../navigation/useNavigation';
import {useReport} from '../reports/useReport';
import {useAccount} from '../session/useAccount';

export function useListMenu(): (list: ListSummary) => void {
    const me = useAccount();
    const navigation = useNavigation();
    const showMenu = useMenu();
    const report = useReport();
    const {confirm} = useDialogs();
    const download = useDownload('You have exported many lists just now. Try again later.');
    const goes = {
        invalidates: ['listLists' as const, 'getListedPlaces' as const, 'getMyStats' as const],
        whenResendRefused: doneIfGone,
        onSuccess: navigation.close,
    };
    const deletion = useApiMutation('deleteList', goes);
    const leaving = useApiMutation('removeListMember', goes);

    async function remove(list: ListSummary) {
        const message = isShared(list)
            ? 'The places and notes that you added go for good. If friends added any, they keep the list with those.'
            : `The list, with its ${countOf(list.placeCount + list.nameCount, 'place')} and any notes, goes for good.`;
        if (await confirm({title: `Delete ${list.name}?`, message, confirmTitle: 'Delete', destructive: true})) {
            deletion.mutate({id: list.id});
        }
    }

    async function leave({id, name}: ListSummary) {
        const message = 'What you added stays in it. Only its owner can bring you back.';
        if (await confirm({title: `Leave ${name}?`, message, confirmTitle: 'Leave', destructive: true})) {
            leaving.mutate({id, userId: me.id});
        }
    }

    function exportAsCsv(list: ListSummary) {
        const {path, download: type} = endpoints.exportList;
        download.mutate({path: path.replace(':id', list.id), name: csvNameOf(list.name), type});
    }

    return list => {
        const listId = list.id;
        const isGuest = list.kind === 'named' && !list.mine;
        showMenu(list.name, [
            {title: 'Add places', icon: 'plus', value: () => navigation.push('Lists/AddPlaces', {listId})},
            list.kind === 'named' && {
                title: list.mine ? 'Share with friends' : 'People in this list',
                icon: 'account-multiple-outline',
                value: () => navigation.push('Lists/Members', {listId}),
            },
            isOwnNamed(list) && {
                title: 'Rename',
                icon: 'pencil-outline',
                value: () => navigation.openModal('Lists/Rename', {listId}),
            },
            {title: 'Export as CSV', icon: 'export-variant', value: () => exportAsCsv(list)},
            isGuest && {title: 'Report the list’s name', icon: 'flag-outline', value: () => report('list', listId)},
            isGuest && {title: 'Leave list', icon: 'exit-to-app', destructive: true, value: () => leave(list)},
            isOwnNamed(list) && {
                title: 'Delete list',
                icon: 'trash-can-outline',
                destructive: true,
                value: () => remove(list),
            },
        ]);
    };
}
