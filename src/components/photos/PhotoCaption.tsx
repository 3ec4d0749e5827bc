import type {Photo} from '@sevenish/contract';
import {compact} from 'es-toolkit';
import {StyleSheet, View} from 'react-native';
import {formatDayShared, photoCredit, REVIEW_MARKS} from '../../entities/contributionWording';
import StatusLabel from '../StatusLabel';
import Text from '../Text';

interface Props {
    photo: Photo;
}

const styles = StyleSheet.create({
    caption: {flex: 1, alignItems: 'center', gap: 4},
    line: {textAlign: 'center'},
});

export default function PhotoCaption({photo}: Props) {
    return (
        <View style={styles.caption}>
            {photo.state !== 'approved' && <StatusLabel {...REVIEW_MARKS[photo.state]} />}
            <Text variant="bodyBold" style={styles.line}>
                {photoCredit(photo)}
            </Text>
            <Text variant="secondary" color="text" style={styles.line}>
                {photo.rejectionReason ?? compact([photo.place?.name, formatDayShared(photo.createdAt)]).join(' · ')}
            </Text>
        </View>
    );
}
