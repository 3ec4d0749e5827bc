import type {Plan} from '@sevenish/contract';
import {View} from 'react-native';
import {hasRoomOnBallot} from '../../entities/ballotRoom';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import {themedStyles} from '../../hooks/theme/themedStyles';
import {GUTTER} from '../../styles/tokens';
import Icon from '../Icon';
import IconButton from '../IconButton';
import Text from '../Text';
import Touchable from '../Touchable';

interface Props {
    plan: Plan;
}

const TITLE = 'Suggest places for this group';

const useStyles = themedStyles(colors => ({
    row: {flexDirection: 'row', paddingRight: 6, borderBottomWidth: 1, borderColor: colors.line},
    suggest: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, paddingLeft: GUTTER, paddingVertical: 12},
    title: {flex: 1},
}));

/** The two ways to add to a ballot: from suggestions, or by name. */
export default function SuggestRow({plan}: Props) {
    const styles = useStyles();
    const navigation = useNavigation();
    return (
        hasRoomOnBallot(plan) && (
            <View style={styles.row}>
                <Touchable
                    aria-label={TITLE}
                    onPress={() => navigation.push('Plans/Suggestions', {planId: plan.id})}
                    style={styles.suggest}>
                    <Icon name="auto-fix" />
                    <Text variant="bodyBold" color="brand" style={styles.title}>
                        {TITLE}
                    </Text>
                </Touchable>
                <IconButton
                    icon="magnify"
                    label="Search for a place"
                    onPress={() => navigation.openModal('Plans/Suggest', {planId: plan.id})}
                />
            </View>
        )
    );
}
