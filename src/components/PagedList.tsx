import {FlashList, type FlashListProps, type FlashListRef} from '@shopify/flash-list';
import type {ReactElement, ReactNode, Ref} from 'react';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {PagedQuery} from '../hooks/api/usePagedQuery';
import {usePullToRefresh} from '../hooks/gestures/usePullToRefresh';
import {messageOf} from '../services/api/errors';
import Notice from './Notice';
import QueryState from './QueryState';
import SkeletonRows from './SkeletonRows';

interface Props<T> extends Omit<FlashListProps<T>, 'data' | 'ListEmptyComponent' | 'ListFooterComponent'> {
    query: PagedQuery<T>;
    empty: ReactElement;
    skeleton?: ReactNode;
    /** Shown after the last page. */
    footer?: ReactElement;
    ref?: Ref<FlashListRef<T>>;
}

// By default FlashList keeps its scroll position, which hides a row added at the top.
const FOLLOW_TOP = {disabled: true};

const styles = StyleSheet.create({
    empty: {flexGrow: 1},
});

export default function PagedList<T>({query, empty, skeleton, footer, ...list}: Props<T>) {
    const {bottom} = useSafeAreaInsets();
    const refreshControl = usePullToRefresh(query.refetch);
    const nextPage = query.moreFailed ? (
        <Notice
            tone="neutral"
            message={messageOf(query.error)}
            action={{title: 'Try again', onPress: query.loadMore}}
        />
    ) : (
        <SkeletonRows count={1} />
    );
    return (
        <QueryState query={query} skeleton={skeleton}>
            {items => (
                <FlashList
                    data={items}
                    refreshControl={refreshControl}
                    onEndReached={query.moreFailed ? undefined : query.loadMore}
                    onEndReachedThreshold={1}
                    keyboardShouldPersistTaps="handled"
                    maintainVisibleContentPosition={FOLLOW_TOP}
                    contentContainerStyle={[items.length === 0 && styles.empty, {paddingBottom: bottom}]}
                    ListEmptyComponent={empty}
                    ListFooterComponent={query.hasMore ? nextPage : footer}
                    {...list}
                />
            )}
        </QueryState>
    );
}
