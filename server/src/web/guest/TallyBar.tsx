import {formatTally, type Tally} from '@sevenish/contract';
import type {ReactElement} from 'react';

/** Drawn with attributes, since the page allows no inline style. */
export function TallyBar({tally, voterCount}: {tally: Tally; voterCount: number}): ReactElement {
    const {yes, fine, no} = tally;
    return (
        <div className="tally">
            <svg viewBox={`0 0 ${voterCount} 1`} preserveAspectRatio="none" aria-hidden>
                <rect className="yes" width={yes} height={1} />
                <rect className="fine" x={yes} width={fine} height={1} />
                <rect className="no" x={yes + fine} width={no} height={1} />
            </svg>
            <span>{formatTally(tally)}</span>
        </div>
    );
}
