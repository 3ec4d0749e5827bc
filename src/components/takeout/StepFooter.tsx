import {useEffect, type ReactNode} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {themedStyles} from '../../hooks/theme/themedStyles';
import {GUTTER} from '../../styles/tokens';
import Notice from '../Notice';

interface Props {
    failure?: string | null;
    children: ReactNode;
}

const useStyles = themedStyles(colors => ({
    footer: {gap: 8, paddingHorizontal: GUTTER, paddingTop: 12, borderTopWidth: 1, borderColor: colors.line},
}));

/** Keeps a step's button, and why it last failed, in view under a long page. */
export default function StepFooter({failure, children}: Props) {
    const styles = useStyles();
    const {bottom} = useSafeAreaInsets();
    useEffect(() => {
        if (failure) {
            AccessibilityInfo.announceForAccessibility(failure);
        }
    }, [failure]);
    return (
        <View style={[styles.footer, {paddingBottom: Math.max(bottom, GUTTER)}]}>
            {failure ? <Notice rounded tone="danger" icon="alert-circle-outline" message={failure} /> : null}
            {children}
        </View>
    );
}
