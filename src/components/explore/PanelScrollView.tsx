import {createContext, useContext, useEffect, useMemo, type Ref} from 'react';
import {ScrollView, type ScrollViewProps} from 'react-native';
import {Gesture, GestureDetector, type PanGesture} from 'react-native-gesture-handler';

interface Props extends ScrollViewProps {
    ref?: Ref<ScrollView>;
}

export const PanelContext = createContext<{listDrag?: PanGesture; onListAtTop?(atTop: boolean): void}>({});

/** Inside the panel, scrolls only on drags that the panel doesn't take. Elsewhere it is a plain ScrollView. */
export default function PanelScrollView({onScroll, ...props}: Props) {
    const {listDrag, onListAtTop} = useContext(PanelContext);
    const scrolling = useMemo(
        () => (listDrag ? Gesture.Native().requireExternalGestureToFail(listDrag) : Gesture.Native()),
        [listDrag],
    );
    useEffect(() => () => onListAtTop?.(true), [onListAtTop]);
    return (
        <GestureDetector gesture={scrolling} touchAction="pan-y">
            <ScrollView
                {...props}
                onScroll={event => {
                    onListAtTop?.(event.nativeEvent.contentOffset.y <= 0);
                    onScroll?.(event);
                }}
            />
        </GestureDetector>
    );
}
