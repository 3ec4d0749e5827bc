import type {RatingReply} from '@sevenish/contract';
import {View} from 'react-native';
import {formatDayShared} from '../../entities/contributionWording';
import {themedStyles} from '../../hooks/theme/themedStyles';
import {RADIUS} from '../../styles/tokens';
import Text from '../Text';

interface Props {
    reply: RatingReply;
}

const useStyles = themedStyles(colors => ({
    reply: {marginTop: 4, padding: 12, gap: 2, borderRadius: RADIUS, backgroundColor: colors.raised},
}));

export default function OwnersReply({reply}: Props) {
    return (
        <View style={useStyles().reply}>
            <Text variant="secondary">
                <Text variant="secondaryBold">Owner’s reply</Text> · {formatDayShared(reply.updatedAt)}
            </Text>
            <Text>{reply.text}</Text>
        </View>
    );
}
