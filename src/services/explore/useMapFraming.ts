import type {Box} from '@sevenish/contract';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import type {MapHandle} from '../../definitions/Views';
import {frameFor, isSameView, sharesCenter} from '../../entities/mapFrames';
import type {Explore} from './useExplore';

export type FramedSearch = Pick<Explore, 'scope' | 'answer' | 'trips' | 'notePan'>;

/** Moves the map to each search. A map can't say who moved it, so a pan is any rest away from where ours ended. */
export function useMapFraming({scope, answer, trips, notePan}: FramedSearch, initialBox: Box) {
    const map = useRef<MapHandle>(null);
    const [view, setView] = useState(initialBox);
    const lastMove = useRef<{frame: Box; endedAt?: Box}>({frame: initialBox});

    const showSearch = useEffectEvent(() => {
        if (!scope) {
            return;
        }
        const frame = frameFor(scope, answer);
        const {frame: previous, endedAt = view} = lastMove.current;
        notePan(undefined);
        if (isSameView(frame, previous) && isSameView(view, endedAt)) {
            return;
        }
        const isThere = frame === view;
        lastMove.current = {frame, endedAt: isThere ? view : undefined};
        if (!isThere) {
            map.current?.show(frame);
        }
    });

    const scopeBox = scope?.box.join();
    useEffect(() => showSearch(), [scopeBox, trips]);
    // A reload of the same search keeps this object, and so leaves the map alone.
    const answered = answer?.search;
    useEffect(() => answered && showSearch(), [answered]);

    function onSettle(box: Box) {
        const move = lastMove.current;
        move.endedAt ??= sharesCenter(box, move.frame) ? box : undefined;
        setView(box);
        notePan(move.endedAt && isSameView(box, move.endedAt) ? undefined : box);
    }

    return {map, view, onSettle};
}
