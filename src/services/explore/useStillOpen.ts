import {useMemo} from 'react';
import {withoutClosed, type Findings} from '../../entities/findings';
import {useMinute} from '../../utils/useMinute';

/** Takes a place off an Open now list in the minute that it closes. */
export function useStillOpen(findings: Findings | undefined): Findings | undefined {
    const now = useMinute();
    return useMemo(() => (findings?.search.openNow ? withoutClosed(findings, now) : findings), [findings, now]);
}
