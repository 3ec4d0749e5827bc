import {Refusal, type InputOf, type OutputOf} from '@sevenish/contract';
import type {Knex} from 'knex';
import type {Actor, Context} from '../../platform/context';
import {advisoryLock} from '../../platform/database/advisoryLock';
import {defineLimit} from '../../platform/rateLimit';
import {checkReplacement} from '../../platform/replacing';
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
    await context.db.transaction(async trx => {
        const mine = {surveyId, userId: actor.id};
        await advisoryLock(trx, `answer survey ${actor.id}`);
        const present = await trx('surveyResponses').where(mine).first('answers');
        checkReplacement({stored: present?.answers, replaces, sent: answers});
        await trx('surveyResponses')
            .insert({...mine, answers: JSON.stringify(answers), createdAt: context.clock.now()})
            .onConflict(['surveyId', 'userId'])
            .merge(['answers']);
    });
}
