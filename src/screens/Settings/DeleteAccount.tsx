import {DELETION_DAYS} from '@sevenish/contract';
import {useMutation} from '@tanstack/react-query';
import {StyleSheet, View} from 'react-native';
import Button from '../../components/Button';
import FactList, {type Fact} from '../../components/FactList';
import OfflineBanner from '../../components/OfflineBanner';
import PageIntro from '../../components/PageIntro';
import ScrollPage from '../../components/ScrollPage';
import type {ScreenOptions} from '../../definitions/Navigator';
import {useDialogs} from '../../hooks/navigation/useDialogs';
import {useExportData} from '../../hooks/session/useExportData';
import {useServices} from '../../hooks/useServices';

export const options: ScreenOptions = {topBar: {title: 'Delete account'}, hidesTabs: true};

const FACTS: Fact[] = [
    {
        icon: 'eye-off-outline',
        title: 'At once',
        detail: 'You’re signed out on every phone, and your ratings, photos and messages are hidden.',
    },
    {
        icon: 'trash-can-outline',
        title: `Within ${DELETION_DAYS} days`,
        detail: 'Everything in your account is erased.',
    },
    {
        icon: 'storefront-outline',
        title: 'What stays',
        detail: 'Places that you added stay, without your name. Places that you own become unclaimed.',
    },
];

const styles = StyleSheet.create({
    buttons: {gap: 8},
});

export default function DeleteAccount() {
    const {session, notices} = useServices();
    const {confirm} = useDialogs();
    const exportData = useExportData();
    const deletion = useMutation({mutationFn: session.deleteAccount, onError: notices.toastError});

    async function askThenDelete() {
        const confirmed = await confirm({
            title: 'Delete your account?',
            message: 'This can’t be undone.',
            confirmTitle: 'Delete for good',
            destructive: true,
        });
        if (confirmed) {
            deletion.mutate();
        }
    }

    return (
        <>
            <OfflineBanner message="Reconnect to delete your account." />
            <ScrollPage padded>
                <PageIntro title="Before you go" message="Deleting your account is permanent." />
                <FactList facts={FACTS} />
                <View style={styles.buttons}>
                    <Button
                        kind="tinted"
                        title="Export my data first"
                        busy={exportData.isPending}
                        onPress={exportData.mutate}
                    />
                    <Button kind="danger" title="Delete my account" busy={deletion.isPending} onPress={askThenDelete} />
                </View>
            </ScrollPage>
        </>
    );
}
