import {boxCenter, MAX_NAMED_CANDIDATES} from '@sevenish/contract';
import {union} from 'es-toolkit';
import {useEffect, useEffectEvent, useState} from 'react';
import {placesToOffer} from '../../entities/planCandidates';
import type {TimeChoice} from '../../entities/planTimes';
import {useAreaTime} from '../areas/useAreaTime';
import {useDefaultScope} from '../location/useDefaultScope';
import {usePosition} from '../location/useDistance';
import {useAccount} from '../session/useAccount';
import {useServices} from '../useServices';
import {useCandidates} from './useCandidates';
import {useMealTimes} from './useMealTimes';
import {useOnlyOffered} from './useOnlyOffered';

/** The places that a new plan offers, and its times on the first chosen one's clock, or until then on the area's. */
export function useOfferedPlaces(choices: TimeChoice[], chosenIds: string[], choose: (placeIds: string[]) => void) {
    const {foundPlaces} = useServices();
    const {homeAreaBBox} = useAccount();
    const home = usePosition() ?? (homeAreaBBox ? boxCenter(homeAreaBBox) : undefined);
    const areaZone = useAreaTime(useDefaultScope()?.box).zone.name;
    const [placeZone, setPlaceZone] = useState<string>();
    const [namedIds, setNamedIds] = useState(chosenIds);
    const when = useMealTimes(choices, placeZone ?? areaZone);
    const candidates = useCandidates(when.times, {restaurantIds: namedIds, withSaved: true});
    const {data, error, refetch, isPlaceholderData} = candidates;

    const first = data?.find(({id}) => id === chosenIds[0]);
    if (first && first.timeZone !== placeZone) {
        setPlaceZone(first.timeZone);
    }

    const onFound = useEffectEvent((placeIds: string[]) => {
        setNamedIds(ids => union(placeIds, ids).slice(0, MAX_NAMED_CANDIDATES));
        choose(placeIds);
    });
    useEffect(() => foundPlaces.receive(placeIds => onFound(placeIds)), [foundPlaces]);
    useOnlyOffered(isPlaceholderData ? undefined : data, chosenIds, choose);

    return {when, places: {data: data && placesToOffer(data, namedIds, chosenIds, home), error, refetch}};
}

export type OfferedPlaces = ReturnType<typeof useOfferedPlaces>['places'];
