import {array, number, object, type InferType} from 'yup';
import type {Endpoint} from '../endpoint';
import {id, line, wholeNumber} from '../fields';

export const SURVEY_LIMITS = {
    questions: {min: 3, max: 5},
    choices: {min: 2, max: 5},
    promptLength: 120,
    choiceLength: 40,
} as const;

const {questions, choices, promptLength, choiceLength} = SURVEY_LIMITS;
const QUESTION_COUNT = `A survey has ${questions.min} to ${questions.max} questions.`;
const CHOICE_COUNT = `A question has ${choices.min} to ${choices.max} answers to choose from.`;

const surveyQuestionSchema = object({
    prompt: line('A question', promptLength).required('Write the question.'),
    choices: array(line('An answer', choiceLength).required('Write the answer.'))
        .min(choices.min, CHOICE_COUNT)
        .max(choices.max, CHOICE_COUNT)
        .required(CHOICE_COUNT)
        .test('distinct', 'Two answers are the same.', list => !list || new Set(list).size === list.length),
});
export type SurveyQuestion = InferType<typeof surveyQuestionSchema>;

export const surveyFormSchema = object({
    questions: array(surveyQuestionSchema.required())
        .min(questions.min, QUESTION_COUNT)
        .max(questions.max, QUESTION_COUNT)
        .required(QUESTION_COUNT),
});

/** For each question, the position of the chosen answer, from 0. */
export const surveyAnswersSchema = object({
    answers: array(wholeNumber('An answer', 0, choices.max - 1).required('Choose an answer.'))
        .max(questions.max, QUESTION_COUNT)
        .required('Answer each question.'),
});

export const surveySchema = surveyFormSchema.shape({
    id: id().required(),
    myAnswers: array(number().required()).nullable().defined(),
});
export type Survey = InferType<typeof surveySchema>;

export const surveysEndpoints = {
    getSurvey: {
        method: 'GET',
        path: '/restaurants/:id/survey',
        summary: 'A Premium place’s survey, if it has one, with your answers',
        access: 'signedIn',
        input: object({id: id().required()}),
        output: object({survey: surveySchema.nullable().defined()}),
    },
    answerSurvey: {
        method: 'PUT',
        path: '/restaurants/:id/survey/response',
        summary: 'Answers a survey, or replaces your answers. With `replaces`, different stored answers give 409',
        access: 'signedIn',
        input: surveyAnswersSchema.shape({
            id: id().required(),
            surveyId: id().required(),
            /** The answers that the form started from, or null for none. */
            replaces: array(number().required()).nullable(),
        }),
    },
} as const satisfies Record<string, Endpoint>;
