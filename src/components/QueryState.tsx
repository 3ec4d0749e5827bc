import type {ReactNode} from 'react';
import {isWithdrawn} from '../services/api/errors';
import ErrorState from './ErrorState';
import SkeletonRows from './SkeletonRows';

interface Props<T> {
    query: {data: T | undefined; error: unknown; refetch(): unknown};
    skeleton?: ReactNode;
    children(data: T): ReactNode;
}

/** Keeps showing the last data after a failed reload, unless the server says that it is gone or forbidden. */
export default function QueryState<T>({query, skeleton = <SkeletonRows />, children}: Props<T>) {
    if (query.data !== undefined && !isWithdrawn(query.error)) {
        return children(query.data);
    }
    return query.error ? <ErrorState error={query.error} onRetry={() => query.refetch()} /> : skeleton;
}
