import type {FeedItem} from '@sevenish/contract';
import {StyleSheet, View} from 'react-native';
import {KIND_MARKS} from '../../entities/postWording';
import StatusLabel from '../StatusLabel';
import Text from '../Text';

interface Props {
    kind: FeedItem['kind'];
    title: string;
    when: string;
    where?: string;
}

const styles = StyleSheet.create({
    // The padding keeps clear of the options button.
    words: {flex: 1, gap: 1, paddingRight: 32},
    marks: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8},
});

export default function ItemWords({kind, title, when, where}: Props) {
    return (
        <View style={styles.words}>
            <View style={styles.marks}>
                <StatusLabel {...KIND_MARKS[kind]} />
                {when !== '' && <Text variant="secondary">{when}</Text>}
            </View>
            <Text variant="rowTitle">{title}</Text>
            {where !== undefined && <Text variant="secondary">{where}</Text>}
        </View>
    );
}
