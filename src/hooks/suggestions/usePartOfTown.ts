import {compact, uniqBy} from 'es-toolkit';
import {useState} from 'react';
import {partOfScope, partRound, type Landmark, type PartOfTown} from '../../entities/partOfTown';
import {useDefaultScope} from '../location/useDefaultScope';

/** Defaults to around the landmark, or else to where Explore would open. */
export function usePartOfTown(landmark?: Landmark) {
    const scope = useDefaultScope();
    const [picked, pick] = useState<PartOfTown>();
    const usual = compact([landmark && partRound(landmark), scope && partOfScope(scope)]);
    const chosen = picked ?? usual[0];
    return {chosen, offered: uniqBy(compact([...usual, picked]), ({title}) => title), pick};
}

export type PartOfTownChoice = ReturnType<typeof usePartOfTown>;
