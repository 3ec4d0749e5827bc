import type {BallotPlace, Plan} from '@sevenish/contract';
import {useEffect, useState} from 'react';
import {useServices} from '../useServices';

const TIME_FOR_A_REASON_MS = 10_000;

/** The place to which the person said No just before the voting closed, so that they had no time to say why. */
export function useClosingNo({id, state, over, places}: Plan): BallotPlace | undefined {
    const {store} = useServices().answers;
    const [justVotedId, setJustVotedId] = useState<string>();
    useEffect(() => {
        if (state !== 'open') {
            return undefined;
        }
        let timer: ReturnType<typeof setTimeout> | undefined;
        const unsubscribe = store.subscribe(({items}) => {
            const answer = items.filter(({planId}) => planId === id).at(-1)?.answer;
            if (answer?.kind === 'vote') {
                setJustVotedId(answer.reason ? undefined : answer.restaurantId);
                clearTimeout(timer);
                timer = setTimeout(() => setJustVotedId(undefined), TIME_FOR_A_REASON_MS);
            }
        });
        return () => {
            unsubscribe();
            clearTimeout(timer);
        };
    }, [store, id, state]);
    const hasClosed = (state === 'decided' || state === 'undecided') && !over;
    return places.find(place => hasClosed && place.id === justVotedId && place.myVote === 'no');
}
