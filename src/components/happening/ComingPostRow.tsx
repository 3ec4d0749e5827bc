import type {PlaceCard, Post} from '@sevenish/contract';
import {View} from 'react-native';
import {formatDate} from '../../entities/happeningDays';
import {postSchedule} from '../../entities/postWording';
import {themedStyles} from '../../hooks/theme/themedStyles';
import {RADIUS} from '../../styles/tokens';
import Text from '../Text';
import ItemFrame from './ItemFrame';
import ItemWords from './ItemWords';

interface Props {
    post: Post;
    place: PlaceCard;
}

const useStyles = themedStyles(colors => ({
    summary: {flexDirection: 'row', alignItems: 'flex-start', gap: 12},
    date: {minWidth: 46, alignItems: 'center', padding: 4, borderRadius: RADIUS, backgroundColor: colors.raised},
}));

export default function ComingPostRow({post, place}: Props) {
    const styles = useStyles();
    return (
        <ItemFrame item={post} place={place} optionsTop={12}>
            <View accessible style={styles.summary}>
                <View style={styles.date}>
                    <Text variant="caption">{formatDate(post.date, 'LLL')}</Text>
                    <Text variant="rowTitle">{formatDate(post.date, 'd')}</Text>
                </View>
                <ItemWords kind={post.kind} title={post.title} when={postSchedule(post)} />
            </View>
        </ItemFrame>
    );
}
