import {tierAllows} from '@sevenish/contract';
import {answerSurvey, currentSurvey} from '../../../server/src/features/surveys/answerService';
import {saveSurvey} from '../../../server/src/features/surveys/ownerService';
import type {Demo} from '../Demo';
import {createDice} from '../dice';

const QUESTIONS = [
    {prompt: 'How was your food?', choices: ['Loved it', 'Good', 'So-so', 'Not for me']},
    {prompt: 'How long did you wait for a table?', choices: ['No wait', 'Under 15 min', 'Longer']},
    {prompt: 'How was the music?', choices: ['Just right', 'Too loud', 'Too quiet']},
    {prompt: 'Would you bring friends?', choices: ['Yes', 'Maybe', 'No']},
];

export async function seedSurveys({context, cast, places, known}: Demo): Promise<void> {
    for (const {id, owner} of places.filter(place => tierAllows(place.tier, 'survey'))) {
        await saveSurvey(context, owner!, id, QUESTIONS);
    }
    const dice = createDice(12);
    const {id} = known.nightOwl;
    const survey = await currentSurvey(context.db, id);
    for (const diner of cast.neighbours.slice(0, 24)) {
        const answers = QUESTIONS.map(({choices}) => (dice.chance(45) ? 0 : dice.between(0, choices.length - 1)));
        await answerSurvey(context, diner, {id, surveyId: survey!.id, answers});
    }
}
