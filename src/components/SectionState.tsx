import type {ReactNode} from 'react';
import {useOffline} from '../hooks/connection/useOffline';
import {messageOf, Unreachable} from '../services/api/errors';
import Button from './Button';
import Row from './Row';

interface Props<T> {
    query: {data: T | undefined; error: unknown; refetch(): unknown};
    skeleton: ReactNode;
    children(data: T): ReactNode;
}

const SENTENCE_WIDTH = 180;

/** `QueryState` for one part of a screen, where a failure takes a row and not the page. */
export default function SectionState<T>({query, skeleton, children}: Props<T>) {
    const offline = useOffline();
    if (query.data !== undefined) {
        return children(query.data);
    }
    const retry = <Button compact kind="tinted" title="Try again" onPress={() => query.refetch()} />;
    if (offline && query.error instanceof Unreachable) {
        return <Row icon="cloud-off-outline" title="Not available offline" aside={retry} room={SENTENCE_WIDTH} />;
    }
    return query.error ? (
        <Row title="This didn’t load" subtitle={messageOf(query.error)} aside={retry} room={SENTENCE_WIDTH} />
    ) : (
        skeleton
    );
}
