import {SAVED_LIST_NAME} from '@sevenish/contract';
import ListPage from '../../components/lists/ListPage';
import type {ScreenOptions} from '../../definitions/Navigator';
import {useAccount} from '../../hooks/session/useAccount';

export const options: ScreenOptions = {topBar: {title: SAVED_LIST_NAME}};

export default function Saved() {
    return <ListPage listId={useAccount().id} />;
}
