import type {Photo} from '@sevenish/contract';
import {View} from 'react-native';
import {formatDayShared, REVIEW_MARKS} from '../../entities/contributionWording';
import {themedStyles} from '../../hooks/theme/themedStyles';
import {GUTTER} from '../../styles/tokens';
import PhotoFrame from '../photos/PhotoFrame';
import PhotoImage from '../photos/PhotoImage';
import StatusLabel from '../StatusLabel';
import Text from '../Text';
import Touchable from '../Touchable';

interface Props {
    photo: Photo;
    onPress(): void;
}

const useStyles = themedStyles(colors => ({
    row: {
        flexDirection: 'row',
        gap: 12,
        padding: GUTTER,
        paddingVertical: 10,
        borderBottomWidth: 1,
        borderColor: colors.line,
    },
    words: {flex: 1, justifyContent: 'center', gap: 4},
    standing: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8},
}));

export default function MyPhotoRow({photo, onPress}: Props) {
    const styles = useStyles();
    const note = photo.state === 'pending' ? 'Only you can see it for now.' : photo.rejectionReason;
    return (
        <Touchable onPress={onPress} style={styles.row}>
            <PhotoFrame side={88}>
                <PhotoImage photo={photo} />
            </PhotoFrame>
            <View style={styles.words}>
                <Text variant="rowTitle">{photo.place?.name}</Text>
                <View style={styles.standing}>
                    <StatusLabel {...REVIEW_MARKS[photo.state]} />
                    <Text variant="secondary">{formatDayShared(photo.createdAt)}</Text>
                </View>
                {note ? <Text variant="secondary">{note}</Text> : null}
            </View>
        </Touchable>
    );
}
