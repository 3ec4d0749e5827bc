import type {Locality} from '@sevenish/contract';
import {Keyboard} from 'react-native';
import {caveat, type SearchResults} from '../../entities/searchResults';
import {scopeOf} from '../../entities/searchScope';
import {wordsOnArrival} from '../../entities/searchTerms';
import type {Search} from '../../hooks/explore/useSearch';
import MenuRow from '../MenuRow';
import Notice from '../Notice';

interface Props {
    search: Search;
    results: SearchResults;
}

const ICONS = {
    area: 'city-variant-outline',
    neighbourhood: 'map-marker-radius-outline',
    street: 'road-variant',
} as const;

/** Above the results: areas and streets that match the words, and a note when the matches are inexact. */
export default function ResultsNotes({search: {words, scope, goTo}, results}: Props) {
    const note = caveat(results);
    const offers = results.goTo?.filter(({name}) => !(scope?.kind === 'street' && scope.name === name));

    function go(locality: Locality) {
        Keyboard.dismiss();
        // A street's box holds other streets too, so its name stays in the search.
        goTo(scopeOf(locality), {words: locality.kind === 'street' ? words : wordsOnArrival(words)});
    }

    return (
        <>
            {offers?.map(locality => (
                <MenuRow
                    key={[locality.name, locality.bbox].join()}
                    icon={ICONS[locality.kind]}
                    title={`Go to ${locality.name}`}
                    value={locality.areaName}
                    onPress={() => go(locality)}
                />
            ))}
            {note ? <Notice tone="neutral" icon="magnify" message={note} /> : null}
        </>
    );
}
