import {boxCenter, MAX_NAMED_CANDIDATES} from '@sevenish/contract';
import {union} from 'es-toolkit';
import {useEffect, useEffectEvent, useState} from 'react';
import {placesToOffer, type Candidate} from '../../entities/planCandidates';
import type {TimeChoice} from '../../entities/planTimes';
import {useAreaTime} from '../areas/useAreaTime';
import {useDefaultScope} from '../location/useDefaultScope';
import {usePosition} from '../location/useDistance';
import {useAccount} from '../session/useAccount';
import {useGroupSuggestions} from '../suggestions/useGroupSuggestions';
import {useServices} from '../useServices';
import {useCandidates} from './useCandidates';
import {useMealTimes} from './useMealTimes';
import {useOnlyOffered} from './useOnlyOffered';

interface Choices {
    times: TimeChoice[];
    chosenIds: string[];
    /** The people to suggest places for, if any. */
    group: Parameters<typeof useGroupSuggestions>[0];
}

/** The places that a new plan offers. Its times use the first chosen place's zone, or until then the area's. */
export function useOfferedPlaces({times, chosenIds, group}: Choices, choose: (placeIds: string[]) => void) {
    const {foundPlaces} = useServices();
    const {homeAreaBBox} = useAccount();
    const home = usePosition() ?? (homeAreaBBox ? boxCenter(homeAreaBBox) : undefined);
    const bbox = useDefaultScope()?.box;
    const areaZone = useAreaTime(bbox).zone.name;
    const [placeZone, setPlaceZone] = useState<string>();
    const [startingId] = useState(chosenIds[0]);
    const [landmark, setLandmark] = useState<Candidate>();
    const [namedIds, setNamedIds] = useState(chosenIds);
    const when = useMealTimes(times, placeZone ?? areaZone);
    const suggestions = useGroupSuggestions(group, when.times[0]!, landmark);
    const suggestedIds = suggestions.data?.map(({id}) => id) ?? [];
    const listedIds = union(namedIds, suggestedIds);
    // A suggestion that is ticked stays when the next ones come.
    const restaurantIds = group ? union(listedIds, chosenIds).slice(-MAX_NAMED_CANDIDATES) : namedIds;
    const {data, error, refetch, isPlaceholderData} = useCandidates(when.times, {restaurantIds, withSaved: true, bbox});

    const first = data?.find(({id}) => id === chosenIds[0]);
    if (first && first.timeZone !== placeZone) {
        setPlaceZone(first.timeZone);
    }
    if (first && first.id === startingId && !landmark) {
        setLandmark(first);
    }

    const onFound = useEffectEvent((placeIds: string[]) => {
        setNamedIds(ids => union(placeIds, ids).slice(0, MAX_NAMED_CANDIDATES));
        choose(placeIds);
    });
    useEffect(() => foundPlaces.receive(placeIds => onFound(placeIds)), [foundPlaces]);
    useOnlyOffered(isPlaceholderData ? undefined : data, chosenIds, choose);

    const hasRows = data && !isPlaceholderData && suggestions.data;
    return {
        when,
        places: {data: data && placesToOffer(data, listedIds, chosenIds, home), error, refetch},
        suggestions: group && suggestions,
        /** The suggestions, best first, once each has its row. */
        suggestedIds: hasRows ? suggestedIds : undefined,
    };
}

type Offer = ReturnType<typeof useOfferedPlaces>;
export type OfferedPlaces = Offer['places'];
export type GroupSuggestions = NonNullable<Offer['suggestions']>;
