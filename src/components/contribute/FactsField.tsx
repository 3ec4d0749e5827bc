import {
    FACT_LABELS,
    NOT_KNOWN,
    oneForEachTopic,
    questionOn,
    topicOf,
    TOPICS,
    wordFor,
    type Topic,
} from '@sevenish/contract';
import {useController} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import type {EditForm} from '../../entities/editForm';
import {useDialogs} from '../../hooks/navigation/useDialogs';
import {GUTTER} from '../../styles/tokens';
import Field from '../form/Field';
import MenuRow from '../MenuRow';

const styles = StyleSheet.create({
    rows: {marginHorizontal: -GUTTER},
});

export default function FactsField() {
    const {choose} = useDialogs();
    const {field, fieldState} = useController<EditForm, 'facts'>({name: 'facts'});

    async function ask(topic: Topic) {
        const {title, answers} = questionOn(topic);
        const options = answers.map(([fact]) => ({title: FACT_LABELS[fact], value: [fact]}));
        const answer = await choose(title, [...options, {title: NOT_KNOWN, value: []}]);
        if (answer) {
            field.onChange(oneForEachTopic([...answer, ...field.value.filter(fact => topicOf(fact) !== topic)]));
        }
    }

    return (
        <Field label="Answer what you’re sure of" error={fieldState.error?.message}>
            <View style={styles.rows}>
                {TOPICS.map(topic => (
                    <MenuRow
                        key={topic}
                        title={questionOn(topic).title}
                        value={wordFor(topic, field.value)}
                        onPress={() => ask(topic)}
                    />
                ))}
            </View>
        </Field>
    );
}
