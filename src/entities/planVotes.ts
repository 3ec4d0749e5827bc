import type {BallotPlace, CastVote, Plan, Vote} from '@sevenish/contract';

function withMyVote(place: BallotPlace, vote: Vote): BallotPlace {
    const tally = {...place.tally};
    if (place.myVote) {
        tally[place.myVote]--;
    }
    tally[vote]++;
    return {...place, tally, myVote: vote};
}

/** The ballot with this vote of the viewer's counted. Counting it again changes nothing. */
export function withVote(plan: Plan, {restaurantId, vote}: CastVote): Plan {
    return {...plan, places: plan.places.map(place => (place.id === restaurantId ? withMyVote(place, vote) : place))};
}
