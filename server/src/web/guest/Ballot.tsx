import {describeMealHours, formatTally, leaderOf, PLAN_LIMITS, VOTE_LABELS, type Tally} from '@sevenish/contract';
import type {ReactElement} from 'react';
import type {PartProps} from './partProps';
import {PlaceSummary} from './PlaceSummary';
import {Section} from './Section';
import {Segments} from './Segments';

/** Drawn with attributes, since the page allows no inline style. */
function TallyBar({tally, voterCount}: {tally: Tally; voterCount: number}): ReactElement {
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

export function Ballot({path, plan, now}: PartProps): ReactElement {
    const leader = leaderOf(plan.places);
    return (
        <Section id="where" title="Where?">
            {plan.places.map(place => (
                <form key={place.id} id={place.id} method="post" action={path} className="row" data-sends="vote">
                    <PlaceSummary
                        place={place}
                        hours={describeMealHours(place, plan, now)}
                        leading={place === leader}
                    />
                    <TallyBar tally={place.tally} voterCount={plan.voterCount} />
                    <input type="hidden" name="restaurantId" value={place.id} />
                    <Segments
                        id={place.id}
                        name="vote"
                        label={`Your vote for ${place.name}`}
                        choices={VOTE_LABELS}
                        chosen={place.myVote}
                    />
                </form>
            ))}
            {plan.places.length > 0 && plan.places.length < PLAN_LIMITS.places && (
                <a id="suggest" className="action" href={`${path}/suggest`}>
                    Suggest a place
                </a>
            )}
        </Section>
    );
}
