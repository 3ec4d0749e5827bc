import {formatTally, PICKED_LABEL, type Plan, type Point} from '@sevenish/contract';
import type {ReactElement} from 'react';
import {PlaceSummary} from './PlaceSummary';

interface Props {
    path: string;
    plan: Pick<Plan, 'places' | 'winnerId' | 'winnerPicked' | 'runnerUpId'>;
}

const mapLink = ({lat, lng}: Point) => `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lng}#map=17/${lat}/${lng}`;

export function Result({path, plan: {places, winnerId, winnerPicked, runnerUpId}}: Props): ReactElement {
    const [winner, runnerUp] = [winnerId, runnerUpId].map(placeId => places.find(({id}) => id === placeId));
    return (
        <>
            {winner && (
                <section className="winner" aria-labelledby="decided">
                    <h2 id="decided">It’s decided</h2>
                    <PlaceSummary place={winner} />
                    {winner.address && <p>{winner.address}</p>}
                    <p className="tally muted">{formatTally(winner.tally)}</p>
                    {winnerPicked && <p>{PICKED_LABEL}</p>}
                    <a className="button wide" href={mapLink(winner)} rel="noreferrer">
                        Open the map
                    </a>
                    <a className="button wide quiet" href={`${path}/plan.ics`}>
                        Add to calendar
                    </a>
                </section>
            )}
            {runnerUp && (
                <>
                    <h2 className="strip">Runner-up</h2>
                    <div className="place">
                        <PlaceSummary place={runnerUp} />
                        <p className="tally muted">{formatTally(runnerUp.tally)}</p>
                    </div>
                </>
            )}
        </>
    );
}
