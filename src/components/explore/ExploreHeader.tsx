import {StyleSheet} from 'react-native';
import type {Search} from '../../hooks/explore/useSearch';
import type {Shortlist} from '../../hooks/explore/useShortlist';
import Button from '../Button';
import OfflineBanner from '../OfflineBanner';
import ResultsHeader from './ResultsHeader';

interface Props {
    search: Search;
    shortlist: Shortlist;
}

const styles = StyleSheet.create({
    cancel: {marginRight: -14},
});

export default function ExploreHeader({search, shortlist: {ids, cancel}}: Props) {
    return (
        <>
            <ResultsHeader
                search={search}
                title={ids && (ids.length > 0 ? `${ids.length} selected` : 'Choose places to vote on')}
                action={ids && <Button kind="plain" compact title="Cancel" onPress={cancel} style={styles.cancel} />}
            />
            {search.results && (
                <OfflineBanner
                    message={search.showsLast ? 'Reconnect to search or filter.' : 'These may be out of date.'}
                />
            )}
        </>
    );
}
