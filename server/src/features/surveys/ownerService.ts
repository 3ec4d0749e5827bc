import {Refusal, type SurveyQuestion} from '@sevenish/contract';
import {isEqual, sumBy} from 'es-toolkit';
import type {Knex} from 'knex';
import type {Context} from '../../platform/context';
import type {Precondition, RawResult} from '../../platform/database/types';
import {defineLimit} from '../../platform/rateLimit';
import {isOffensive} from '../moderation';
import {lockPlaces, requireOwner, requireTier, type Owner} from '../places';
import {currentSurvey} from './answerService';

export interface SurveyTotals {
    responseCount: number;
    questions: {prompt: string; choices: {label: string; count: number}[]}[];
}

const countEdit = defineLimit({
    name: 'survey edits',
    times: 60,
    perSeconds: 3600,
    message: 'You’ve changed the survey many times. Please try again in an hour.',
});

export async function retireSurvey({clock}: Context, trx: Knex.Transaction, restaurantId: string): Promise<void> {
    await trx('surveys').where({restaurantId, retiredAt: null}).update({retiredAt: clock.now()});
}

/**
 * Takes questions that `surveyFormSchema` has passed, or null to end the survey. Different questions start the totals
 * afresh, and the same ones change nothing.
 */
export async function saveSurvey(
    context: Context,
    owner: Owner,
    restaurantId: string,
    questions: SurveyQuestion[] | null,
    check?: Precondition<SurveyQuestion[] | undefined>,
): Promise<void> {
    await countEdit(context, owner.id);
    requireTier(await requireOwner(context.db, owner, restaurantId), 'survey');
    const rude = questions?.findIndex(({prompt, choices}) => [prompt, ...choices].some(isOffensive)) ?? -1;
    if (rude !== -1) {
        throw Refusal.ofField(
            `questions[${rude}].prompt`,
            'This question or one of its answers may offend. Reword it.',
        );
    }
    await context.db.transaction(async trx => {
        await lockPlaces(trx, [restaurantId]);
        // Again under the lock, or the next owner could inherit this survey.
        await requireOwner(trx, owner, restaurantId);
        const before = (await currentSurvey(trx, restaurantId))?.questions;
        check?.(before);
        if (isEqual(before, questions)) {
            return;
        }
        await retireSurvey(context, trx, restaurantId);
        if (questions) {
            const createdAt = context.clock.now();
            await trx('surveys').insert({restaurantId, questions: JSON.stringify(questions), createdAt});
        }
    });
}

/** The current survey with a count for each answer. An owner never learns who answered. */
export async function getSurveyTotals(
    {db}: Context,
    owner: Owner,
    restaurantId: string,
): Promise<SurveyTotals | undefined> {
    requireTier(await requireOwner(db, owner, restaurantId), 'survey');
    const survey = await currentSurvey(db, restaurantId);
    if (!survey) {
        return undefined;
    }
    const {rows} = await db.raw<RawResult<{question: number; choice: number; count: number}>>(
        `select position - 1 as question, choice, count(*)
         from survey_responses, jsonb_array_elements(answers) with ordinality as answer (choice, position)
         where survey_id = ? group by position, choice`,
        [survey.id],
    );
    const totalsOf = (question: number) => rows.filter(row => row.question === question);
    return {
        responseCount: sumBy(totalsOf(0), row => row.count),
        questions: survey.questions.map(({prompt, choices}, question) => ({
            prompt,
            choices: choices.map((label, choice) => ({
                label,
                count: totalsOf(question).find(row => row.choice === choice)?.count ?? 0,
            })),
        })),
    };
}
