import {useState} from 'react';
import {useCurrentArea} from '../areas/useCurrentArea';
import {useAccount} from '../session/useAccount';

export type AreaChoice = 'around' | 'home' | 'elsewhere';

/** Which area Happening shows. The choice lives in the screen's memory alone. */
export function useAreaChoice() {
    const {homeAreaConsent, homeAreaName} = useAccount();
    const around = useCurrentArea();
    const [picked, setPicked] = useState<AreaChoice>();
    const [elsewhere, setElsewhere] = useState<string>();

    const lost = around.status !== 'found' && around.status !== 'looking';
    const usual: AreaChoice = lost && homeAreaName ? 'home' : 'around';
    const choice = !picked || (picked === 'home' && !homeAreaConsent) ? usual : picked;

    return {
        choice,
        around,
        offersHome: homeAreaConsent,
        areaName: {around: around.area?.name, home: homeAreaName ?? undefined, elsewhere}[choice],
        visit: setElsewhere,

        /** Elsewhere asks for an area each time. */
        choose(next: AreaChoice) {
            setPicked(next);
            setElsewhere(undefined);
        },
    };
}
