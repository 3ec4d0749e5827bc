import {ACCOUNT_PAGES, MAX_DISPLAY_NAME_LENGTH, onboardingSchema, type Onboarding} from '@sevenish/contract';
import {DateTime} from 'luxon';
import {StyleSheet, View} from 'react-native';
import {useSchemaForm} from '../../hooks/forms/useSchemaForm';
import {useOpenAddress} from '../../hooks/links/useOpenAddress';
import CheckboxField from '../form/CheckboxField';
import DateTimeField from '../form/DateTimeField';
import FormScreen from '../form/FormScreen';
import TextField from '../form/TextField';
import PageIntro from '../PageIntro';
import TextLink from '../TextLink';

const EARLIEST_BIRTH_DATE = '1900-01-01';
const PICKER_OPENS_AT = '2000-01-01';

interface Props {
    suggestedName: string;
    onSubmit(answers: Onboarding): Promise<void>;
}

const styles = StyleSheet.create({
    links: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 20},
});

export default function AboutYouStep({suggestedName, onSubmit}: Props) {
    const openAddress = useOpenAddress();
    const form = useSchemaForm({
        schema: onboardingSchema,
        defaultValues: {displayName: suggestedName, birthDate: undefined, acceptsTerms: false},
        onSubmit,
    });
    return (
        <FormScreen form={form} submitTitle="Create account">
            <PageIntro title="Create your account" message="We only need your name and date of birth." />
            <TextField
                control={form.control}
                name="displayName"
                label="Your name"
                hint="Shown to friends, and beside your ratings."
                limit={MAX_DISPLAY_NAME_LENGTH}
                autoComplete="name"
                autoCapitalize="words"
                autoCorrect={false}
                enterKeyHint="done"
            />
            <DateTimeField
                control={form.control}
                name="birthDate"
                label="Date of birth"
                hint="Never shown to anyone else."
                mode="date"
                min={EARLIEST_BIRTH_DATE}
                max={DateTime.now().toISODate()}
                startAt={PICKER_OPENS_AT}
            />
            <View>
                <CheckboxField control={form.control} name="acceptsTerms" label="I accept the terms of use" />
                <View style={styles.links}>
                    <TextLink title="Read the terms" onPress={() => openAddress(ACCOUNT_PAGES.terms)} />
                    <TextLink title="Privacy policy" onPress={() => openAddress(ACCOUNT_PAGES.privacy)} />
                </View>
            </View>
        </FormScreen>
    );
}
