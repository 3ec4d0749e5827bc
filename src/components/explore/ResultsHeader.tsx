import type {ReactNode} from 'react';
import {headline} from '../../entities/searchResults';
import type {Search} from '../../hooks/explore/useSearch';
import {themedStyles} from '../../hooks/theme/themedStyles';
import {GUTTER} from '../../styles/tokens';
import Text from '../Text';
import WithAside from '../WithAside';
import SortButton from './SortButton';

interface Props {
    search: Search;
    /** Replaces the count. */
    title?: string;
    /** Replaces the sort control. */
    action?: ReactNode;
}

const useStyles = themedStyles(colors => ({
    header: {paddingHorizontal: GUTTER, borderBottomWidth: 1, borderColor: colors.line},
    title: {marginVertical: 11},
}));

function titleOf({results, showsLast, scope, error}: Search): string {
    if (results) {
        return showsLast ? 'Your last results' : headline(results, scope);
    }
    return error ? 'Places' : 'Looking for places…';
}

export default function ResultsHeader({search, title = titleOf(search), action}: Props) {
    const styles = useStyles();
    const sorts = !search.showsLast && search.results?.places.length !== 0;
    return (
        <WithAside aside={action ?? (sorts && <SortButton search={search} />)} style={styles.header}>
            <Text role="heading" aria-live="polite" variant="rowTitle" numberOfLines={2} style={styles.title}>
                {title}
            </Text>
        </WithAside>
    );
}
