import type {Person} from '@sevenish/contract';
import {unionBy} from 'es-toolkit';
import {useMemo} from 'react';
import {crewmatesOf} from '../../entities/crews';
import {useWholeList} from '../api/useWholeList';
import {useFriends} from '../friends/useFriends';
import {useAccount} from '../session/useAccount';

/** Whom a plan can be sent to: its crew, if it has one, and then the person's other friends. */
export function useInvitable(crewId: string | undefined) {
    const myId = useAccount().id;
    const friends = useFriends();
    const crews = useWholeList('listCrews');
    const data = useMemo((): Person[] | undefined => {
        const crew = crews.data?.find(({id}) => id === crewId);
        return friends.data && unionBy(crew ? crewmatesOf(crew, myId) : [], friends.data, ({id}) => id);
    }, [friends.data, crews.data, crewId, myId]);
    return crewId && !crews.data ? {data: undefined, error: crews.error, refetch: crews.refetch} : {...friends, data};
}
