import ListPage from '../../components/lists/ListPage';
import type {ScreenOptions} from '../../definitions/Navigator';
import type {ListsRoutes} from '../../definitions/routes/Lists';

export const options: ScreenOptions = {topBar: {title: 'List'}};

export default function Show({listId}: ListsRoutes['Lists/Show']) {
    return <ListPage listId={listId} />;
}
