import {
    describeMealHours,
    explainResult,
    formatMealTime,
    formatReasons,
    PASSED_OVER_LABEL,
    PICKED_LABEL,
    rankByVotes,
} from '@sevenish/contract';
import type {ReactElement} from 'react';
import {mapLink} from '../../platform/html/mapLink';
import type {PartProps} from './partProps';
import {PlaceFacts, PlaceSummary} from './PlaceSummary';
import {Section} from './Section';
import {TallyBar} from './TallyBar';

function headingOf({state, over}: PartProps['plan']): string {
    if (state === 'open') {
        return 'The place is settled';
    }
    return over ? 'This plan is over' : 'It’s decided';
}

export function Winner({path, plan, now}: PartProps): ReactElement | undefined {
    const winner = plan.places.find(({id}) => id === plan.winnerId);
    const explanation = explainResult(plan);
    const hasTime = plan.state === 'decided';
    return (
        winner && (
            <section id="winner" className="winner" aria-labelledby="decided">
                <h2 id="decided">{headingOf(plan)}</h2>
                <h3>{winner.name}</h3>
                {hasTime && <p className="when">{formatMealTime(plan, now)}</p>}
                <PlaceFacts place={winner} hours={plan.over ? undefined : describeMealHours(winner, plan, now)} />
                {explanation && <p className="details">{explanation}</p>}
                <div className="buttons">
                    <a className="button" href={mapLink(winner)} rel="noreferrer" target="_blank">
                        Open the map
                    </a>
                    {hasTime && !plan.over && (
                        <a className="button quiet" href={`${path}/plan.ics`}>
                            Add to calendar
                        </a>
                    )}
                </div>
            </section>
        )
    );
}

export function FinalTally({plan}: PartProps): ReactElement {
    return (
        <Section id="tally" title={`The vote · ${plan.votedCount} of ${plan.voterCount} voted`}>
            {rankByVotes(plan.places).map(place => (
                <div key={place.id} className="row">
                    <PlaceSummary place={place} />
                    <TallyBar tally={place.tally} voterCount={plan.voterCount} />
                    {formatReasons(place.reasonCounts) && (
                        <p className="details">{formatReasons(place.reasonCounts)}</p>
                    )}
                    {place.id === plan.passedOverId && <p className="details">{PASSED_OVER_LABEL}</p>}
                    {plan.winnerPicked && place.id === plan.winnerId && <p className="details">{PICKED_LABEL}</p>}
                </div>
            ))}
        </Section>
    );
}
