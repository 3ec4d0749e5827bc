import {formatMinuteOfDay, PLAN_LIMITS} from '@sevenish/contract';
import {compact} from 'es-toolkit';
import {useController, type Control, type FieldPath} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {anHourAfter, type TimeChoice} from '../../entities/planTimes';
import type {MealTimes} from '../../hooks/plans/useMealTimes';
import Button from '../Button';
import ChipGroup from '../ChipGroup';
import Field from '../form/Field';
import TimeInputs from './TimeInputs';

interface Props<Values extends {times: TimeChoice[]}> {
    control: Control<Values>;
    when: MealTimes;
    /** The fields whose errors a different time may fix. */
    affects: FieldPath<Values>[];
    /** The time is settled, and can only be moved. */
    single?: boolean;
}

const styles = StyleSheet.create({
    another: {alignSelf: 'flex-start', marginLeft: -14, marginTop: -6, marginBottom: -8},
});

export default function WhenFields<Values extends {times: TimeChoice[]}>(props: Props<Values>) {
    const {control, when, affects, single} = props;
    const {now, times, shortcuts, chosenShortcut, readWordsAnew} = when;
    const {field, fieldState} = useController({control, name: 'times' as FieldPath<Values>, rules: {deps: affects}});
    const choices = field.value as TimeChoice[];
    const replace = (index: number, ...by: TimeChoice[]) =>
        field.onChange(choices.flatMap((choice, at) => (at === index ? by : [choice])));
    const clock = `${now.toFormat('cccc')}, ${formatMinuteOfDay(now.hour * 60 + now.minute)}`;
    const isElsewhere = now.offset !== now.toLocal().offset;
    return (
        <Field
            label={times.length > 1 ? 'Times to choose from' : 'When'}
            error={fieldState.error?.message}
            hint={isElsewhere ? `Local time at the place, where it is now ${clock}.` : undefined}>
            {times.length === 1 && (
                <ChipGroup
                    label="When"
                    role="radio"
                    options={shortcuts.map(value => ({value, title: value}))}
                    selected={compact([chosenShortcut])}
                    onPress={word => {
                        readWordsAnew();
                        replace(0, word);
                    }}
                />
            )}
            {times.map((time, index) => (
                <TimeInputs
                    key={index}
                    value={time}
                    number={times.length > 1 ? index + 1 : undefined}
                    today={now.toISODate()!}
                    invalid={fieldState.invalid}
                    onChange={changed => replace(index, changed)}
                    onRemove={() => replace(index)}
                />
            ))}
            {!single && times.length < PLAN_LIMITS.times && (
                <Button
                    compact
                    kind="plain"
                    icon="plus"
                    title="Offer another time"
                    onPress={() => field.onChange([...choices, anHourAfter(times.at(-1)!)])}
                    style={styles.another}
                />
            )}
        </Field>
    );
}
