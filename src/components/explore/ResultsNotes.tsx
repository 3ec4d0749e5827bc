import {caveat, type SearchResults} from '../../entities/searchResults';
import {useLocationState} from '../../hooks/location/useLocationState';
import Notice from '../Notice';

interface Props {
    results: SearchResults | undefined;
    onLocate(): void;
}

const LOCATION_TROUBLE = {
    denied: {message: 'Location is off, so distances are hidden.', remedy: 'Turn on'},
    unavailable: {message: 'Your position couldn’t be found.', remedy: 'Try again'},
};

/** Whatever explains the list, before its first place. */
export default function ResultsNotes({results, onLocate}: Props) {
    const {status} = useLocationState();
    const trouble = (status === 'denied' || status === 'unavailable') && LOCATION_TROUBLE[status];
    const note = results && caveat(results);
    return (
        <>
            {note ? <Notice tone="neutral" icon="magnify" message={note} /> : null}
            {trouble && results && !results.search.q && (
                <Notice
                    tone="neutral"
                    icon="map-marker-off-outline"
                    message={trouble.message}
                    action={{title: trouble.remedy, onPress: onLocate}}
                />
            )}
        </>
    );
}
