import {MAIL_TOPICS, type MailSettings} from '@sevenish/contract';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import {useMailSettings} from '../../hooks/notifications/useMailSettings';
import {useServices} from '../../hooks/useServices';
import MenuRow from '../MenuRow';
import SwitchRow from '../SwitchRow';

interface Props {
    notificationsOn: boolean;
    onChange(notificationsOn: boolean): void;
}

/** A push needs a gateway in this build and a relay on the server. */
function describeAlerts(hasGateway: boolean, mail: MailSettings | undefined): string {
    if (!hasGateway || mail?.getsPushes === false) {
        return 'Alerts only while the app is open.';
    }
    return mail ? 'Alerts even while the app is closed.' : 'Alerts while the app is open.';
}

function summarise(mail: MailSettings): string {
    const chosen = MAIL_TOPICS.filter(topic => mail[topic]).length;
    if (chosen === 0) {
        return 'Off';
    }
    if (mail.getsPushes) {
        return 'Not needed';
    }
    return chosen === MAIL_TOPICS.length ? 'On' : 'Some';
}

export default function NotificationRows({notificationsOn, onChange}: Props) {
    const hasGateway = Boolean(useServices().platform.push);
    const {push} = useNavigation();
    const mail = useMailSettings().data;
    return (
        <>
            <SwitchRow
                icon="bell-outline"
                title="Notifications"
                subtitle={describeAlerts(hasGateway, mail)}
                value={notificationsOn}
                onChange={onChange}
            />
            <MenuRow
                icon="email-outline"
                title="E-mail me what I miss"
                value={notificationsOn ? mail && summarise(mail) : 'Off'}
                onPress={() => push('Settings/Mail')}
            />
        </>
    );
}
