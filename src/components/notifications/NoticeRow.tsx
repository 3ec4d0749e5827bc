import {onReadersClock, parseLink, type AppLink, type RecentNotice} from '@sevenish/contract';
import {compact} from 'es-toolkit';
import {View} from 'react-native';
import {dayOrTime} from '../../entities/chatWording';
import {targetOf} from '../../factories/linkTarget';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import {themedStyles} from '../../hooks/theme/themedStyles';
import {useMinute} from '../../hooks/time/useMinute';
import {useServices} from '../../hooks/useServices';
import {GUTTER} from '../../styles/tokens';
import type {IconName} from '../Icon';
import IconAvatar from '../people/IconAvatar';
import Text from '../Text';
import Touchable from '../Touchable';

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
    row: {
        flexDirection: 'row',
        alignItems: 'flex-start',
        gap: 12,
        paddingHorizontal: GUTTER,
        paddingVertical: 10,
        borderBottomWidth: 1,
        borderColor: colors.line,
    },
    words: {flex: 1},
    dot: {alignSelf: 'center', width: 10, height: 10, borderRadius: 5, backgroundColor: colors.brand},
}));

export default function NoticeRow({notice}: Props) {
    const styles = useStyles();
    const {settings} = useServices().platform;
    const navigation = useNavigation();
    const {title, link, seen} = notice;
    const body = onReadersClock(notice.body);
    const when = dayOrTime(notice.createdAt, useMinute());
    const kind = parseLink(link, settings.serverUrl)?.kind;

    // Pushed, so that Back returns to the list. A link with no screen of its own is to People, which lies beneath.
    function open() {
        const destination = targetOf(link, settings.serverUrl)?.destination;
        void (destination ? navigation.pushDestination(destination) : navigation.close());
    }

    return (
        <Touchable
            aria-label={compact([!seen && 'New', title, body, when]).join(', ')}
            onPress={open}
            style={styles.row}>
            <IconAvatar icon={(kind && ICONS[kind]) ?? 'bell-outline'} />
            <View style={styles.words}>
                <Text variant="rowTitle" numberOfLines={2}>
                    {title}
                </Text>
                <Text variant={seen ? 'secondary' : 'secondaryBold'} color="text" numberOfLines={4}>
                    {body}
                </Text>
                <Text variant="secondary">{when}</Text>
            </View>
            {!seen && <View style={styles.dot} />}
        </Touchable>
    );
}
