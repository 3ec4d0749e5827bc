import {useState} from 'react';
import {RefreshControl} from 'react-native';
import {useColors} from '../theme/useColors';

/** A `refreshControl` that spins for a pull only, and not for a reload in the background. */
export function usePullToRefresh(refresh: (() => Promise<unknown>) | undefined) {
    const colors = useColors();
    const [refreshing, setRefreshing] = useState(false);
    return (
        refresh && (
            <RefreshControl
                refreshing={refreshing}
                onRefresh={() => {
                    setRefreshing(true);
                    void refresh().finally(() => setRefreshing(false));
                }}
                tintColor={colors.brand}
                colors={[colors.brand]}
                progressBackgroundColor={colors.floating}
            />
        )
    );
}
