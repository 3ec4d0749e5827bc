// eslint-disable-next-line no-restricted-imports -- This is the app's only Modal.
import {Overlay} from '@rneui/themed';
import {useEffect, useEffectEvent, type ReactNode} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import {useAimedPress} from '../hooks/gestures/useAimedPress';
import {useTrackedPopup} from '../hooks/navigation/useTrackedPopup';
import {themedStyles} from '../hooks/theme/themedStyles';

export interface PopupProps {
    visible: boolean;
    title: string;
    /** Called when the person dismisses the popup, or the app is about to show another screen. */
    onClose(): void;
    /** Called once the popup has left the screen, when another sheet, modal or system picker can open. */
    onClosed?(): void;
    style: StyleProp<ViewStyle>;
    children: ReactNode;
}

const useStyles = themedStyles(colors => ({
    backdrop: {backgroundColor: colors.scrim},
}));

/** A Modal unmounts its children once it has left the screen. Unlike `onDismiss`, that happens on Android too. */
function AfterClosing({run}: {run(): void}) {
    const runLatest = useEffectEvent(run);
    useEffect(() => () => runLatest(), []);
    return null;
}

/** The base of every sheet and dialog. Overlay makes room for the keyboard, which BottomSheet does not. */
export default function Popup({visible, title, onClose, onClosed, style, children}: PopupProps) {
    const styles = useStyles();
    const noteGone = useTrackedPopup(visible, onClose);
    // A tap outside closes the popup, unless it is the second half of the double tap that opened it.
    const {onPress, onPressIn} = useAimedPress({onPress: () => onClose()});
    const backdrop = {accessible: false, tabIndex: -1, onPress} as const;
    return (
        <Overlay
            isVisible={visible}
            aria-label={title}
            animationType="fade"
            statusBarTranslucent
            navigationBarTranslucent
            onBackdropPress={onClose}
            // Overlay hands this to its Pressable, though its type leaves the event out.
            onPressIn={onPressIn as () => void}
            pressableProps={backdrop}
            backdropStyle={styles.backdrop}
            overlayStyle={style}>
            {children}
            <AfterClosing
                run={() => {
                    noteGone();
                    onClosed?.();
                }}
            />
        </Overlay>
    );
}
