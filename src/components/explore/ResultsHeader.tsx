import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {headline} from '../../entities/searchResults';
import type {Search} from '../../hooks/explore/useSearch';
import {GUTTER, TOUCH_TARGET} from '../../styles/tokens';
import Text from '../Text';
import WithAside from '../WithAside';
import SortButton from './SortButton';

interface Props {
    search: Search;
    /** In place of the count. */
    title?: string;
    /** In place of the choice of order. */
    action?: ReactNode;
}

const styles = StyleSheet.create({
    header: {minHeight: TOUCH_TARGET, alignContent: 'center', paddingHorizontal: GUTTER},
});

function titleOf({results, showsLast, scope, error}: Search): string {
    if (results) {
        return showsLast ? 'Your last results' : headline(results, scope);
    }
    return error ? 'Places' : 'Looking for places…';
}

export default function ResultsHeader({search, title = titleOf(search), action}: Props) {
    return (
        <WithAside aside={action ?? (!search.showsLast && <SortButton search={search} />)} style={styles.header}>
            <Text role="heading" aria-live="polite" variant="rowTitle" numberOfLines={2}>
                {title}
            </Text>
        </WithAside>
    );
}
