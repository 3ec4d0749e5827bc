import {MAX_REPORT_NOTE_LENGTH, REPORT_REASONS, reportFormSchema} from '@sevenish/contract';
import {useController} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import ChoiceRow from '../../components/ChoiceRow';
import Field from '../../components/form/Field';
import FormScreen from '../../components/form/FormScreen';
import TextField from '../../components/form/TextField';
import type {ScreenOptions} from '../../definitions/Navigator';
import type {ContributeRoutes} from '../../definitions/routes/Contribute';
import {describeReason, REPORTED_THINGS} from '../../entities/reportWording';
import {useApiMutation} from '../../hooks/api/useApiMutation';
import {useSchemaForm} from '../../hooks/forms/useSchemaForm';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import {useTopBar} from '../../hooks/navigation/useTopBar';
import {useServices} from '../../hooks/useServices';
import {GUTTER} from '../../styles/tokens';

type Props = ContributeRoutes['Contribute/Report'];

export const options: ScreenOptions = {topBar: {title: 'Report'}};

const styles = StyleSheet.create({
    reasons: {marginHorizontal: -GUTTER},
});

export default function Report({targetType, targetId}: Props) {
    const {notices} = useServices();
    const navigation = useNavigation();
    const report = useApiMutation('sendReport');
    const form = useSchemaForm({
        schema: reportFormSchema,
        defaultValues: {reason: undefined, note: ''},
        async onSubmit(values) {
            await report.mutateAsync({...values, targetType, targetId});
            notices.toast('Report sent. A moderator will look at it.');
            await navigation.close();
        },
    });
    const {field, fieldState} = useController({control: form.control, name: 'reason'});
    useTopBar({title: `Report ${REPORTED_THINGS[targetType]}`});

    return (
        <FormScreen form={form} submitTitle="Send report">
            <Field label="What’s the problem?" error={fieldState.error?.message}>
                <View role="radiogroup" aria-label="Reason" style={styles.reasons}>
                    {REPORT_REASONS.map(reason => (
                        <ChoiceRow
                            key={reason}
                            role="radio"
                            {...describeReason(reason, targetType)}
                            selected={field.value === reason}
                            onPress={() => field.onChange(reason)}
                        />
                    ))}
                </View>
            </Field>
            <TextField
                control={form.control}
                name="note"
                label="Note (optional)"
                hint="Only moderators see your report."
                limit={MAX_REPORT_NOTE_LENGTH}
                multiline
            />
        </FormScreen>
    );
}
