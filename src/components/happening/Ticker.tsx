import type {TonightSpecial} from '@sevenish/contract';
import {useState} from 'react';
import {ScrollView, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {themedStyles} from '../../hooks/theme/themedStyles';
import {GUTTER} from '../../styles/tokens';
import IconButton from '../IconButton';
import Text from '../Text';
import MovingSpecials from './MovingSpecials';
import TickerSpecials from './TickerSpecials';

interface Props {
    specials: TonightSpecial[];
}

const useStyles = themedStyles(colors => ({
    ticker: {flexDirection: 'row', alignItems: 'center', paddingLeft: GUTTER, backgroundColor: colors.noticeGround},
    title: {marginRight: 8, textTransform: 'uppercase'},
}));

/** When not animating, the ticker scrolls by hand, so every special can be reached. */
export default function Ticker({specials}: Props) {
    const styles = useStyles();
    const reducedMotion = useReducedMotion();
    const [stopped, setStopped] = useState(false);
    return (
        <View style={styles.ticker}>
            <Text
                role="heading"
                aria-label="Tonight’s specials"
                variant="secondaryBold"
                color="notice"
                style={styles.title}>
                Tonight
            </Text>
            {reducedMotion || stopped ? (
                <ScrollView horizontal showsHorizontalScrollIndicator={false}>
                    <TickerSpecials specials={specials} />
                </ScrollView>
            ) : (
                <MovingSpecials specials={specials} />
            )}
            {!reducedMotion && (
                <IconButton
                    toggles
                    icon={stopped ? 'play' : 'pause'}
                    label={stopped ? 'Start the ticker' : 'Stop the ticker'}
                    color="notice"
                    size={18}
                    onPress={() => setStopped(!stopped)}
                />
            )}
        </View>
    );
}
