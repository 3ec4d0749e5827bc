import {useWindowDimensions} from 'react-native';

const LEAST_WIDTH = 280;

/** Whether the screen is narrower than `leastWidth` times the text scale. By default, true only with large text. */
export function useCramped(leastWidth = LEAST_WIDTH): boolean {
    const {width, fontScale} = useWindowDimensions();
    return width / fontScale < leastWidth;
}
