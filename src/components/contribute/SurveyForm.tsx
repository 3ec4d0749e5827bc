import {surveyAnswersSchema, type Survey} from '@sevenish/contract';
import {Controller} from 'react-hook-form';
import {useApiMutation} from '../../hooks/api/useApiMutation';
import {isOutdated, useReplacing} from '../../hooks/forms/useReplacing';
import {useSchemaForm} from '../../hooks/forms/useSchemaForm';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import {useServices} from '../../hooks/useServices';
import {isRefusal} from '../../services/api/errors';
import {invalidate} from '../../services/api/keys';
import ChipGroup from '../ChipGroup';
import Field from '../form/Field';
import FormScreen from '../form/FormScreen';
import Text from '../Text';
import FormSubject from './FormSubject';

interface Props {
    placeId: string;
    survey: Survey;
}

export default function SurveyForm({placeId, survey}: Props) {
    const {notices, queries} = useServices();
    const navigation = useNavigation();
    const answer = useApiMutation('answerSurvey', {
        invalidates: ['getSurvey'],
        onError(error) {
            if (isRefusal(error, 'CONFLICT') && !isOutdated(error)) {
                notices.toastError(error);
                void invalidate(queries, 'getSurvey');
            }
        },
    });
    const replacing = useReplacing(
        'getSurvey',
        {id: placeId},
        {
            startedFrom: survey.myAnswers,
            storedIn: current => current.survey?.myAnswers ?? null,
            question(answers) {
                const chosen = answers.map((choice, at) => survey.questions[at]?.choices[choice]);
                return {
                    title: 'Replace your other answers?',
                    message: `You’ve already answered: ${chosen.join(' · ')}`,
                    cancelTitle: 'Keep them',
                };
            },
        },
    );
    const form = useSchemaForm({
        schema: surveyAnswersSchema,
        defaultValues: {answers: survey.questions.map((_question, at) => survey.myAnswers?.[at])},
        onSubmit: ({answers}) =>
            replacing(answers, async replaces => {
                await answer.mutateAsync({id: placeId, surveyId: survey.id, answers, replaces});
                notices.toast('Thanks for your answers.');
                await navigation.close();
            }),
    });
    return (
        <FormScreen form={form} submitTitle={survey.myAnswers ? 'Update answers' : 'Send answers'}>
            <FormSubject placeId={placeId} />
            {survey.questions.map(({prompt, choices}, at) => (
                <Controller
                    key={at}
                    control={form.control}
                    name={`answers.${at}`}
                    render={({field, fieldState}) => (
                        <Field error={fieldState.error?.message}>
                            <Text variant="rowTitle">{prompt}</Text>
                            <ChipGroup
                                role="radio"
                                label={prompt}
                                options={choices.map((title, value) => ({title, value}))}
                                selected={[field.value]}
                                onPress={field.onChange}
                            />
                        </Field>
                    )}
                />
            ))}
            <Text variant="secondary">The restaurant sees only totals, never who answered.</Text>
        </FormScreen>
    );
}
