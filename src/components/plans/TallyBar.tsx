import {formatTally, VOTES, type Tally} from '@sevenish/contract';
import {View} from 'react-native';
import {themedStyles} from '../../hooks/theme/themedStyles';
import Icon from '../Icon';
import Text from '../Text';

interface Props {
    tally: Tally;
    voterCount: number;
    /** This option would win if the vote closed now. */
    leads?: boolean;
}

const useStyles = themedStyles(colors => ({
    line: {flexDirection: 'row', alignItems: 'center', gap: 10},
    track: {
        flex: 1,
        flexDirection: 'row',
        height: 6,
        borderRadius: 3,
        overflow: 'hidden',
        backgroundColor: colors.line,
    },
    parted: {borderLeftWidth: 2, borderColor: colors.background},
    yes: {backgroundColor: colors.open},
    fine: {backgroundColor: colors.stars},
    no: {backgroundColor: colors.danger},
    // Room for the longest tally, so that the bars are as long as each other and can be compared.
    counts: {minWidth: 112, textAlign: 'right'},
}));

export default function TallyBar({tally, voterCount, leads}: Props) {
    const styles = useStyles();
    return (
        <View style={styles.line}>
            <View style={styles.track}>
                {VOTES.filter(vote => tally[vote] > 0).map((vote, index) => (
                    <View
                        key={vote}
                        style={[
                            styles[vote],
                            index > 0 && styles.parted,
                            {width: `${(100 * tally[vote]) / voterCount}%`},
                        ]}
                    />
                ))}
            </View>
            <Text
                variant={leads ? 'secondaryBold' : 'secondary'}
                color={leads ? 'open' : 'muted'}
                style={styles.counts}>
                {leads && <Icon name="trophy-outline" size={14} color="open" />}
                {leads && ' '}
                {formatTally(tally)}
            </Text>
        </View>
    );
}
