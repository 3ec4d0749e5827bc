import {useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';

export function useMeasuredHeight(guess: number) {
    const [height, setHeight] = useState(guess);
    // A hidden screen can report a height of zero.
    const measure = ({nativeEvent: {layout}}: LayoutChangeEvent) => setHeight(last => layout.height || last);
    return [height, measure] as const;
}
