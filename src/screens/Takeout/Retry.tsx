import EmptyState from '../../components/EmptyState';
import QueryState from '../../components/QueryState';
import ImportSteps from '../../components/takeout/ImportSteps';
import type {ScreenOptions} from '../../definitions/Navigator';
import {useUnfoundNames} from '../../hooks/takeout/useUnfoundNames';

interface Props {
    listId: string;
}

export const options: ScreenOptions = {topBar: {title: 'Look again'}};

export default function Retry({listId}: Props) {
    return (
        <QueryState query={useUnfoundNames(listId)}>
            {takeout =>
                takeout.entries.length > 0 ? (
                    <ImportSteps takeout={takeout} listId={listId} />
                ) : (
                    <EmptyState
                        icon="check"
                        title="Nothing to look for"
                        message="Every name that you added to this list has been found."
                    />
                )
            }
        </QueryState>
    );
}
