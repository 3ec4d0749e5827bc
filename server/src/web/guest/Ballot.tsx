import {
    describeMealHours,
    formatReasons,
    leaderOf,
    PLAN_LIMITS,
    REASON_LABELS,
    REASON_QUESTION,
    VOTE_LABELS,
    VOTE_REASONS,
    type BallotPlace,
} from '@sevenish/contract';
import type {ReactElement} from 'react';
import type {PartProps} from './partProps';
import {PlaceSummary} from './PlaceSummary';
import {Section} from './Section';
import {Segments} from './Segments';
import {TallyBar} from './TallyBar';

/** Tapping the chosen reason again sends none, which clears it. */
function Reasons({path, place: {id, name, myReason}}: {path: string; place: BallotPlace}): ReactElement {
    return (
        <form
            id={`why-${id}`}
            method="post"
            action={path}
            aria-label={`Why not ${name}?`}
            className="pills"
            data-sends="reason">
            <p className="details">{REASON_QUESTION}</p>
            <input type="hidden" name="restaurantId" value={id} />
            <input type="hidden" name="vote" value="no" />
            {VOTE_REASONS.map(reason => (
                <button
                    key={reason}
                    id={`${reason}-${id}`}
                    name={reason === myReason ? undefined : 'reason'}
                    value={reason}
                    aria-pressed={reason === myReason}>
                    {REASON_LABELS[reason]}
                </button>
            ))}
        </form>
    );
}

export function Ballot({path, plan, guest, takesNeeds, now}: PartProps): ReactElement {
    // Which place leads depends on needs, and a member's link shows nothing of those.
    const leader = guest?.byMail ? undefined : leaderOf(plan.places);
    return (
        <Section id="where" title="Where?">
            {plan.places.map(place => (
                <div key={place.id} id={place.id} className="row">
                    <PlaceSummary
                        place={place}
                        hours={describeMealHours(place, plan, now)}
                        leading={place === leader}
                    />
                    <TallyBar tally={place.tally} voterCount={plan.voterCount} />
                    <form id={`vote-${place.id}`} method="post" action={path} data-sends="vote">
                        <input type="hidden" name="restaurantId" value={place.id} />
                        <Segments
                            id={place.id}
                            name="vote"
                            label={`Your vote for ${place.name}`}
                            choices={VOTE_LABELS}
                            chosen={place.myVote}
                        />
                    </form>
                    {place.myVote === 'no' && takesNeeds && <Reasons path={path} place={place} />}
                    {formatReasons(place.reasonCounts) && (
                        <p className="details">{formatReasons(place.reasonCounts)}</p>
                    )}
                </div>
            ))}
            {!guest?.byMail && plan.places.length > 0 && plan.places.length < PLAN_LIMITS.places && (
                <a id="suggest" className="action" href={`${path}/suggest`}>
                    Suggest a place
                </a>
            )}
        </Section>
    );
}
