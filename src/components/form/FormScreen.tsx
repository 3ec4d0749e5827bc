import {useEffect, useRef, type ReactNode} from 'react';
import {AccessibilityInfo, StyleSheet, View, type ScrollView} from 'react-native';
import type {Submission} from '../../hooks/forms/useSchemaForm';
import {useDiscardGuard} from '../../hooks/navigation/useDiscardGuard';
import Button from '../Button';
import Notice from '../Notice';
import OfflineBanner from '../OfflineBanner';
import ScrollPage from '../ScrollPage';
import Text from '../Text';

interface Props {
    form: Submission;
    submitTitle: string;
    /** Disables the submit button. */
    disabled?: boolean;
    /** For a form that works offline. */
    offlineMessage?: string;
    children: ReactNode;
}

const REMINDER = 'Check the fields marked above.';

const styles = StyleSheet.create({
    footer: {gap: 12, marginTop: 4},
    reminder: {textAlign: 'center'},
});

/** The fields, any failure, and the submit button. Cancel asks for confirmation once anything has changed. */
export default function FormScreen({
    form,
    submitTitle,
    disabled,
    offlineMessage = 'Reconnect to send this.',
    children,
}: Props) {
    const page = useRef<ScrollView>(null);
    useDiscardGuard(form.dirty);

    // On a phone, a screen reader doesn't read out an alert that appears.
    const trouble = form.failure || (form.invalid && REMINDER);
    useEffect(() => {
        if (trouble) {
            AccessibilityInfo.announceForAccessibility(trouble);
        }
    }, [trouble]);

    return (
        <>
            <OfflineBanner message={offlineMessage} />
            <ScrollPage ref={page} padded>
                {children}
                <View style={styles.footer}>
                    {form.failure ? (
                        // Scroll down, since on a long form the notice would push the button out of view.
                        <View onLayout={() => page.current?.scrollToEnd()}>
                            <Notice rounded tone="danger" icon="alert-circle-outline" message={form.failure} />
                        </View>
                    ) : null}
                    <Button title={submitTitle} busy={form.submitting} disabled={disabled} onPress={form.submit} />
                    {form.invalid && (
                        // The field itself may have scrolled out of view.
                        <Text variant="secondary" style={styles.reminder}>
                            {REMINDER}
                        </Text>
                    )}
                </View>
            </ScrollPage>
        </>
    );
}
