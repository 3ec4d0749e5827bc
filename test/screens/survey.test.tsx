import {randomUUID} from 'node:crypto';
import {Refusal} from '@sevenish/contract';
import {screen, waitFor} from '@testing-library/react-native';
import {checkReplacement} from '../../server/src/platform/replacing';
import {press, startApp} from '../app/startApp';
import {fakeContributions} from '../fakeRoutes/contributions';
import {aPlace, placeRoutes} from '../fakeRoutes/places';

const surveyOf = (...things) => ({
    id: randomUUID(),
    questions: things.map(thing => ({prompt: `How was the ${thing}?`, choices: [`Good ${thing}`, `Poor ${thing}`]})),
    myAnswers: null,
});

async function openPlace() {
    const place = aPlace({tier: 'premium', claimed: true});
    const held = {survey: surveyOf('food', 'wine', 'music')};
    function answerSurvey({surveyId, answers, replaces}) {
        if (surveyId !== held.survey.id) {
            throw new Refusal('CONFLICT', 'The survey has changed.');
        }
        checkReplacement({stored: held.survey.myAnswers, replaces, sent: answers});
        held.survey.myAnswers = answers;
    }
    const app = await startApp({
        routes: {...placeRoutes([place]), ...fakeContributions().routes, getSurvey: () => held, answerSurvey},
    });
    await app.push('Places/Show', {placeId: place.id});
    await screen.findByRole('button', {name: 'Survey, 3 questions'});
    return held;
}

async function openSurvey() {
    const held = await openPlace();
    await press('Survey, 3 questions');
    await press('Good food', 'radio');
    await press('Poor wine', 'radio');
    return held;
}

test('a survey is sent only when every question has an answer', async () => {
    const {survey} = await openSurvey();
    await press('Send answers');
    expect(screen.getAllByText('Choose an answer.')).toHaveLength(1);

    await press('Good music', 'radio');
    await press('Send answers');
    expect(await screen.findByRole('button', {name: 'Survey, Answered'})).toBeVisible();
    expect(survey.myAnswers).toEqual([0, 1, 0]);
});

test('questions that changed meanwhile are shown afresh, with no answer carried over', async () => {
    const held = await openSurvey();
    held.survey = surveyOf('bread', 'room', 'price');
    await press('Good music', 'radio');
    await press('Send answers');
    expect(await screen.findByRole('radio', {name: 'Good bread'})).not.toBeChecked();
});

test('the form starts from answers that another phone gave while the place was open', async () => {
    const {survey} = await openPlace();
    survey.myAnswers = [1, 1, 1];
    await press('Survey, 3 questions');
    expect(await screen.findByRole('radio', {name: 'Poor food'})).toBeChecked();
});

test('answers that another phone gave while the form was open are replaced only on request', async () => {
    const {survey} = await openSurvey();
    survey.myAnswers = [1, 1, 1];
    await press('Good music', 'radio');
    await press('Send answers');
    expect(await screen.findByText(/Poor food · Poor wine · Poor music/)).toBeVisible();
    expect(survey.myAnswers).toEqual([1, 1, 1]);
    await press('Replace');
    await waitFor(() => expect(survey.myAnswers).toEqual([0, 1, 0]));
});
