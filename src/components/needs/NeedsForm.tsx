import {
    ALLERGY_WARNING,
    formatCeiling,
    formatPriceLevel,
    GUESSING_WARNING,
    hasNeeds,
    NEED_LABELS,
    NEED_TOPICS,
    needsSchema,
    poolNeeds,
    PRICE_CEILINGS,
    type AppliedNeeds,
    type NeedTopic,
} from '@sevenish/contract';
import {partition, xor} from 'es-toolkit';
import {useController} from 'react-hook-form';
import {whereApplied} from '../../entities/needsWording';
import {useSchemaForm} from '../../hooks/forms/useSchemaForm';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import {useReplaceNeeds} from '../../hooks/needs/useAppliedNeeds';
import {useMyNeeds} from '../../hooks/needs/useMyNeeds';
import {useServices} from '../../hooks/useServices';
import ChipGroup from '../ChipGroup';
import FactList from '../FactList';
import Field from '../form/Field';
import FormScreen from '../form/FormScreen';
import Notice from '../Notice';
import SegmentedControl from '../SegmentedControl';

interface Props {
    applied: AppliedNeeds;
    askerId?: string;
}

const [ACCESS, DIETS] = partition(
    NEED_TOPICS.map(value => ({value, title: NEED_LABELS[value]})),
    ({value}) => value === 'step_free',
);
const CEILINGS = [...PRICE_CEILINGS, null].map(value => ({
    value,
    title: value ? formatPriceLevel(value) : 'Any',
    label: formatCeiling(value),
}));

export default function NeedsForm({applied, askerId}: Props) {
    const services = useServices();
    const navigation = useNavigation();
    const onPhone = useMyNeeds();
    const replaceApplied = useReplaceNeeds();
    const form = useSchemaForm({
        schema: needsSchema,
        // Prefer the applied needs, since another phone may have changed them.
        defaultValues: hasNeeds(applied.needs) ? applied.needs : onPhone,
        async onSubmit(chosen) {
            const needs = poolNeeds([chosen]);
            await replaceApplied(needs);
            await services.needs.save(needs, askerId);
            await navigation.close();
        },
    });
    const {field: topics} = useController({control: form.control, name: 'amenities'});
    const {field: ceiling} = useController({control: form.control, name: 'maxPrice'});
    const ticking = {
        selected: topics.value,
        onPress: (topic: NeedTopic) => topics.onChange(xor(topics.value, [topic])),
    };
    const where = whereApplied(applied);
    const effect = hasNeeds({amenities: topics.value, maxPrice: ceiling.value}) ? 'changes' : 'withdraws';
    const keeping = where
        ? `Used in ${where}. Saving ${effect} them there too.`
        : 'They’re sent only when you apply them to a plan or a crew.';
    return (
        <FormScreen form={form} submitTitle={askerId ? 'Save and apply' : 'Save'}>
            <Field label="Food">
                <ChipGroup label="Food" role="checkbox" options={DIETS} {...ticking} />
                <Notice rounded icon="alert-outline" message={ALLERGY_WARNING} />
            </Field>
            <Field label="Access">
                <ChipGroup label="Access" role="checkbox" options={ACCESS} {...ticking} />
            </Field>
            <Field label="Highest price">
                <SegmentedControl
                    label="Highest price"
                    options={CEILINGS}
                    value={ceiling.value}
                    onChange={ceiling.onChange}
                />
            </Field>
            <FactList
                facts={[
                    {icon: 'cellphone-lock', title: 'Kept on this phone', detail: keeping},
                    {icon: 'account-eye-outline', title: 'Shown without your name', detail: GUESSING_WARNING},
                ]}
            />
        </FormScreen>
    );
}
