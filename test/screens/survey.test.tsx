import {randomUUID} from 'node:crypto';
import {Refusal} from '@sevenish/contract';
import {screen} from '@testing-library/react-native';
import {press, startApp} from '../app/startApp';
import {fakeContributions} from '../fakeRoutes/contributions';
import {aPlace, placeRoutes} from '../fakeRoutes/places';

const surveyOf = (...things) => ({
    id: randomUUID(),
    questions: things.map(thing => ({prompt: `How was the ${thing}?`, choices: [`Good ${thing}`, `Poor ${thing}`]})),
    myAnswers: null,
});

async function openSurvey() {
    const place = aPlace({tier: 'premium', claimed: true});
    const held = {survey: surveyOf('food', 'wine', 'music')};
    function answerSurvey({surveyId, answers}) {
        if (surveyId !== held.survey.id) {
            throw new Refusal('CONFLICT', 'The survey has changed.');
        }
        held.survey.myAnswers = answers;
    }
    const app = await startApp({
        routes: {...placeRoutes([place]), ...fakeContributions().routes, getSurvey: () => held, answerSurvey},
    });
    await app.push('Places/Show', {placeId: place.id});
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
