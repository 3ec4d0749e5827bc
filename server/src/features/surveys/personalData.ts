import {eachRow} from '../../platform/database/batches';
import type {PersonalData} from '../../platform/feature';
import type {SurveyRow} from './tables';

type Answered = Pick<SurveyRow, 'questions'> & {answers: number[]};

function inWords({questions, answers, ...rest}: Answered): object {
    return {
        ...rest,
        answers: answers.map((answer, at) => ({
            question: questions[at]?.prompt,
            answer: questions[at]?.choices[answer],
        })),
    };
}

export const personalData: PersonalData = {
    tables: ['survey_responses'],
    async export({db}, userId) {
        const surveys = () =>
            db('surveys')
                .join('restaurants as place', 'place.id', 'restaurantId')
                .select('restaurantId', 'place.name as placeName', 'questions');
        const answered = surveys()
            .join('surveyResponses as response', 'surveyId', 'surveys.id')
            .where({userId})
            .select('answers', 'response.createdAt');
        const owned = surveys().where({'place.ownerUserId': userId, retiredAt: null}).select('surveys.createdAt');
        return {
            sections: {
                surveyResponses: eachRow(answered, ['response.createdAt', 'response.id'], inWords),
                ownedSurveys: eachRow(owned, ['surveys.createdAt', 'surveys.id']),
            },
        };
    },
    async hide(_context, trx, userId) {
        await trx('surveyResponses').where({userId}).delete();
    },
};
