import type {PlaceCard} from '@sevenish/contract';
import {useRef} from 'react';
import ListNameForm from '../../components/lists/ListNameForm';
import type {ScreenOptions} from '../../definitions/Navigator';
import type {ListsRoutes} from '../../definitions/routes/Lists';
import {useApiMutation} from '../../hooks/api/useApiMutation';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import {cardKey} from '../../hooks/places/usePlace';
import {useServices} from '../../hooks/useServices';
import {newId} from '../../utils/newId';

export const options: ScreenOptions = {topBar: {title: 'New list'}};

export default function New({placeId}: ListsRoutes['Lists/New']) {
    const {api, lists, queries} = useServices();
    const navigation = useNavigation();
    const creation = useApiMutation('createList', {invalidates: ['listLists']});
    const renaming = useApiMutation('renameList', {invalidates: ['listLists']});
    const clientId = useRef<string>(undefined);

    async function create({name}: {name: string}) {
        const isResend = clientId.current !== undefined;
        clientId.current ??= newId();
        const {id} = await creation.mutateAsync({name, clientId: clientId.current});
        // An earlier try may have made the list under another name, and lost its reply.
        if (isResend) {
            await renaming.mutateAsync({id, name});
        }
        if (!placeId) {
            return navigation.showInTab('You', {route: 'Lists/Show', params: {listId: id}});
        }
        const place =
            queries.getQueryData<PlaceCard>(cardKey(placeId)) ?? (await api.call('getRestaurant', {id: placeId}));
        lists.change(id, place, {kind: 'add'});
        return navigation.close();
    }

    return <ListNameForm hint="A list is private until you share it." submitTitle="Create list" onSubmit={create} />;
}
