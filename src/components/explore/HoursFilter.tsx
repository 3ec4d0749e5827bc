import type {Box} from '@sevenish/contract';
import {StyleSheet, View} from 'react-native';
import {
    comingDays,
    FILTER_TITLES,
    HOURS_SWITCHES,
    nextDinnerTime,
    withDay,
    withTime,
    type Filters,
} from '../../entities/filters';
import {useAreaTime} from '../../hooks/areas/useAreaTime';
import ChipGroup from '../ChipGroup';
import DateTimeInput from '../form/DateTimeInput';
import SegmentedControl from '../SegmentedControl';

interface Props {
    filters: Filters;
    box: Box | undefined;
    onChange(change: Filters): void;
}

const CHOICES = [
    {value: 'any', title: 'Any time'},
    {value: 'now', title: 'Open now'},
    {value: 'later', title: 'Open at'},
] as const;

const styles = StyleSheet.create({
    filter: {gap: 8, paddingVertical: 4},
});

export default function HoursFilter({filters, box, onChange}: Props) {
    const {openNow, openAtLocal} = filters;
    const now = useAreaTime(box);
    const [day = '', time] = openAtLocal?.split('T') ?? [];
    return (
        <View style={styles.filter}>
            <SegmentedControl
                label={FILTER_TITLES.hours}
                options={CHOICES}
                value={openAtLocal ? 'later' : openNow ? 'now' : 'any'}
                onChange={choice =>
                    onChange({
                        openNow: choice === 'now',
                        openAtLocal: choice === 'later' ? (openAtLocal ?? nextDinnerTime(now)) : undefined,
                    })
                }
            />
            {openAtLocal ? (
                <>
                    <ChipGroup
                        label="Day"
                        role="radio"
                        options={comingDays(now)}
                        selected={[day]}
                        onPress={chosen => onChange({openAtLocal: withDay(openAtLocal, chosen, now)})}
                    />
                    <DateTimeInput
                        mode="time"
                        label="Time"
                        value={time}
                        onChange={chosen => onChange({openAtLocal: withTime(openAtLocal, chosen, now)})}
                    />
                </>
            ) : null}
            <ChipGroup
                label="Time of day"
                role="checkbox"
                options={HOURS_SWITCHES}
                selected={HOURS_SWITCHES.map(({value}) => value).filter(name => filters[name])}
                onPress={name => onChange({[name]: !filters[name]})}
            />
        </View>
    );
}
