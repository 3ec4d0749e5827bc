import type {Box} from '@sevenish/contract';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import type {MapHandle} from '../../definitions/Views';
import {isSameView, sharesCenter} from '../../entities/mapFrames';
import type {Explore} from './useExplore';

export type FramedSearch = Pick<Explore, 'scope' | 'frame' | 'answer' | 'trips' | 'notePan'>;

/** Moves the map to each search. A map can't say who moved it, so a pan is any rest away from where ours ended. */
export function useMapFraming({scope, frame, answer, trips, notePan}: FramedSearch, initialBox: Box) {
    const map = useRef<MapHandle>(null);
    const [view, setView] = useState(initialBox);
    const lastMove = useRef<{frame: Box; endedAt?: Box}>({frame: initialBox});

    const showFrame = useEffectEvent(({undoingPan}: {undoingPan: boolean}) => {
        const {frame: previous, endedAt = view} = lastMove.current;
        const mustReturn = undoingPan && !(isSameView(view, endedAt) && sharesCenter(view, previous));
        if (!frame || (isSameView(frame, previous) && !mustReturn)) {
            return;
        }
        const isThere = frame === view;
        lastMove.current = {frame, endedAt: isThere ? view : undefined};
        notePan(undefined);
        if (!isThere) {
            map.current?.show(frame);
        }
    });

    const scopeBox = scope?.box.join();
    useEffect(() => showFrame({undoingPan: true}), [scopeBox, trips]);
    // A reload of the same search keeps this object, and so leaves the map alone.
    const answered = answer?.search;
    useEffect(() => answered && showFrame({undoingPan: false}), [answered]);

    function onSettle(box: Box) {
        const move = lastMove.current;
        move.endedAt ??= sharesCenter(box, move.frame) ? box : undefined;
        setView(box);
        notePan(move.endedAt && isSameView(box, move.endedAt) ? undefined : box);
    }

    return {map, view, onSettle};
}
