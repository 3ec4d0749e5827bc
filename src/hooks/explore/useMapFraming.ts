import type {Box} from '@sevenish/contract';
import {isEqual} from 'es-toolkit';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import type {MapHandle} from '../../definitions/Views';
import {fitsFrame, isSameView, sharesCenter} from '../../entities/mapFrames';
import type {Explore} from './useExplore';

export type FramedSearch = Pick<Explore, 'scope' | 'chosenScope' | 'frame' | 'answer' | 'trips' | 'notePan'>;

/** The app's last move of the map. */
interface Move {
    frame: Box;
    /** The view in which the move ended. */
    endedAt?: Box;
    /** Where the person has taken the map since. */
    pannedTo?: Box;
}

/** Moves the map to each search. The map can't say who moved it, so stopping anywhere else counts as a pan. */
export function useMapFraming({scope, chosenScope, frame, answer, trips, notePan}: FramedSearch, initialBox: Box) {
    const map = useRef<MapHandle>(null);
    const [view, setView] = useState(initialBox);
    const lastMove = useRef<Move>({frame: initialBox});

    const showFrame = useEffectEvent(({asked}: {asked: boolean}) => {
        const {frame: previous, endedAt, pannedTo} = lastMove.current;
        // A new position or a late answer must not undo the person's pan.
        if (!frame || (endedAt && pannedTo && !asked)) {
            return;
        }
        if (frame === pannedTo) {
            lastMove.current = {frame, endedAt: frame};
        } else if (!isEqual(frame, previous) || (asked && pannedTo)) {
            lastMove.current = {frame};
            notePan(undefined);
            map.current?.show(frame);
        }
    });

    useEffect(() => showFrame({asked: true}), [chosenScope, trips]);
    const scopeBox = scope?.box.join();
    useEffect(() => showFrame({asked: false}), [scopeBox]);
    // A reload of the same search keeps this object, and so leaves the map alone.
    const answered = answer?.search;
    useEffect(() => answered && showFrame({asked: false}), [answered]);

    function onSettle(box: Box) {
        const move = lastMove.current;
        // Android can rest once at a guessed zoom before it shows the frame.
        if (sharesCenter(box, move.frame) && (!move.endedAt || fitsFrame(box, move.frame))) {
            move.endedAt = box;
        }
        move.pannedTo = move.endedAt && isSameView(box, move.endedAt) ? undefined : box;
        setView(box);
        notePan(move.pannedTo);
    }

    return {map, view, onSettle};
}
