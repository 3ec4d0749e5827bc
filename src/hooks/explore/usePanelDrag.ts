import {useEffect, useMemo} from 'react';
import {Gesture} from 'react-native-gesture-handler';
import {clamp, useSharedValue, withSpring} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {stopAfterDrag, type PanelStop, type PanelTops} from '../../entities/panelStops';
import {SLOP} from '../gestures/useTap';

interface Options {
    tops: PanelTops;
    stop: PanelStop;
    onStop(stop: PanelStop): void;
    listAtTop: boolean;
}

const SPRING = {mass: 1, stiffness: 380, damping: 36, overshootClamping: true};

/** The panel's position and drag gestures, all on the UI thread. React gets only the final stop. */
export function usePanelDrag({tops, stop, onStop, listAtTop}: Options) {
    const restingTop = tops[stop];
    const top = useSharedValue(restingTop);
    const grabbedAt = useSharedValue(0);
    useEffect(() => top.set(withSpring(restingTop, SPRING)), [top, restingTop]);

    const drags = useMemo(() => {
        const drag = () =>
            Gesture.Pan()
                .failOffsetX([-2 * SLOP, 2 * SLOP])
                .onStart(() => {
                    grabbedAt.set(top.get());
                })
                .onUpdate(({translationY}) => {
                    top.set(clamp(grabbedAt.get() + translationY, tops.high, tops.low));
                })
                .onEnd(({velocityY}) => {
                    const next = stopAfterDrag(tops, top.get(), velocityY);
                    top.set(withSpring(tops[next], {...SPRING, velocity: velocityY}));
                    scheduleOnRN(onStop, next);
                });
        const eitherWay = () => drag().activeOffsetY([-SLOP, SLOP]);
        // A raised panel leaves its list to scroll, except for a pull down from the first row.
        const downFromTop = () => drag().activeOffsetY(SLOP).failOffsetY(-SLOP).enabled(listAtTop);
        return {
            headerDrag: eitherWay().withTestId('panel-drag'),
            listDrag: stop === 'high' ? downFromTop() : eitherWay(),
        };
    }, [top, grabbedAt, tops, stop, onStop, listAtTop]);

    return {top, ...drags};
}
