import {MAIL_TOPICS, type MailTopic} from '@sevenish/contract';
import {StyleSheet} from 'react-native';
import Notice from '../../components/Notice';
import OfflineBanner from '../../components/OfflineBanner';
import QueryState from '../../components/QueryState';
import Row, {type RowProps} from '../../components/Row';
import ScrollPage from '../../components/ScrollPage';
import SectionHeader from '../../components/SectionHeader';
import SkeletonRows from '../../components/SkeletonRows';
import SwitchRow from '../../components/SwitchRow';
import Text from '../../components/Text';
import type {ScreenOptions} from '../../definitions/Navigator';
import {useMailSettings} from '../../hooks/notifications/useMailSettings';
import {useAccountSettings} from '../../hooks/session/useAccountSettings';
import {GUTTER} from '../../styles/tokens';

export const options: ScreenOptions = {topBar: {title: 'E-mail'}};

const TOPIC_ROWS: Record<MailTopic, RowProps> = {
    invitations: {
        icon: 'email-open-outline',
        title: 'Invitations',
        subtitle: 'To plans and crews, and reminders to answer.',
    },
    outcomes: {
        icon: 'calendar-check-outline',
        title: 'Results and changes',
        subtitle: 'When a plan is decided, changed or cancelled.',
    },
    unread: {
        icon: 'message-outline',
        title: 'Messages and requests',
        subtitle: 'One summary, without the messages’ text. Muted chats are left out.',
    },
};

const styles = StyleSheet.create({
    note: {padding: GUTTER},
});

export default function Mail() {
    const {account, change: changeAccount} = useAccountSettings();
    const mail = useMailSettings();
    return (
        <>
            <OfflineBanner message="Reconnect to change these." />
            <QueryState query={mail} skeleton={<SkeletonRows count={3} />}>
                {settings => (
                    <ScrollPage>
                        {!account.notificationsOn && (
                            <Notice
                                message="Notifications are off, so nothing is e-mailed."
                                action={{title: 'Turn on', onPress: () => changeAccount({notificationsOn: true})}}
                            />
                        )}
                        {account.notificationsOn && settings.getsPushes && (
                            <Notice message="You get push notifications, so no e-mails are sent." />
                        )}
                        <SectionHeader title="While the app is closed" />
                        {MAIL_TOPICS.map(topic => (
                            <SwitchRow
                                key={topic}
                                {...TOPIC_ROWS[topic]}
                                value={settings[topic]}
                                onChange={on => mail.change({[topic]: on})}
                            />
                        ))}
                        <Row icon="at" title="Sent to" subtitle={account.email} />
                        <Text variant="secondary" style={styles.note}>
                            You can vote and answer from a plan’s e-mail, without the app. Nothing that you’ve already
                            seen is sent.
                        </Text>
                    </ScrollPage>
                )}
            </QueryState>
        </>
    );
}
