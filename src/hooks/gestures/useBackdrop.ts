import {useAimedPress} from './useAimedPress';

/** Props for an Overlay that a tap outside it closes, though not the double tap that opened it. */
export function useBackdrop(onClose: () => void) {
    const {onPress, onPressIn} = useAimedPress({onPress: () => onClose()});
    return {
        onBackdropPress: onClose,
        // Overlay hands this to its Pressable, though its type leaves the event out.
        onPressIn: onPressIn as () => void,
        pressableProps: {accessible: false, tabIndex: -1, onPress} as const,
    };
}
