import ListNameForm from '../../components/lists/ListNameForm';
import QueryState from '../../components/QueryState';
import type {ScreenOptions} from '../../definitions/Navigator';
import type {ListsRoutes} from '../../definitions/routes/Lists';
import {useApiMutation} from '../../hooks/api/useApiMutation';
import {useFreshQuery} from '../../hooks/forms/useFreshQuery';
import {useNavigation} from '../../hooks/navigation/useNavigation';

export const options: ScreenOptions = {topBar: {title: 'Rename list'}};

export default function Rename({listId: id}: ListsRoutes['Lists/Rename']) {
    const navigation = useNavigation();
    const list = useFreshQuery('getList', {id});
    const renaming = useApiMutation('renameList', {invalidates: ['getList', 'listLists']});
    const rename = ({name}: {name: string}) => renaming.mutateAsync({id, name}).then(navigation.close);
    return (
        <QueryState query={list}>
            {({name}) => <ListNameForm name={name} submitTitle="Save" onSubmit={rename} />}
        </QueryState>
    );
}
