import {daysBetween} from '@sevenish/contract';
import {useEffect, useRef} from 'react';
import {FlatList, useWindowDimensions} from 'react-native';
import {comingDays} from '../../entities/happeningDays';
import {themedStyles} from '../../hooks/theme/themedStyles';
import {TOUCH_TARGET} from '../../styles/tokens';
import Day, {type DayChoice} from './Day';

const EDGE = 12;
// The sliver of an eighth day shows that the strip scrolls.
const DAYS_IN_VIEW = 7.45;

const useStyles = themedStyles(colors => ({
    strip: {flexGrow: 0, flexShrink: 0, borderBottomWidth: 1, borderColor: colors.line},
    days: {paddingHorizontal: EDGE, paddingVertical: 8},
}));

export default function DayStrip(choice: DayChoice) {
    const styles = useStyles();
    const {today, selected = today} = choice;
    const strip = useRef<FlatList<string>>(null);
    const room = useWindowDimensions().width - EDGE;
    const width = Math.max(TOUCH_TARGET, room / DAYS_IN_VIEW);
    const wholeDays = Math.floor(room / width);
    const offset = Math.floor(daysBetween(today, selected) / wholeDays) * wholeDays * width;
    useEffect(() => strip.current?.scrollToOffset({offset}), [offset]);
    return (
        <FlatList
            ref={strip}
            horizontal
            role="radiogroup"
            aria-label="Day"
            data={comingDays(today)}
            keyExtractor={date => date}
            getItemLayout={(_, index) => ({index, length: width, offset: EDGE + index * width})}
            renderItem={({item: date}) => <Day {...choice} withWeekday date={date} style={{width}} />}
            windowSize={3}
            showsHorizontalScrollIndicator={false}
            style={styles.strip}
            contentContainerStyle={styles.days}
        />
    );
}
