import {DAY_LABELS, type Place} from '@sevenish/contract';
import {compact, upperFirst} from 'es-toolkit';
import {View} from 'react-native';
import {weekFromToday} from '../../entities/placeWeek';
import {themedStyles} from '../../hooks/theme/themedStyles';
import {useMinute} from '../../hooks/time/useMinute';
import {GUTTER} from '../../styles/tokens';
import Row from '../Row';
import SectionHeader from '../SectionHeader';
import Text from '../Text';

interface Props {
    place: Pick<Place, 'hours' | 'today'>;
}

const TODAY = {variant: 'bodyBold', color: 'brand'} as const;

const useStyles = themedStyles(colors => ({
    week: {paddingBottom: 4},
    day: {flexDirection: 'row', gap: GUTTER, paddingHorizontal: GUTTER, paddingVertical: 6},
    today: {paddingVertical: 8, marginBottom: 2, backgroundColor: colors.tint},
    spans: {flex: 1, textAlign: 'right'},
}));

export default function HoursSection({place}: Props) {
    const styles = useStyles();
    const week = weekFromToday(place, useMinute());
    return (
        <>
            <SectionHeader title="Hours" />
            {place.hours.length === 0 ? (
                <Row icon="clock-outline" title="No hours listed" subtitle="Check with the restaurant before you go." />
            ) : (
                <View role="list" aria-label="Hours" style={styles.week}>
                    {week.map(({name, spans}, daysAhead) => {
                        const isToday = daysAhead === 0;
                        const lines = spans.length > 0 ? spans.map(upperFirst) : ['Closed'];
                        return (
                            <View
                                key={name}
                                accessible
                                role="listitem"
                                aria-label={compact([isToday && DAY_LABELS.today, name, ...lines]).join(', ')}
                                style={[styles.day, isToday && styles.today]}>
                                <Text {...(isToday && TODAY)}>{name}</Text>
                                <Text
                                    color={spans.length > 0 ? 'text' : 'muted'}
                                    {...(isToday && TODAY)}
                                    style={styles.spans}>
                                    {lines.join('\n')}
                                </Text>
                            </View>
                        );
                    })}
                </View>
            )}
        </>
    );
}
