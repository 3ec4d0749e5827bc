import type {Area} from '@sevenish/contract';
import {useState} from 'react';
import {scopeOf} from '../../entities/searchScope';
import {useCurrentArea} from '../areas/useCurrentArea';
import {useAccount} from '../session/useAccount';

export type AreaChoice = 'around' | 'home' | 'elsewhere';

/** Which area Happening shows. The choice lives in the screen's memory alone. */
export function useAreaChoice() {
    const {homeAreaConsent, homeAreaName, homeAreaBBox} = useAccount();
    const around = useCurrentArea();
    const [picked, setPicked] = useState<AreaChoice>();
    const [elsewhere, setElsewhere] = useState<Area>();

    const lost = around.status !== 'found' && around.status !== 'looking';
    const usual: AreaChoice = lost && homeAreaName ? 'home' : 'around';
    const choice = !picked || (picked === 'home' && !homeAreaConsent) ? usual : picked;
    const home = homeAreaName && homeAreaBBox ? {name: homeAreaName, bbox: homeAreaBBox} : undefined;
    const away = {around: undefined, home, elsewhere}[choice];

    return {
        choice,
        around,
        offersHome: homeAreaConsent,
        areaName: {around: around.area?.name, home: homeAreaName ?? undefined, elsewhere: elsewhere?.name}[choice],
        /** Undefined for Around me. */
        scope: away && scopeOf(away),
        visit: setElsewhere,

        /** Elsewhere asks for an area each time. */
        choose(next: AreaChoice) {
            setPicked(next);
            setElsewhere(undefined);
        },
    };
}
