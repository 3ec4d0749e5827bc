import {onReadersClock, parseLink, type AppLink, type RecentNotice} from '@sevenish/contract';
import {compact} from 'es-toolkit';
import {View} from 'react-native';
import {dayOrTime} from '../../entities/chatWording';
import {targetOf} from '../../factories/linkTarget';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import {themedStyles} from '../../hooks/theme/themedStyles';
import {useMinute} from '../../hooks/time/useMinute';
import {useServices} from '../../hooks/useServices';
import type {IconName} from '../Icon';
import IconAvatar from '../people/IconAvatar';
import PersonRow from '../people/PersonRow';
import Text from '../Text';

interface Props {
    notice: RecentNotice;
}

const ICONS: Partial<Record<AppLink['kind'], IconName>> = {
    plan: 'silverware-fork-knife',
    crew: 'account-group-outline',
    people: 'account-outline',
    place: 'storefront-outline',
    list: 'format-list-bulleted',
};

const useStyles = themedStyles(colors => ({
    dot: {width: 10, height: 10, borderRadius: 5, backgroundColor: colors.brand},
}));

export default function NoticeRow({notice}: Props) {
    const styles = useStyles();
    const {settings} = useServices().platform;
    const navigation = useNavigation();
    const {title, link, seen} = notice;
    const body = onReadersClock(notice.body);
    const when = dayOrTime(notice.createdAt, useMinute());
    const kind = parseLink(link, settings.serverUrl)?.kind;

    // Pushed, so that Back returns to the list. A link to People closes this screen instead.
    function open() {
        const destination = targetOf(link, settings.serverUrl)?.destination;
        void (destination ? navigation.pushDestination(destination) : navigation.close());
    }

    return (
        <PersonRow
            avatar={<IconAvatar icon={(kind && ICONS[kind]) ?? 'bell-outline'} />}
            title={title}
            subtitle={body}
            subtitleLines={4}
            emphasized={!seen}
            label={compact([!seen && 'New', title, body, when]).join(', ')}
            aside={<Text variant="caption">{when}</Text>}
            marks={!seen && <View style={styles.dot} />}
            onPress={open}
        />
    );
}
