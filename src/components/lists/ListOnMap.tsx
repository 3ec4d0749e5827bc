import {keepPreviousData} from '@tanstack/react-query';
import type {ComponentType, ReactElement} from 'react';
import type {MapProps} from '../../definitions/Views';
import type {ListFilters} from '../../entities/listFilters';
import {useApiQuery} from '../../hooks/api/useApiQuery';
import {useOffline} from '../../hooks/connection/useOffline';
import type {ListPlaces} from '../../hooks/lists/useListPlaces';
import MapDataCredit from '../places/MapDataCredit';
import QueryState from '../QueryState';
import ScrollPage from '../ScrollPage';
import ListMap from './ListMap';

interface Props {
    Map: ComponentType<MapProps>;
    listId: string;
    filters: ListFilters;
    rows: ListPlaces;
    empty: ReactElement;
}

/** Uses the loaded rows as pins when they are complete, or when no more can be loaded. */
export default function ListOnMap({Map, listId, filters, rows, empty}: Props) {
    const needsPins = rows.hasMore || rows.partial;
    const all = useApiQuery(
        'getListPins',
        {id: listId, ...filters},
        {enabled: needsPins, placeholderData: keepPreviousData, meta: {persist: false}},
    );
    const offline = useOffline();
    const source = needsPins && (all.data || !offline) ? {...all, data: all.data?.pins} : rows;
    return (
        <QueryState query={source}>
            {pins =>
                pins.length === 0 ? (
                    <ScrollPage>{empty}</ScrollPage>
                ) : (
                    <>
                        <ListMap Map={Map} pins={pins} searchKey={filters.q ? `${pins.length} ${pins[0]!.id}` : ''} />
                        <MapDataCredit places={rows.data} />
                    </>
                )
            }
        </QueryState>
    );
}
