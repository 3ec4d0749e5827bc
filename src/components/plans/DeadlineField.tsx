import {defaultDeadline} from '@sevenish/contract';
import {union} from 'es-toolkit';
import {useState} from 'react';
import {useController, type Control, type FieldPath} from 'react-hook-form';
import {earliestOf, minutesBetween} from '../../entities/planForm';
import {deadlineLabel} from '../../entities/planWording';
import type {MealTimes} from '../../hooks/plans/useMealTimes';
import ChipGroup from '../ChipGroup';
import Field from '../form/Field';

interface Props<Values extends {closesMinutesBefore: number | null}> {
    control: Control<Values>;
    when: MealTimes;
}

const LABEL = 'Voting closes';
const MINUTES_BEFORE = [0, 30, 60, 180, 1440];

export default function DeadlineField<Values extends {closesMinutesBefore: number | null}>(props: Props<Values>) {
    const {control, when} = props;
    const {field, fieldState} = useController({control, name: 'closesMinutesBefore' as FieldPath<Values>});
    const earliest = earliestOf(when.instants);
    const chosen: number = field.value ?? minutesBetween(defaultDeadline(earliest, when.now.toJSDate()), earliest);
    const [all] = useState(() => union(MINUTES_BEFORE, [chosen]).sort((a, b) => a - b));
    const minutesLeft = minutesBetween(when.now.toISO()!, earliest);
    const offered = all.filter(minutes => minutes < minutesLeft || minutes === chosen);
    return (
        <Field
            label={LABEL}
            error={fieldState.error?.message}
            hint={when.instants.length > 1 ? 'Counted from the earliest time.' : undefined}>
            <ChipGroup
                label={LABEL}
                role="radio"
                options={offered.map(value => ({value, title: deadlineLabel(value)}))}
                selected={[chosen]}
                onPress={field.onChange}
            />
        </Field>
    );
}
