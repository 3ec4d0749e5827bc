import {useWindowDimensions, View} from 'react-native';
import type {HoursSet} from '../../entities/hoursSets';
import {themedStyles} from '../../hooks/theme/themedStyles';
import Button from '../Button';
import DateTimeInput from '../form/DateTimeInput';
import Field from '../form/Field';
import Text from '../Text';
import WeekdayPicker from './WeekdayPicker';

interface Props {
    label: string;
    set: HoursSet;
    error?: string;
    onChange(changes: Partial<HoursSet>): void;
    onRemove(): void;
}

const TIMES = [
    ['opens', 'Opens'],
    ['closes', 'Closes'],
] as const;
const TIME_WIDTH = 130;

const useStyles = themedStyles(colors => ({
    set: {marginBottom: 6, borderBottomWidth: 1, borderColor: colors.line},
    times: {flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 8},
    time: {flexGrow: 1, flexShrink: 1, gap: 2},
    remove: {alignSelf: 'flex-end'},
}));

export default function HoursSetFields({label, set, error, onChange, onRemove}: Props) {
    const styles = useStyles();
    const {fontScale} = useWindowDimensions();
    return (
        <View role="group" aria-label={label} style={styles.set}>
            <WeekdayPicker weekdays={set.weekdays} onChange={weekdays => onChange({weekdays})} />
            <Field error={error}>
                <View style={styles.times}>
                    {TIMES.map(([name, title]) => (
                        <View key={name} style={[styles.time, {flexBasis: TIME_WIDTH * fontScale}]}>
                            <Text aria-hidden variant="secondary">
                                {title}
                            </Text>
                            <DateTimeInput
                                mode="time"
                                label={title}
                                value={set[name]}
                                onChange={time => onChange({[name]: time})}
                            />
                        </View>
                    ))}
                </View>
            </Field>
            <Button
                compact
                kind="plain"
                icon="trash-can-outline"
                title="Remove"
                label={`Remove ${label}`}
                onPress={onRemove}
                style={styles.remove}
            />
        </View>
    );
}
