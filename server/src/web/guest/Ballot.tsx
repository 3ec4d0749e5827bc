import {ALL_OPEN_LABEL, formatTally, leaderOf, VOTE_LABELS, VOTES, type BallotPlace} from '@sevenish/contract';
import type {ReactElement} from 'react';
import {PlaceSummary} from './PlaceSummary';

interface Props {
    path: string;
    places: BallotPlace[];
    guestName: string;
    hasVoted: boolean;
}

export function Ballot({path, places, guestName, hasVoted}: Props): ReactElement {
    const allOpen = places.every(({mealHours}) => mealHours === 'open');
    const leader = leaderOf(places);
    return (
        <>
            <h2 className="strip">{allOpen ? ALL_OPEN_LABEL : 'Places'}</h2>
            {places.map(place => (
                <form key={place.id} id={place.id} method="post" action={path} className="place">
                    <PlaceSummary place={place} withoutHours={allOpen} leading={place === leader} />
                    <input type="hidden" name="restaurantId" value={place.id} />
                    <div role="group" aria-label={`Your vote for ${place.name}`} className="votes">
                        {VOTES.map(vote => (
                            <button
                                key={vote}
                                id={`${vote}-${place.id}`}
                                name="vote"
                                value={vote}
                                aria-pressed={vote === place.myVote}>
                                {VOTE_LABELS[vote]}
                            </button>
                        ))}
                    </div>
                    <p className="tally muted">{formatTally(place.tally)}</p>
                </form>
            ))}
            <p className={hasVoted ? 'notice good' : 'muted'}>
                {hasVoted
                    ? `Thanks, ${guestName}. Your votes are in, and the result will show here.`
                    : `Answer for each place, ${guestName}. Every tap is saved, and everyone sees the counts.`}
            </p>
        </>
    );
}
