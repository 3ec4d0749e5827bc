import {Refusal, type InputOf, type OutputOf} from '@sevenish/contract';
import type {Knex} from 'knex';
import type {Actor, Context} from '../../platform/context';
import {defineLimit} from '../../platform/rateLimit';
import {outdatedForm} from '../../platform/replacing';
import {requireLivePlace, requireTier} from '../places';
import type {SurveyRow} from './tables';

const countResponse = defineLimit({
    name: 'survey responses',
    times: 60,
    perSeconds: 3600,
    message: 'You’ve answered a lot of surveys. Please try again in an hour.',
});

export function currentSurvey(db: Knex, restaurantId: string): Promise<SurveyRow | undefined> {
    return db('surveys').where({restaurantId, retiredAt: null}).first('id', 'questions');
}

async function surveyOnOffer(db: Knex, restaurantId: string): Promise<SurveyRow | undefined> {
    requireTier(await requireLivePlace(db, restaurantId), 'survey');
    return currentSurvey(db, restaurantId);
}

export async function getSurvey({db}: Context, actor: Actor, {id}: {id: string}): Promise<OutputOf<'getSurvey'>> {
    const survey = await surveyOnOffer(db, id);
    if (!survey) {
        return {survey: null};
    }
    const mine = await db('surveyResponses').where({surveyId: survey.id, userId: actor.id}).first('answers');
    return {survey: {...survey, myAnswers: mine?.answers ?? null}};
}

export async function answerSurvey(
    context: Context,
    actor: Actor,
    {id, surveyId, answers, replaces}: InputOf<'answerSurvey'>,
): Promise<void> {
    await countResponse(context, actor.id);
    const survey = await surveyOnOffer(context.db, id);
    if (survey?.id !== surveyId) {
        throw new Refusal('CONFLICT', 'The restaurant has just changed its survey. Please answer the new one.');
    }
    const {questions} = survey;
    if (answers.length !== questions.length || answers.some((answer, at) => !questions[at]?.choices[answer])) {
        throw Refusal.ofField('answers', 'Choose one answer for each question.');
    }
    const sent = JSON.stringify(answers);
    // The rule of `checkReplacement`, inside the statement so that it needs no lock.
    const [saved] = await context
        .db('surveyResponses')
        .insert({surveyId, userId: actor.id, answers: sent, createdAt: context.clock.now()}, ['id'])
        .onConflict(['surveyId', 'userId'])
        .merge(['answers'])
        .whereRaw('? or survey_responses.answers in (?, ?)', [
            replaces === undefined,
            JSON.stringify(replaces ?? null),
            sent,
        ]);
    if (!saved) {
        throw outdatedForm();
    }
}
