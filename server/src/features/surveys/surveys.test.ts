import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {parse, surveyFormSchema} from '@sevenish/contract';
import {addPerson} from '../../../test/people';
import {addPlace, changePlace} from '../../../test/places';
import {startTestServer} from '../../../test/server';
import {deleteAccount} from '../accounts/personalData/deletionService';
import {getSurveyTotals, saveSurvey} from './ownerService';

const server = await startTestServer();
after(() => server.stop());
const {context} = server;

const asking = (...prompts) => prompts.map(prompt => ({prompt, choices: ['Yes', 'No']}));
const QUESTIONS = asking('Was it hot?', 'Was it quick?', 'Coming back?');

async function fixture() {
    const [owner, ana] = [await addPerson(server), await addPerson(server)];
    const {id} = await addPlace(server, {tier: 'premium', ownerUserId: owner.id});
    await saveSurvey(context, owner, id, QUESTIONS);
    const read = async () => (await ana.call('getSurvey', {id})).survey;
    const counts = async () =>
        (await getSurveyTotals(context, owner, id)).questions.map(({choices}) =>
            choices.map(choice => choice.count).join(),
        );
    return {owner, ana, id, read, counts, survey: {id, surveyId: (await read()).id}};
}

test('a survey has three to five questions', () => {
    for (const prompts of ['ab', 'abcdef']) {
        assert.throws(() => parse(surveyFormSchema, {questions: asking(...prompts)}), /3 to 5 questions/);
    }
});

test('each diner counts once, with their latest answers', async () => {
    const {owner, ana, id, read, counts, survey} = await fixture();
    await ana.call('answerSurvey', {...survey, answers: [1, 1, 1]});
    await ana.call('answerSurvey', {...survey, answers: [0, 1, 0]});
    await (await addPerson(server)).call('answerSurvey', {...survey, answers: [0, 0, 0]});
    for (const answers of [
        [0, 1],
        [0, 1, 2],
        [0, 1, 0, 1],
        [0, null, 1],
    ]) {
        assert.equal((await ana.refusal('answerSurvey', {...survey, answers})).status, 400);
    }
    assert.deepEqual(
        [(await read()).myAnswers, await counts()],
        [
            [0, 1, 0],
            ['2,0', '1,1', '2,0'],
        ],
    );
    assert.equal((await getSurveyTotals(context, owner, id)).responseCount, 2);
});

test('of two forms that started from the same answers one is refused, while a resend is not', async () => {
    const {ana, read, survey} = await fixture();
    const answer = (answers, replaces) => ana.call('answerSurvey', {...survey, answers, replaces});
    const outcomes = await Promise.allSettled([answer([0, 0, 0], null), answer([1, 1, 1], null)]);
    assert.deepEqual(outcomes.map(({status}) => status).sort(), ['fulfilled', 'rejected']);

    const {myAnswers} = await read();
    await answer(myAnswers, null);
    assert.ok(
        (await ana.refusal('answerSurvey', {...survey, answers: [0, 1, 0], replaces: [1, 0, 1]})).fields.replaces,
    );
    await answer([0, 1, 0], myAnswers);
    assert.deepEqual((await read()).myAnswers, [0, 1, 0]);
});

test('new questions start afresh and refuse answers to the old, while the same ones keep their totals', async () => {
    const {owner, ana, id, read, counts, survey} = await fixture();
    await ana.call('answerSurvey', {...survey, answers: [0, 0, 0]});
    await saveSurvey(context, owner, id, QUESTIONS);
    assert.deepEqual(await counts(), ['1,0', '1,0', '1,0']);

    await saveSurvey(context, owner, id, asking('Too loud?', 'Too dark?', 'Too cold?'));
    assert.equal((await ana.refusal('answerSurvey', {...survey, answers: [0, 0, 0]})).status, 409);
    assert.deepEqual(await counts(), ['0,0', '0,0', '0,0']);
    await saveSurvey(context, owner, id, null);
    assert.equal(await read(), null);
});

test('only a Premium place’s owner runs a survey, and a downgrade hides it without deleting it', async () => {
    const {owner, ana, id, read, survey} = await fixture();
    await assert.rejects(saveSurvey(context, ana, id, QUESTIONS), {code: 'FORBIDDEN'});
    await assert.rejects(getSurveyTotals(context, ana, id), {code: 'FORBIDDEN'});
    await assert.rejects(saveSurvey(context, owner, id, asking('Hot?', 'Was it shit?', 'Quick?')), /may offend/);

    await changePlace(server, id, {tier: 'basic'});
    assert.equal((await ana.refusal('getSurvey', {id})).code, 'TIER_REQUIRED');
    assert.equal((await ana.refusal('answerSurvey', {...survey, answers: [0, 0, 0]})).code, 'TIER_REQUIRED');
    await changePlace(server, id, {tier: 'premium'});
    assert.deepEqual((await read()).questions, QUESTIONS);
});

test('a survey ends with its owner’s account, so the next owner gets neither its questions nor its totals', async () => {
    const {owner, id, read} = await fixture();
    await deleteAccount(context, owner);
    await changePlace(server, id, {tier: 'premium', ownerUserId: (await addPerson(server)).id});
    assert.equal(await read(), null);
});
