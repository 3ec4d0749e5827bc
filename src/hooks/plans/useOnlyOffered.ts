import {useEffect, useEffectEvent} from 'react';

/** Unticks whatever has left the list, such as someone who is no longer a friend, since no row is left to do it with. */
export function useOnlyOffered(
    offered: readonly {id: string}[] | undefined,
    chosenIds: string[],
    choose: (ids: string[]) => void,
): void {
    const keepOnly = useEffectEvent((options: readonly {id: string}[]) => {
        const kept = chosenIds.filter(chosenId => options.some(({id}) => id === chosenId));
        if (kept.length < chosenIds.length) {
            choose(kept);
        }
    });
    useEffect(() => {
        if (offered) {
            keepOnly(offered);
        }
    }, [offered]);
}
