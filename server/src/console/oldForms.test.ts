import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {formBehind, signInOwner, submit, upload} from '../../test/console';
import {addPost} from '../../test/happening';
import {addPerson} from '../../test/people';
import {cameraPhoto} from '../../test/photos';
import {startTestServer} from '../../test/server';
import {getSurveyTotals, saveSurvey} from '../features/surveys/ownerService';

const server = await startTestServer({now: '2027-01-07T17:00:00Z'});
after(server.stop);

test('a post from an older tab doesn’t undo a newer edit, and keeps what was typed', async () => {
    const {browser, place, at} = await signInOwner(server);
    const {id} = await addPost(server, place);
    await browser.open(at('posts', id));
    const older = formBehind(browser, 'Save', {body: 'With salsa'});
    await submit(browser, 'Save', {title: '$3 tacos'});
    await browser.open(older.action, older.fields);

    assert.deepEqual([browser.status, formBehind(browser, 'Save').fields.get('body')], [409, 'With salsa']);
    await browser.press('Open the current version');
    assert.equal(formBehind(browser, 'Save').fields.get('title'), '$3 tacos');
});

for (const [page, button] of [
    ['survey/questions', 'Save survey'],
    ['survey', 'End survey'],
]) {
    test(`“${button}” in an older tab leaves a newer survey and its totals`, async () => {
        const {browser, owner, place, at} = await signInOwner(server);
        const diner = await addPerson(server);
        await saveSurvey(server.context, owner, place.id, Array(3).fill({prompt: 'Hot?', choices: ['Yes', 'No']}));
        await browser.open(at(page));
        const older = formBehind(browser, button);
        await browser.open(at('survey/questions'));
        await submit(browser, 'Save survey', {'questions[0].prompt': 'Quick?'});
        const {survey} = await diner.call('getSurvey', {id: place.id});
        await diner.call('answerSurvey', {id: place.id, surveyId: survey.id, answers: [0, 0, 0]});
        await browser.open(older.action, older.fields);

        const totals = await getSurveyTotals(server.context, owner, place.id);
        assert.deepEqual([browser.status, totals?.questions[0].prompt, totals?.responseCount], [409, 'Quick?', 1]);
        await browser.press('Open the current version');
        await submit(browser, button);
        assert.equal(browser.status, 200);
    });
}

test('deleting a header photo that another tab has deleted says that it is gone', async () => {
    const {browser, at} = await signInOwner(server);
    await browser.open(at('photos'));
    await upload(browser, await cameraPhoto());
    const older = formBehind(browser, 'Delete');
    await browser.open(at('photos'));
    await submit(browser, 'Delete');
    await browser.open(older.action, older.fields);
    assert.match(browser.text, /no longer here.*No header photos yet/s);
});
