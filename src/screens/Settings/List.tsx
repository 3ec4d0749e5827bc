import MenuRow from '../../components/MenuRow';
import OfflineBanner from '../../components/OfflineBanner';
import Row from '../../components/Row';
import ScrollPage from '../../components/ScrollPage';
import SectionHeader from '../../components/SectionHeader';
import HomeAreaRows from '../../components/settings/HomeAreaRows';
import KilometresRow from '../../components/settings/KilometresRow';
import LocationRows from '../../components/settings/LocationRows';
import NotificationRows from '../../components/settings/NotificationRows';
import type {ScreenOptions} from '../../definitions/Navigator';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import {useAccountSettings} from '../../hooks/session/useAccountSettings';
import {useExportData} from '../../hooks/session/useExportData';
import {useSignOut} from '../../hooks/session/useSignOut';

export const options: ScreenOptions = {topBar: {title: 'Settings'}};

export default function List() {
    const {push} = useNavigation();
    const {account, change} = useAccountSettings();
    const exportData = useExportData();
    const signOut = useSignOut();
    return (
        <>
            <OfflineBanner message="Reconnect to change your account." />
            <ScrollPage>
                <SectionHeader title="Location" />
                <LocationRows />
                <KilometresRow />
                <HomeAreaRows
                    consent={account.homeAreaConsent}
                    areaName={account.homeAreaName}
                    onConsent={homeAreaConsent => change({homeAreaConsent})}
                    onChoose={() => push('Settings/HomeArea')}
                />
                <SectionHeader title="Friends and messages" />
                <NotificationRows
                    notificationsOn={account.notificationsOn}
                    onChange={notificationsOn => change({notificationsOn})}
                />
                <MenuRow icon="cancel" title="Blocked people and venues" onPress={() => push('Settings/Blocked')} />
                <SectionHeader title="Your data" />
                <MenuRow
                    icon="tray-arrow-down"
                    title="Export my data"
                    subtitle="Download all your data in one file."
                    accessory={null}
                    busy={exportData.isPending}
                    onPress={exportData.mutate}
                />
                <MenuRow
                    icon="trash-can-outline"
                    title="Delete account"
                    onPress={() => push('Settings/DeleteAccount')}
                />
                <SectionHeader title="Account" />
                <Row icon="account-circle-outline" title={account.displayName} subtitle={account.email} />
                <MenuRow icon="information-outline" title="About Sevenish" onPress={() => push('Settings/About')} />
                <MenuRow icon="logout" title="Sign out" destructive accessory={null} onPress={signOut} />
            </ScrollPage>
        </>
    );
}
