import type {PlanForm} from '@sevenish/contract';
import {useController, type Control} from 'react-hook-form';
import ChipGroup from '../ChipGroup';
import Field from '../form/Field';

interface Props {
    control: Control<PlanForm>;
}

const LABEL = 'Voting closes';

const MINUTES_BEFORE = [
    {value: 0, title: 'At the meal'},
    {value: 30, title: '30 min before'},
    {value: 60, title: '1 hour before'},
    {value: 180, title: '3 hours before'},
    {value: 1440, title: '1 day before'},
];

export default function DeadlineField({control}: Props) {
    const {field, fieldState} = useController({control, name: 'closesMinutesBefore'});
    return (
        <Field label={LABEL} error={fieldState.error?.message}>
            <ChipGroup
                label={LABEL}
                role="radio"
                options={MINUTES_BEFORE}
                selected={[field.value]}
                onPress={field.onChange}
            />
        </Field>
    );
}
