import type {PersonalData} from '../../platform/feature';
import type {SurveyRow} from './tables';

export const personalData: PersonalData = {
    tables: ['survey_responses'],
    async export({db}, userId) {
        const rows: (Pick<SurveyRow, 'questions'> & {answers: number[]})[] = await db('surveyResponses as response')
            .join('surveys', 'surveys.id', 'surveyId')
            .where({userId})
            .select('restaurantId', 'questions', 'answers', 'response.createdAt');
        const surveyResponses = rows.map(({questions, answers, ...rest}) => ({
            ...rest,
            answers: answers.map((answer, at) => ({
                question: questions[at]?.prompt,
                answer: questions[at]?.choices[answer],
            })),
        }));
        return {sections: {surveyResponses}};
    },
    async hide(_context, trx, userId) {
        await trx('surveyResponses').where({userId}).delete();
    },
};
