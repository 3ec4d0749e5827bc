import {Keyboard} from 'react-native';
import {curesFor, reasonFor, type Cure} from '../../entities/searchCures';
import type {SearchResults} from '../../entities/searchResults';
import type {Search} from '../../hooks/explore/useSearch';
import MenuRow from '../MenuRow';
import Notice from '../Notice';

interface Props {
    search: Search;
    results: SearchResults;
    onAddPlace?(): void;
}

const ICONS = {
    unknown: 'help-circle-outline',
    later: 'clock-outline',
    filters: 'filter-remove-outline',
    wider: 'map-search-outline',
} as const;

/** Explains empty or thin results, and offers ways to find more. */
export default function ResultsFooter({search, results, onAddPlace}: Props) {
    const reason = reasonFor(results, search);

    function apply(cure: Cure) {
        Keyboard.dismiss();
        return cure.kind === 'wider' ? search.goTo(cure.scope) : search.refine(cure.terms);
    }

    return (
        <>
            {reason ? <Notice tone="neutral" icon="information-outline" message={reason} /> : null}
            {curesFor(results, search).map(cure => (
                <MenuRow key={cure.title} icon={ICONS[cure.kind]} title={cure.title} onPress={() => apply(cure)} />
            ))}
            {onAddPlace && <MenuRow icon="map-marker-plus-outline" title="Add a missing place" onPress={onAddPlace} />}
        </>
    );
}
