import {noop} from 'es-toolkit';
import {useEffect, type ReactNode} from 'react';
import {AccessibilityInfo} from 'react-native';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import {useTopBar} from '../../hooks/navigation/useTopBar';
import Button from '../Button';
import EmptyState from '../EmptyState';
import ScrollPage from '../ScrollPage';

interface Props {
    title: string;
    /** What happens next. */
    message: string;
    /** A second button, above Done. */
    children?: ReactNode;
}

/** Replaces a modal's form after it is sent. */
export default function Receipt({title, message, children}: Props) {
    const navigation = useNavigation();
    // Renames Cancel to Close. The screen's frame handles the press.
    useTopBar({left: {id: 'close', label: 'Close', onPress: noop}});
    useEffect(() => {
        AccessibilityInfo.announceForAccessibility(title);
    }, [title]);
    return (
        <ScrollPage padded>
            <EmptyState icon="check" title={title} message={message} />
            {children}
            <Button title="Done" onPress={navigation.close} />
        </ScrollPage>
    );
}
