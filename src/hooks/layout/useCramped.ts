import {useWindowDimensions} from 'react-native';

const LEAST_WIDTH = 280;

/** Whether the screen is narrower than `leastWidth`, which grows with the text size. By default only large text is. */
export function useCramped(leastWidth = LEAST_WIDTH): boolean {
    const {width, fontScale} = useWindowDimensions();
    return width / fontScale < leastWidth;
}
