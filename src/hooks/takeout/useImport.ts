import {useMutation} from '@tanstack/react-query';
import {xor} from 'es-toolkit';
import {useEffect, useRef, useState} from 'react';
import type {Finding, SavedEntry} from '../../entities/takeout';
import {invalidate} from '../../services/api/keys';
import {reloadSubjects} from '../../services/cache/liveQueries';
import type {Run} from '../../services/takeout/batches';
import {findMatches} from '../../services/takeout/findMatches';
import {saveFindings} from '../../services/takeout/saveFindings';
import {useServices} from '../useServices';

/** Finding, choosing and saving. Whatever is under way stops when the screen closes. */
export function useImport(listId?: string) {
    const {api, queries} = useServices();
    const [findings, setFindings] = useState<Finding[]>();
    const [progress, setProgress] = useState(0);
    const underWay = useRef<AbortController>(null);
    useEffect(() => () => underWay.current?.abort(), []);

    function startRun(): Run {
        underWay.current?.abort();
        underWay.current = new AbortController();
        setProgress(0);
        return {signal: underWay.current.signal, onProgress: setProgress};
    }

    const finding = useMutation({
        mutationFn: ({area, entries}: {area: string; entries: SavedEntry[]}) =>
            findMatches(api, area, entries, startRun()).then(setFindings),
    });
    const saving = useMutation({
        mutationFn: (chosen: Finding[]) => saveFindings(api, chosen, startRun(), listId),
        // A run that failed may have saved a part.
        onSettled() {
            void reloadSubjects(queries, 'lists');
            void invalidate(queries, 'getMyStats');
        },
    });

    function toggle(index: number, placeId: string) {
        setFindings(all =>
            all?.map((one, at) => (at === index ? {...one, chosenIds: xor(one.chosenIds, [placeId])} : one)),
        );
    }

    function startOver() {
        setFindings(undefined);
        saving.reset();
    }

    return {findings, progress, finding, saving, toggle, startOver};
}
