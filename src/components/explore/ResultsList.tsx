import {withTypedFilters, type PlaceCard} from '@sevenish/contract';
import {useCallback, useMemo, type ReactNode} from 'react';
import {Keyboard} from 'react-native';
import type {Search} from '../../hooks/explore/useSearch';
import {useServices} from '../../hooks/useServices';
import {isRefusal} from '../../services/api/errors';
import Notice from '../Notice';
import SectionState from '../SectionState';
import SkeletonRows from '../SkeletonRows';
import PlaceList, {type RowChoices} from './PlaceList';
import RecentSearches from './RecentSearches';
import ResultsFooter from './ResultsFooter';
import ResultsNotes from './ResultsNotes';

interface Props extends RowChoices {
    search: Search;
    /** Comes before the first place. */
    notice?: ReactNode;
    /** A recent search was chosen. */
    onSubmit?(): void;
    onAddPlace?(): void;
}

export default function ResultsList({search, notice, onPress, onSubmit, onAddPlace, ...rows}: Props) {
    const {words, editing, results, places, showsLast, error, refetch} = search;
    const {searches} = useServices();
    const current = showsLast ? undefined : results;
    const asked = current?.search;
    const wanted = useMemo(() => asked && withTypedFilters(asked).amenities, [asked]);
    const pastLimits = isRefusal(error, 'INVALID_INPUT') && error.fields?.q;

    const press = useCallback(
        (place: PlaceCard) => {
            searches.remember(asked?.q ?? '');
            onPress(place);
        },
        [searches, asked, onPress],
    );

    function searchAgain(recent: string) {
        Keyboard.dismiss();
        searches.remember(recent);
        search.refine({words: recent});
        onSubmit?.();
    }

    return (
        <PlaceList
            // Remounting starts each search at the top, and puts recycled rows back in reading order.
            key={places.length > 0 ? JSON.stringify(results?.search) : undefined}
            {...rows}
            places={places}
            then={asked?.openAtLocal !== undefined}
            wanted={wanted}
            onPress={press}
            ListHeaderComponent={
                <>
                    {editing && !words && <RecentSearches onSearch={searchAgain} />}
                    {current && <ResultsNotes search={search} results={current} />}
                    {notice}
                </>
            }
            ListEmptyComponent={
                pastLimits ? (
                    <Notice tone="danger" icon="alert-circle-outline" message={pastLimits} />
                ) : (
                    <SectionState
                        query={{data: results, error, refetch}}
                        skeleton={<SkeletonRows leading="thumbnail" />}>
                        {() => null}
                    </SectionState>
                )
            }
            footer={current && <ResultsFooter search={search} results={current} onAddPlace={onAddPlace} />}
        />
    );
}
