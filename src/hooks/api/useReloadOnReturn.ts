import {useQueryClient, type QueryKey} from '@tanstack/react-query';
import {useOnAppear} from '../navigation/useScreenVisible';

/** A covered screen stays mounted, so react-query's own reload on mounting would come only once. */
export function useReloadOnReturn(queryKey: QueryKey): void {
    const queries = useQueryClient();
    useOnAppear(() => {
        void queries.refetchQueries({queryKey, exact: true, stale: true, type: 'active'}, {cancelRefetch: false});
    });
}
