import {countOf} from '@sevenish/contract';
import type {ListPlaces} from '../../hooks/lists/useListPlaces';
import type {ListView} from '../../hooks/lists/useListView';
import Notice from '../Notice';

interface Props {
    rows: ListPlaces;
    view: ListView;
}

/** Says what the rows or the pins leave out. */
export default function ListNotices({rows: {data, partial, unknownHours}, view: {filters, setHours}}: Props) {
    const hidesUnknown = filters.openNow && !filters.withUnknownHours && unknownHours > 0;
    return (
        <>
            {data && partial && (
                <Notice tone="neutral" message="Only this list’s newest places are available offline." />
            )}
            {hidesUnknown && (
                <Notice
                    tone="neutral"
                    message={`${countOf(unknownHours, 'place')} left out: hours unknown`}
                    action={{title: 'Show', onPress: () => setHours({openNow: true, withUnknownHours: true})}}
                />
            )}
        </>
    );
}
