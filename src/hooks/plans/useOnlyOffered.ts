import {useEffect, useEffectEvent} from 'react';

/** Unticks anything that has left the list, such as a former friend, since it has no row to untick. */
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
